import type { Day, EventType, TeamRecords } from "@coach/domain";
import { daysOf, pausedOn, weekOf } from "@coach/domain/calendar";
import { memo, type ReactElement } from "react";
import { DragHint } from "@/components/calendar/DragHint";
import { EmptyState } from "@/components/ui/EmptyState";
import { Stack } from "@/components/ui/Stack";
import { agendaOf } from "@/hooks/calendar/useAgenda";
import type { EventDrag } from "@/hooks/calendar/useEventDrag";
import { useFormat } from "@/hooks/useFormat";
import { i18n } from "@/lib/i18n";
import { WeekDay } from "./WeekDay";

interface WeekListProps {
  records: TeamRecords;
  /** The chosen day, whose week this is. */
  day: Day;
  type?: EventType;
  drag: EventDrag;
  /** Is told where each day begins. */
  tops: Map<Day, number>;
}

/** The days of a week that have something on. */
export const WeekList = memo(function WeekList({
  records,
  day: chosen,
  type,
  drag,
  tops,
}: WeekListProps): ReactElement {
  const week = weekOf(chosen, useFormat().firstWeekday);
  const agenda = agendaOf(records, week.start, week.end, type);
  const days = daysOf(week)
    .map((day) => ({ day, agenda: agenda(day), paused: type && type !== "training" ? [] : pausedOn(records, day) }))
    .filter(({ agenda: { events, birthdays }, paused }) => events.length + birthdays.length + paused.length > 0);
  return (
    <Stack>
      {days.map((entry) => (
        <WeekDay
          key={entry.day}
          {...entry}
          records={records}
          drag={drag}
          isLit={entry.day === (drag.carried?.over ?? chosen)}
          tops={tops}
        />
      ))}
      {days.length === 0 && <EmptyState icon="calendar-clear-outline" title={i18n.t("calendar.emptyWeek")} />}
      {days.some((entry) => entry.agenda.events.length > 0) && <DragHint view="week" />}
    </Stack>
  );
});
