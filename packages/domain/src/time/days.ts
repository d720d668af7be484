import type { Day } from "../records/fields";

// Plain dates count in UTC, where no clock change can shift them.
const MS_A_DAY = 86_400_000;

/** Both ends are included. */
export interface DayRange {
  start: Day;
  end: Day;
}

export function dayNumber(day: Day): number {
  return Date.parse(day) / MS_A_DAY;
}

export function dayFromNumber(number: number): Day {
  return new Date(number * MS_A_DAY).toISOString().slice(0, 10);
}

export function addDays(day: Day, days: number): Day {
  return dayFromNumber(dayNumber(day) + days);
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** 29 February becomes 28 February in a year without one. */
export function addYears(day: Day, years: number): Day {
  const shifted = `${String(Number(day.slice(0, 4)) + years).padStart(4, "0")}${day.slice(4)}`;
  return shifted.endsWith("-02-29") ? addDays(`${shifted.slice(0, 4)}-03-01`, -1) : shifted;
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function isWithin(day: Day, { start, end }: DayRange): boolean {
  return day >= start && day <= end;
}
