import type { CalendarEvent } from "../calendar";
import type { Edit } from "../records/edits";
import { changeLiveMatch, type LiveRecords, matchState } from "./live";

/** A clock that has run this far over was forgotten, and shows no minute. */
const LONGEST_OVERRUN_MINUTES = 40;

export interface Half {
  whistle: "kickOff" | "secondHalf";
  /** Its first and last regular minute, counted through the match. */
  first: number;
  last: number;
}

/** The half that is being played. */
export function halfOf(records: LiveRecords, event: CalendarEvent): Half | undefined {
  const { whistle, halfMinutes } = matchState(records, event);
  if (whistle === "kickOff") return { whistle, first: 1, last: halfMinutes };
  return whistle === "secondHalf" ? { whistle, first: halfMinutes + 1, last: 2 * halfMinutes } : undefined;
}

function minutesSince(start: number, instant: number): number {
  return Math.max(0, Math.floor((instant - start) / 60_000));
}

/** The minute being played, while a half's clock runs. */
export function minuteAt(records: LiveRecords, event: CalendarEvent, instant: number): number | undefined {
  const half = halfOf(records, event);
  const live = records.liveMatch[event.id];
  const start = half && live?.[half.whistle];
  if (!half || start === undefined) return undefined;
  const minute = half.first + minutesSince(start, instant) + (live?.[`${half.whistle}Shift`] ?? 0);
  return minute > half.last + LONGEST_OVERRUN_MINUTES ? undefined : Math.max(half.first, minute);
}

/** For a whistle that was tapped late, or not at all. The whistle keeps its place among the steps. */
export function setClock(records: LiveRecords, event: CalendarEvent, minute: number, instant: number): Edit[] {
  const half = halfOf(records, event);
  if (!half) return [];
  const beforeGoals = Math.min(
    instant,
    ...matchState(records, event).goals.map(({ enteredAt = instant }) => enteredAt),
  );
  const start = records.liveMatch[event.id]?.[half.whistle] ?? beforeGoals - 1;
  const shift = minute - half.first - minutesSince(start, instant);
  return changeLiveMatch(records, event, { [half.whistle]: start, [`${half.whistle}Shift`]: shift });
}
