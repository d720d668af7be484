import { canClose, seasonStats } from "@coach/domain/seasons";
import { type ReactElement, useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/club/Note";
import { SeasonCard } from "@/components/club/seasons/SeasonCard";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useSeason } from "@/hooks/club/useSeason";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";

export function HallOfFameScreen({ navigation }: ScreenProps<"HallOfFame">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const canEdit = useCanEdit();
  const season = useSeason();
  const { label } = season;
  // The footer needs the figures too, so it arrives with the body and the header waits for neither.
  const counted = useDeferredValue(true, false);
  const running = useMemo(() => counted && seasonStats(records, today), [counted, records, today]);
  if (!running) return <Screen title={t("seasons.title")} subtitle={team.name} />;

  const archives = Object.values(records.seasonArchive).sort((a, b) => b.season.localeCompare(a.season));
  const begun = canClose(season, today);
  const hasFigures = running.trainings + running.wins + running.draws + running.losses > 0;
  // Straight after a late closing, the same button would offer to archive an empty season.
  const isFresh = archives.length > 0 && !hasFigures && today <= season.end;
  const footer = canEdit && begun && !isFresh && (
    <Button
      size="large"
      icon="trophy-outline"
      label={t("seasons.close")}
      onPress={() => navigation.navigate("CloseSeason")}
    />
  );
  return (
    <Screen title={t("seasons.title")} subtitle={team.name} footer={footer}>
      {!begun && (
        <Banner icon="calendar-outline" text={t("seasons.begins", { label, day: format.day(season.start, "date") })} />
      )}
      {(begun || hasFigures) && <SeasonCard title={t("seasons.running", { label })} stats={running} />}
      <SectionTitle title={t("seasons.past")} />
      {archives.length === 0 && <Note text={t(canEdit ? "seasons.empty" : "seasons.noneClosed")} />}
      {archives.map(({ id, season: archived, stats }) => (
        <SeasonCard key={id} title={t("seasons.season", { label: archived })} stats={stats} />
      ))}
    </Screen>
  );
}
