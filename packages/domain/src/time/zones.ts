import { TZDate, tzOffset } from "@date-fns/tz";

/** The wall-clock time, `2027-02-28T11:30`, that an instant shows in a zone. */
export function wallClockAt(instant: number, timeZone: string): string {
  return new Date(instant + tzOffset(timeZone, new Date(instant)) * 60_000).toISOString().slice(0, 16);
}

/** The instant of a wall-clock time in a zone. A day alone means its midnight. */
export function instantOf(wallClock: string, timeZone: string): number {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = wallClock.split(/[-T:]/).map(Number);
  return new TZDate(year, month - 1, day, hour, minute, timeZone).getTime();
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone: name }));
  } catch {
    return false;
  }
}
