import { type Edit, removeRecord, setRecord } from "../records/edits";
import type { Day } from "../records/fields";
import type { TeamRecords } from "../records/registry";
import { addDays, type DayRange, daysBetween } from "../time/days";
import type { FocusPeriod } from "./types";
import { compareText, earlier, later, rangesOverlap } from "./weeks";

type Records = Pick<TeamRecords, "focusPeriod">;

export interface FocusConflict {
  period: FocusPeriod;
  /** What is left of it: nothing, one trimmed span, or the two halves of a split. */
  remains: DayRange[];
}

/** The periods that would have to give way to a span. `ownId` is the period being edited. */
export function focusConflicts(records: Records, span: DayRange, ownId?: string): FocusConflict[] {
  return Object.values(records.focusPeriod)
    .filter((period) => period.id !== ownId && rangesOverlap(period, span))
    .sort((a, b) => compareText(a.start, b.start))
    .map((period) => {
      const head = { start: period.start, end: addDays(span.start, -1) };
      const tail = { start: addDays(span.end, 1), end: period.end };
      return { period, remains: [head, tail].filter(({ start, end }) => start <= end) };
    });
}

/** Trims, splits or removes the periods in the way, so that at most one is active on any day. */
export function giveWay(conflicts: FocusConflict[], newId: () => string): Edit[] {
  return conflicts.flatMap(({ period: { teamId, id, focus, goal }, remains: [first, second] }) => [
    first ? setRecord(teamId, "focusPeriod", id, first) : removeRecord(teamId, "focusPeriod", id),
    ...(second ? [setRecord(teamId, "focusPeriod", newId(), { focus, goal, ...second })] : []),
  ]);
}

/** The days that a drag marks. Grabbing a period at an end resizes it, and anywhere else moves it. */
export function draggedSpan(from: Day, to: Day, grabbed?: DayRange): DayRange {
  const between = (a: Day, b: Day): DayRange => ({ start: earlier(a, b), end: later(a, b) });
  if (!grabbed) return between(from, to);
  if (from === grabbed.end) return between(grabbed.start, to);
  if (from === grabbed.start) return between(to, grabbed.end);
  const shift = daysBetween(from, to);
  return { start: addDays(grabbed.start, shift), end: addDays(grabbed.end, shift) };
}
