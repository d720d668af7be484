import { SKILLS } from "@coach/domain";
import { labFigures, type Recommendation, recommendations } from "@coach/domain/lab";
import { currentSeason } from "@coach/domain/seasons";
import { squadOn } from "@coach/domain/squad";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Heatmap } from "@/components/club/Heatmap";
import { Note } from "@/components/club/Note";
import { PlayerProfiles } from "@/components/club/PlayerProfiles";
import { TransferList } from "@/components/club/TransferList";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useHistory } from "@/hooks/useHistory";
import { useRecords, useTeam } from "@/hooks/useTeam";

export function LabScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const season = currentSeason(records);
  useHistory(team.id, { start: season.countsFrom, end: season.end });
  const { days, positions } = useMemo(() => labFigures(records, today), [records, today]);
  const placed = positions.some(({ players }) => players > 0);
  const advice = placed ? recommendations(positions, team.playersASide) : [];

  const decimal = (value: number): string => value.toLocaleString(i18n.language, { maximumFractionDigits: 1 });
  function explain({ reason, value, wanted }: Recommendation): string {
    const describe = reason === "attendance" ? format.percent : decimal;
    return t(`lab.reason.${reason}`, { value: describe(value), wanted: describe(wanted) });
  }

  return (
    <Screen title={t("lab.title")} subtitle={t("seasons.season", { label: season.label })}>
      <SectionTitle title={t("lab.attendance")} />
      {placed && days.length > 0 ? (
        <Heatmap
          testID="attendance-heatmap"
          columns={[...days.map((day) => format.day(day, "dayMonth")), t("lab.season")]}
          positions={positions}
          values={({ latest, attendance }) => [...latest, attendance]}
          top={1}
          describe={format.percent}
        />
      ) : (
        <Note text={t(days.length > 0 ? "lab.noPositions" : "lab.noAttendance")} />
      )}
      <SectionTitle title={t("lab.ratings")} />
      {placed ? (
        <Heatmap
          columns={SKILLS.map((skill) => t(`squad.skills.${skill}`))}
          positions={positions}
          values={({ skills }) => skills}
          top={5}
          describe={decimal}
        />
      ) : (
        <Note text={t("lab.noPositions")} />
      )}
      <PlayerProfiles players={squadOn(records, today)} />
      <SectionTitle title={t("lab.scouting")} />
      {advice.length === 0 && <Note text={t(placed ? "lab.noWeakness" : "lab.noPositions")} />}
      {advice.map((item) => (
        <Card key={item.position + item.reason} style={{ gap: 2 }}>
          <Text variant="cardTitle">{t(`common.position.${item.position}`)}</Text>
          <Text color="secondary">{explain(item)}</Text>
        </Card>
      ))}
      <TransferList />
    </Screen>
  );
}
