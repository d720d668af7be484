import type { SeasonStats } from "@coach/domain/seasons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";

const PODIUM = 3;

export function SeasonCard({ title, stats }: { title: string; stats: SeasonStats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { wins, draws, losses, goalsFor, goalsAgainst, trainings } = stats;
  const rankings = [
    { label: t("seasons.scorers"), lines: stats.topScorers.map(({ name, goals }) => `${name} · ${goals}`) },
    {
      label: t("seasons.regulars"),
      lines: stats.attendance.map(({ name, rate }) => `${name} · ${format.percent(rate)}`),
    },
  ].filter(({ lines }) => lines.length > 0);
  return (
    <Card style={{ gap: 6 }}>
      <Text variant="heading">{title}</Text>
      <Text variant="cardTitle" color="accent">
        {t("seasons.record", { wins, draws, losses })}
      </Text>
      <Text>{t("seasons.goals", { goalsFor, goalsAgainst })}</Text>
      <Text>{t("seasons.trainings", { trainings, rate: format.percent(stats.attendanceRate) })}</Text>
      {rankings.map(({ label, lines }) => (
        <Stack key={label} gap={2} style={{ marginTop: 6 }}>
          <Text variant="eyebrow" color="secondary">
            {label}
          </Text>
          <Text>{lines.slice(0, PODIUM).join("\n")}</Text>
        </Stack>
      ))}
    </Card>
  );
}
