import type { Player } from "@coach/domain";
import { playerSeason } from "@coach/domain/seasons";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/club/Figure";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Row } from "@/components/ui/Row";
import { useSeason } from "@/hooks/club/useSeason";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useRecords } from "@/hooks/useTeam";

/** For a player of the active team, and for staff: a view-only member is sent neither line-ups nor goals. */
export function PlayerSeasonCard({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const today = useToday();
  const { label } = useSeason();
  const { attendance, starts, goals } = useMemo(() => playerSeason(records, player, today), [records, player, today]);
  return (
    <Card testID="player-season">
      <Eyebrow icon="stats-chart" label={t("seasons.season", { label })} />
      <Row wrap align="flex-start">
        <Figure value={format.percent(attendance)} label={t("club.attendance")} />
        <Figure value={starts} label={t("squad.starts", { count: starts })} />
        <Figure value={goals} label={t("squad.goals", { count: goals })} />
      </Row>
    </Card>
  );
}
