import type { TeamStatus } from "@coach/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useServerAction } from "@/hooks/sync/useServerAction";
import { goHome } from "@/navigation/actions";
import { confirm } from "@/services/dialog";
import { syncEngine } from "@/services/sync/engine";
import { rotateIds } from "@/services/sync/teamAdmin";
import { useAppSelector } from "@/store/hooks";
import { selectUploads } from "@/store/slices/sync";

export function MembershipCard({ teamId, status }: { teamId: string; status: TeamStatus }): ReactElement {
  const { t } = useTranslation();
  const { run } = useServerAction();
  const unsent = status.unsentEdits + useAppSelector((state) => selectUploads(state, teamId).length);

  async function askThenRun(title: string, lines: (string | false)[], action: () => Promise<void>): Promise<boolean> {
    const message = lines.filter(Boolean).join("\n\n");
    return (await confirm({ title, message, confirmLabel: title, destructive: true })) && run(action);
  }

  async function leave(): Promise<void> {
    const lines = [t("sync.manage.leaveQuestion"), unsent > 0 && t("sync.manage.unsent", { count: unsent })];
    if (await askThenRun(t("sync.manage.leave"), lines, () => syncEngine().leave(teamId))) goHome();
  }

  function stopSharing(): Promise<boolean> {
    const behind = status.downloading || status.problem !== undefined;
    const lines = [t("sync.manage.stopQuestion"), behind && t("sync.manage.stopBehind")];
    return askThenRun(t("sync.manage.stop"), lines, () => syncEngine().stopSharing(teamId));
  }

  return (
    <Card list>
      {status.role === "owner" ? (
        <>
          <ListRow
            icon="refresh-outline"
            title={t("sync.manage.rotate")}
            onPress={() => askThenRun(t("sync.manage.rotate"), [t("sync.manage.rotateHint")], () => rotateIds(teamId))}
          />
          <ListRow icon="cloud-offline-outline" title={t("sync.manage.stop")} destructive onPress={stopSharing} />
        </>
      ) : (
        <ListRow icon="exit-outline" title={t("sync.manage.leave")} destructive onPress={leave} />
      )}
    </Card>
  );
}
