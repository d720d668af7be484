import type { Day } from "../records/fields";
import type { TeamRecords } from "../records/registry";
import { addDays } from "../time/days";
import { eventsBetween } from "./events";
import type { CalendarEvent, ScheduleRecords } from "./types";

/** Nobody remembers who came three weeks ago, and a new coach should not be greeted by a backlog. */
const DAYS_BACK = 21;

/** Recent trainings without attendance and matches without a score, the latest first. */
export function looseEnds(
  records: ScheduleRecords & Pick<TeamRecords, "result">,
  today: Day,
  isDone: (training: CalendarEvent) => boolean,
): CalendarEvent[] {
  return eventsBetween(records, { start: addDays(today, -DAYS_BACK), end: addDays(today, -1) })
    .filter(({ status }) => status !== "cancelled")
    .filter((event) =>
      event.type === "match" ? !records.result[event.id] : event.type === "training" && !isDone(event),
    )
    .reverse();
}
