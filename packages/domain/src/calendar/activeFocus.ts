import type { Day } from "../records/fields";
import type { TeamRecords } from "../records/registry";
import { type DayRange, daysBetween, isWithin } from "../time/days";
import type { FocusPeriod } from "./types";
import { compareText } from "./weeks";

/** Sync can bring two periods for one day. The later start wins, then the earlier end, on every device alike. */
export function byPrecedence(a: DayRange & { id: string }, b: DayRange & { id: string }): number {
  return compareText(b.start, a.start) || compareText(a.end, b.end) || compareText(a.id, b.id);
}

export function activeFocusPeriod(records: Pick<TeamRecords, "focusPeriod">, day: Day): FocusPeriod | undefined {
  return Object.values(records.focusPeriod)
    .filter((period) => isWithin(day, period))
    .sort(byPrecedence)[0];
}

/** "Week 2 of 4", counted from the period's first day. */
export function focusWeek(period: DayRange, day: Day): { week: number; weeks: number } {
  const weeks = Math.max(1, Math.floor(daysBetween(period.start, period.end) / 7) + 1);
  const week = Math.floor(daysBetween(period.start, day) / 7) + 1;
  return { week: Math.min(weeks, Math.max(1, week)), weeks };
}
