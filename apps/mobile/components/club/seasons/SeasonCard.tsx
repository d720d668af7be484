import type { SeasonStats } from "@coach/domain/seasons";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/club/Figure";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import { Ranking } from "./Ranking";

const PODIUM = 3;

export function SeasonCard({ title, stats }: { title: string; stats: SeasonStats }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const { wins, draws, losses, goalsFor, goalsAgainst, trainings, topScorers, attendance } = stats;
  const places = showsAll ? undefined : PODIUM;
  return (
    <Card testID="season-card">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Row wrap align="flex-start">
        <Figure value={wins} label={t("seasons.wins", { count: wins })} />
        <Figure value={draws} label={t("seasons.draws", { count: draws })} />
        <Figure value={losses} label={t("seasons.losses", { count: losses })} />
        <Figure value={`${goalsFor}:${goalsAgainst}`} label={t("seasons.goals")} />
        <Figure value={trainings} label={t("seasons.trainings", { count: trainings })} />
        <Figure value={format.percent(stats.attendanceRate)} label={t("club.attendance")} />
      </Row>
      <Ranking
        icon="football"
        title={t("seasons.scorers")}
        lines={topScorers.slice(0, places).map(({ name, goals }) => ({ name, value: String(goals) }))}
      />
      <Ranking
        icon="people"
        title={t("seasons.regulars")}
        lines={attendance.slice(0, places).map(({ name, rate }) => ({ name, value: format.percent(rate) }))}
      />
      {Math.max(topScorers.length, attendance.length) > PODIUM && (
        <Button
          size="small"
          variant="neutral"
          label={t(showsAll ? "seasons.showFewer" : "seasons.showAll")}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Card>
  );
}
