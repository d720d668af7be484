import type { Day } from "../records/fields";
import { addDays, type DayRange, weekdayOf } from "../time/days";

/** `firstWeekday` is 1 for Monday and 7 for Sunday. */
export function weekStartOf(day: Day, firstWeekday = 1): Day {
  return addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
}

export function weekOf(day: Day, firstWeekday: number): DayRange {
  const start = weekStartOf(day, firstWeekday);
  return { start, end: addDays(start, 6) };
}

/** The same day of another month, or that month's last day if it is shorter. */
export function addMonths(day: Day, months: number): Day {
  const lastDay = new Date(day);
  lastDay.setUTCMonth(lastDay.getUTCMonth() + months + 1, 0);
  const end = lastDay.toISOString().slice(0, 10);
  return earlier(`${end.slice(0, 8)}${day.slice(8)}`, end);
}

function monthOf(day: Day): DayRange {
  const start = `${day.slice(0, 8)}01`;
  return { start, end: addDays(addMonths(start, 1), -1) };
}

export function daysOf(range: DayRange): Day[] {
  const days: Day[] = [];
  for (let day = range.start; day <= range.end; day = addDays(day, 1)) days.push(day);
  return days;
}

/** The whole weeks that touch a range: the rows of a month's grid. */
export function weeksOf(range: DayRange, firstWeekday: number): DayRange[] {
  const weeks: DayRange[] = [];
  for (let start = weekStartOf(range.start, firstWeekday); start <= range.end; start = addDays(start, 7)) {
    weeks.push({ start, end: addDays(start, 6) });
  }
  return weeks;
}

/** The whole months that touch a range. */
export function monthsOf(range: DayRange): DayRange[] {
  const months: DayRange[] = [];
  for (let month = monthOf(range.start); month.start <= range.end; month = monthOf(addDays(month.end, 1))) {
    months.push(month);
  }
  return months;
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

/** Every day that a calendar can hold. */
export const ALL_TIME: DayRange = { start: "0001-01-01", end: "9998-12-31" };

/** A month with the days of its neighbours that fill its first and last week. */
export function monthGridOf(day: Day, firstWeekday: number): DayRange {
  const { start, end } = monthOf(day);
  return { start: weekStartOf(start, firstWeekday), end: weekOf(end, firstWeekday).end };
}
