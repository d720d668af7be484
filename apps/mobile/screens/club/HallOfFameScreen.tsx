import { currentSeason, seasonStats } from "@coach/domain/seasons";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { CloseSeasonForm } from "@/components/club/CloseSeasonForm";
import { Note } from "@/components/club/Note";
import { SeasonCard } from "@/components/club/SeasonCard";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Sheet } from "@/components/ui/Sheet";
import { useToday } from "@/hooks/useClock";
import { useHistory } from "@/hooks/useHistory";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";

export function HallOfFameScreen(): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const canEdit = useCanEdit();
  const { label, countsFrom, end } = currentSeason(records);
  const loaded = useHistory(team.id, { start: countsFrom, end });
  // Holds the label, so that the sheet goes when a colleague closes the season first.
  const [closing, setClosing] = useState<string>();
  const archives = Object.values(records.seasonArchive).sort((a, b) => b.season.localeCompare(a.season));
  const dismiss = (): void => setClosing(undefined);
  const footer = canEdit && (
    <Button
      size="large"
      label={t("seasons.close")}
      disabled={!loaded || countsFrom > today}
      onPress={() => setClosing(label)}
    />
  );
  return (
    <Screen title={t("seasons.title")} footer={footer}>
      <SeasonCard title={t("seasons.running", { label })} stats={seasonStats(records, today)} />
      <SectionTitle title={t("seasons.past")} />
      {archives.length === 0 && <Note text={t("seasons.empty")} />}
      {archives.map(({ id, season, stats }) => (
        <SeasonCard key={id} title={t("seasons.season", { label: season })} stats={stats} />
      ))}
      <Sheet title={t("seasons.close")} open={closing === label} onClose={dismiss}>
        <CloseSeasonForm onDone={dismiss} />
      </Sheet>
    </Screen>
  );
}
