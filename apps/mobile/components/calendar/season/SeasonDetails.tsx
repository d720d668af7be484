import type { DayRange, TeamRecords } from "@coach/domain";
import { isDone } from "@coach/domain/attendance";
import { type Break, compareText, eventsBetween, type FocusPeriod, focusMinutes } from "@coach/domain/calendar";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SpanBar } from "@/components/calendar/SpanBar";
import { Button } from "@/components/ui/Button";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Stack } from "@/components/ui/Stack";
import { useToday } from "@/hooks/useClock";
import { useCanEdit } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";
import { MinutesCard } from "./MinutesCard";

interface SeasonDetailsProps {
  records: TeamRecords;
  season: DayRange;
  periods: FocusPeriod[];
  breaks: Break[];
}

/** Beneath the season's chart: its minutes, and its periods and breaks one by one. */
export const SeasonDetails = memo(function SeasonDetails(props: SeasonDetailsProps): ReactElement {
  const { records, season, periods, breaks } = props;
  const { t } = useTranslation();
  const today = useToday();
  const canEdit = useCanEdit();
  const minutes = focusMinutes(records, eventsBetween(records, season), (training) => isDone(training, records, today));
  const spans = [...periods, ...breaks].sort((a, b) => compareText(a.start, b.start));
  return (
    <>
      <MinutesCard minutes={minutes} />
      {canEdit && season.end >= today && (
        <Button
          variant="soft"
          icon="sparkles"
          label={t("calendar.plan.title")}
          onPress={() => navigationRef.navigate("PlanSeason", { day: season.start })}
        />
      )}
      {spans.length > 0 && <SectionTitle title={t("calendar.season.periods")} />}
      <Stack gap={6}>
        {spans.map((span) => (
          <SpanBar key={span.id} span={span} />
        ))}
      </Stack>
    </>
  );
});
