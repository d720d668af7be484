import { type Day, type DayRange, type EventType, isWithin, type TeamRecords } from "@coach/domain";
import { monthGridOf, weeksOf } from "@coach/domain/calendar";
import { memo, type ReactElement } from "react";
import { useAgenda } from "@/hooks/calendar/useAgenda";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { WeekRow } from "./WeekRow";

interface MonthPageProps {
  records: TeamRecords;
  /** The chosen day, whose month this is. */
  day: Day;
  type?: EventType;
  marked?: DayRange;
  inTabOrder: boolean;
  onChoose(day: Day): void;
}

export const MonthPage = memo(function MonthPage({
  records,
  day,
  type,
  marked,
  inTabOrder,
  onChoose,
}: MonthPageProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const days = monthGridOf(day, format.firstWeekday);
  const agenda = useAgenda(records, days, type);
  const shared = { records, agenda, format, today, marked, inTabOrder, onChoose, month: day.slice(0, 7) };
  return (
    <>
      {weeksOf(days, format.firstWeekday).map((week, row) => (
        // Keyed by place, so that another month reuses these views.
        <WeekRow key={row} start={week.start} chosen={isWithin(day, week) ? day : undefined} {...shared} />
      ))}
    </>
  );
});
