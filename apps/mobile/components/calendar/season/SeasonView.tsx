import { isDone } from "@coach/domain/attendance";
import { compareText, eventsBetween, focusMinutes, isFixture, rangesOverlap } from "@coach/domain/calendar";
import { type ReactElement, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SpanBar } from "@/components/calendar/SpanBar";
import { Swipeable } from "@/components/calendar/Swipeable";
import type { CalendarViewProps } from "@/components/calendar/viewProps";
import { Button } from "@/components/ui/Button";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Stack } from "@/components/ui/Stack";
import { useToday } from "@/hooks/useClock";
import { useCanEdit, useTeam } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";
import { seasonAround } from "@/services/calendar/seasonAround";
import { loadAttendance } from "@/store/history";
import { MinutesCard } from "./MinutesCard";
import { SeasonChart } from "./SeasonChart";

export function SeasonView({ records, day, onChoose, onTurn }: CalendarViewProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const canEdit = useCanEdit();
  const { start, end } = seasonAround(records, day);
  const season = useMemo(() => ({ start, end }), [start, end]);
  const { id: teamId } = useTeam();
  useEffect(() => void loadAttendance(teamId, season), [teamId, season]);

  const events = useMemo(() => eventsBetween(records, season), [records, season]);
  const minutes = useMemo(
    () => focusMinutes(records, events, (training) => isDone(training, records, today)),
    [records, events, today],
  );
  const periods = Object.values(records.focusPeriod).filter((period) => rangesOverlap(period, season));
  const breaks = Object.values(records.break).filter((pause) => rangesOverlap(pause, season));
  const spans = [...periods, ...breaks].sort((a, b) => compareText(a.start, b.start));
  return (
    <>
      <Swipeable onTurn={onTurn}>
        <SeasonChart
          season={season}
          periods={periods}
          breaks={breaks}
          matches={events.filter(isFixture)}
          onOpen={onChoose}
        />
      </Swipeable>
      <MinutesCard minutes={minutes} />
      {canEdit && end >= today && (
        <Button
          variant="soft"
          icon="sparkles"
          label={t("calendar.plan.title")}
          onPress={() => navigationRef.navigate("PlanSeason", { day: start })}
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
}
