import { type CalendarEvent, eventsBetween } from "../calendar";
import type { AttendanceState } from "../records/calendar";
import type { Day } from "../records/fields";
import type { TeamRecords } from "../records/registry";
import { addDays, type DayRange } from "../time/days";
import { isDone, marksOf } from "./marks";

const RECENT_TRAININGS = 4;
/** Longer than any break between seasons. */
export const RECENT_DAYS = 200;

/** Present ÷ (present + absent + excused), and nothing with no marks. */
export function presentShare(marks: { state: AttendanceState }[]): number | undefined {
  return marks.length > 0 ? marks.filter(({ state }) => state === "present").length / marks.length : undefined;
}

export function attendanceRate(
  records: Pick<TeamRecords, "attendance" | "player">,
  events: CalendarEvent[],
): number | undefined {
  return presentShare(events.flatMap(({ id }) => marksOf(records, id)));
}

export function doneTrainings(records: TeamRecords, range: DayRange, today: Day): CalendarEvent[] {
  return eventsBetween(records, range).filter((event) => event.type === "training" && isDone(event, records, today));
}

/** The last four done trainings, oldest first. */
export function recentTrainings(records: TeamRecords, today: Day): CalendarEvent[] {
  return doneTrainings(records, { start: addDays(today, -RECENT_DAYS), end: today }, today).slice(-RECENT_TRAININGS);
}
