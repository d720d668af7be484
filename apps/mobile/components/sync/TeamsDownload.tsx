import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import { useAppSelector } from "@/store/hooks";

interface TeamsDownloadProps {
  title: string;
  /** Waits for this team alone, and else for all teams of the account. */
  teamId?: string;
  onDone(): void;
}

/** The progress of a first pull. It goes on by itself if the coach leaves the screen. */
export function TeamsDownload({ title, teamId, onDone }: TeamsDownloadProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useAppSelector(({ sync }) => sync.status);
  const teams = Object.entries(status.teams).flatMap(([id, team]) => (teamId && id !== teamId ? [] : team));
  const pending = teams.filter(({ downloading, problem }) => downloading && problem !== "held" && problem !== "gone");
  const finished = pending.length === 0 && (teamId !== undefined || !status.listing);
  const done = teams.length - pending.length;
  const received = pending.reduce((sum, team) => sum + team.received, 0);

  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (finished) finish();
  }, [finished]);

  const lines = [
    teams.length > 1 && t("account.fetchingProgress", { done, total: teams.length }),
    received > 0 && t("sync.status.received", { amount: format.number(received) }),
    pending.some(({ problem }) => problem) && t("sync.status.offlineHint"),
  ];
  return (
    <Card>
      <EmptyState icon="cloud-download-outline" title={title} />
      <ProgressBar share={(done + 0.3) / Math.max(1, teams.length)} />
      <Text role="status" color="secondary" center>
        {lines.filter(Boolean).join("\n")}
      </Text>
    </Card>
  );
}
