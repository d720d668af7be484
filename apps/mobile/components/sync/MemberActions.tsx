import type { Member, Role } from "@coach/domain/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Segmented } from "@/components/ui/Segmented";
import { Text } from "@/components/ui/Text";
import { useServerAction } from "@/hooks/sync/useServerAction";
import { confirm } from "@/services/dialog";
import { changeRole, confirmMember, removeMember } from "@/services/sync/teamAdmin";

interface MemberActionsProps {
  teamId: string;
  member: Member;
  onChanged(): void;
  onRemoved(): void;
  close(): void;
}

export function MemberActions({ teamId, member, onChanged, onRemoved, close }: MemberActionsProps): ReactElement {
  const { t } = useTranslation();
  const { run } = useServerAction();
  const { userId, name, role, held } = member;
  const setRole = (next: Role): Promise<void> => run(() => changeRole(teamId, userId, next)).then(onChanged);

  async function handOver(): Promise<void> {
    close();
    const title = t("sync.members.handOver");
    const message = t("sync.members.handOverQuestion", { name });
    if (await confirm({ title, message, confirmLabel: title })) await setRole("owner");
  }

  async function remove(): Promise<void> {
    close();
    const title = t("sync.members.remove");
    const message = t("sync.members.removeQuestion", { name });
    if (!(await confirm({ title, message, confirmLabel: title, destructive: true }))) return;
    if (await run(() => removeMember(teamId, userId))) onRemoved();
    onChanged();
  }

  return (
    <>
      {held ? (
        <>
          <Text color="secondary">{t("sync.members.heldHint")}</Text>
          <Button
            label={t("sync.members.confirm")}
            onPress={() => run(() => confirmMember(teamId, userId)).then(onChanged)}
          />
        </>
      ) : (
        <>
          <Segmented<Role>
            label={t("sync.members.role")}
            options={(["staff", "viewer"] as const).map((value) => ({ value, label: t(`sync.roles.${value}`) }))}
            value={role}
            onChange={setRole}
          />
          {role === "staff" && <Button variant="neutral" label={t("sync.members.handOver")} onPress={handOver} />}
          {role === "viewer" && (
            <Text variant="small" color="secondary">
              {t("sync.members.viewerHint")}
            </Text>
          )}
        </>
      )}
      <Button variant="danger" label={t("sync.members.remove")} onPress={remove} />
    </>
  );
}
