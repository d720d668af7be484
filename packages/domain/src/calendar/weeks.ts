import type { Day } from "../records/fields";
import { addDays, type DayRange, weekdayOf } from "../time/days";

/** `firstWeekday` is 1 for Monday and 7 for Sunday. */
export function weekStartOf(day: Day, firstWeekday = 1): Day {
  return addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
}

export function rangesOverlap(a: DayRange, b: DayRange): boolean {
  return a.start <= b.end && b.start <= a.end;
}

export function earlier(a: Day, b: Day): Day {
  return a < b ? a : b;
}

export function later(a: Day, b: Day): Day {
  return a > b ? a : b;
}

/** Bytewise, so that every device sorts alike whatever its language. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
