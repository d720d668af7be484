import { type CalendarEvent, eventsBetween, type ScheduleRecords, weekStartOf } from "../calendar";
import type { Day } from "../records/fields";
import { addDays, type DayRange } from "../time/days";

/** Matches and tournaments, cancelled ones too, in order. */
export function fixturesBetween(records: ScheduleRecords, range: DayRange): CalendarEvent[] {
  return eventsBetween(records, range).filter(({ type }) => type === "match" || type === "tournament");
}

/** Friday to Sunday of a day's week. */
export function weekendOf(day: Day): DayRange {
  const monday = weekStartOf(day);
  return { start: addDays(monday, 4), end: addDays(monday, 6) };
}
