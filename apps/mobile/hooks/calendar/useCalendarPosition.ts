import { addDays, addYears, type Day } from "@coach/domain";
import { addMonths, isPlannable } from "@coach/domain/calendar";
import { useCallback, useEffect, useState } from "react";
import { useToday } from "@/hooks/useClock";
import { usePreference } from "@/hooks/usePreference";
import type { TabParams } from "@/navigation/types";
import { dayToShow } from "@/services/calendar/shownDay";

export const CALENDAR_VIEWS = ["month", "week", "season"] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

const STEPS: Record<CalendarView, (day: Day, steps: number) => Day> = {
  month: addMonths,
  week: (day, steps) => addDays(day, 7 * steps),
  season: addYears,
};

interface CalendarPosition {
  view: CalendarView;
  /** The chosen day. The month, week or season on show is the one around it. */
  day: Day;
  setView(view: CalendarView): void;
  setDay(day: Day): void;
  turn(steps: number): void;
}

/** Where the calendar stands. It follows today until the coach, a link or a saved form chooses a day. */
export function useCalendarPosition(params: TabParams["Calendar"]): CalendarPosition {
  const today = useToday();
  const [view, setView] = usePreference<CalendarView>("calendar.view", "month");
  const [chosen, setDay] = useState<Day>();

  useEffect(() => dayToShow.listen(setDay), []);
  useEffect(() => {
    if (params?.day && isPlannable(params.day)) setDay(params.day);
    const linked = CALENDAR_VIEWS.find((name) => name === params?.view);
    if (linked) setView(linked);
  }, [params, setView]);

  const turn = useCallback(
    (steps: number) =>
      setDay((day = today) => {
        const next = STEPS[view](day, steps);
        return isPlannable(next) ? next : day;
      }),
    [view, today],
  );
  return { view, day: chosen ?? today, setView, setDay, turn };
}
