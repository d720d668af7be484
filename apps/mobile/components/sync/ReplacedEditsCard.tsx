import type { Member } from "@coach/domain/api";
import type { ReplacedEdit } from "@coach/sync";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Stack } from "@/components/ui/Stack";
import { useWording } from "@/hooks/sync/useWording";
import { useCanEdit } from "@/hooks/useTeam";
import { describeReplaced, nameRecord, nameWinner } from "@/lib/sync/describeEdits";
import { syncEngine } from "@/services/sync/engine";
import { showToast } from "@/services/toast";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/sync";

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

interface ReplacedEditsCardProps {
  teamId: string;
  edits: ReplacedEdit[];
  members: Member[];
}

export function ReplacedEditsCard({ teamId, edits, members }: ReplacedEditsCardProps): ReactElement {
  const { t } = useTranslation();
  const wording = useWording(teamId);
  const canEdit = useCanEdit(teamId);
  const ownId = useAppSelector(selectUser)?.id;
  const [shown, setShown] = useState(FIRST_SHOWN);

  /** For one edit, which has a name, or for all. */
  function choices(serials: number[], name?: string): ReactElement {
    const choice = (action: "restore" | "dismiss"): ReactElement => (
      <Button
        label={t(name ? `sync.replaced.${action}` : `sync.replaced.${action}All`)}
        accessibilityLabel={name && t(`sync.replaced.${action}One`, { name })}
        variant={action === "dismiss" ? "neutral" : name ? "soft" : "primary"}
        size="small"
        onPress={() =>
          syncEngine()
            [action](serials)
            .catch(() => showToast(t("account.errors.other"), { tone: "danger" }))
        }
      />
    );
    return (
      <ButtonPair>
        {choice("dismiss")}
        {canEdit && choice("restore")}
      </ButtonPair>
    );
  }

  return (
    <Card style={{ paddingTop: 6 }}>
      <SectionTitle title={t("sync.replaced.title")} aside={wording.format.number(edits.length)} />
      {edits.length > FIRST_SHOWN && choices(edits.map(({ serial }) => serial))}
      {edits.slice(0, shown).map((edit) => {
        const name = nameRecord(wording, edit);
        const lines = [describeReplaced(wording, edit), nameWinner(wording, edit, members, ownId)];
        return (
          <Stack key={edit.serial} gap={2}>
            <ListRow icon="arrow-undo" title={name} subtitle={lines.filter(Boolean).join("\n")} />
            {choices([edit.serial], name)}
          </Stack>
        );
      })}
      {edits.length > shown && (
        <Button
          label={t("sync.replaced.more", { count: edits.length - shown })}
          variant="neutral"
          size="small"
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Card>
  );
}
