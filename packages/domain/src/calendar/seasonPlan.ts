import { type Edit, setRecord } from "../records/edits";
import { type Day, FOCUS_AREAS, type Focus } from "../records/fields";
import type { TeamRecords } from "../records/registry";
import { addDays, type DayRange, isWithin, weekdayOf } from "../time/days";
import type { SeasonDraft } from "./drafts";
import { eventsBetween } from "./events";
import { focusConflicts, giveWay } from "./focusEdits";
import { createSeries } from "./seriesEdits";
import type { ScheduleRecords } from "./types";
import { daysOf, later, weekStartOf } from "./weeks";

type Records = ScheduleRecords & Pick<TeamRecords, "focusPeriod">;

export interface PlannedPeriod extends DayRange {
  focus: Focus;
}

export interface SeasonPlan {
  periods: PlannedPeriod[];
  /** Old and new ones together. */
  trainings: number;
  /** How many of the coach's periods the plan trims or replaces. */
  replaces: number;
}

function stretchesBetween(season: DayRange, breaks: DayRange[]): DayRange[] {
  const stretches: DayRange[] = [];
  for (const day of daysOf(season)) {
    if (breaks.some((pause) => isWithin(day, pause))) continue;
    const last = stretches.at(-1);
    if (last?.end === addDays(day, -1)) last.end = day;
    else stretches.push({ start: day, end: day });
  }
  return stretches;
}

/** Blocks change on a Monday. A rest of under half a block joins the block before it. */
function blocksOf(stretch: DayRange, trainingWeeks: Day[], blockWeeks: number): DayRange[] {
  const count = Math.max(1, Math.round(trainingWeeks.length / blockWeeks));
  const starts = [stretch.start, ...trainingWeeks.filter((_, week) => week % blockWeeks === 0).slice(1, count)];
  return starts.map((start, index) => {
    const next = starts[index + 1];
    return { start, end: next ? addDays(next, -1) : stretch.end };
  });
}

function trainingDays(records: Records, draft: SeasonDraft): Day[] {
  const paused = (day: Day): boolean =>
    [...draft.breaks, ...Object.values(records.break)].some((pause) => isWithin(day, pause));
  const existing = eventsBetween(records, draft)
    .filter(({ type, status }) => type === "training" && status !== "cancelled")
    .map(({ day }) => day);
  const added = daysOf(draft).filter((day) => draft.weekdays.includes(weekdayOf(day)));
  return [...existing, ...added].filter((day) => !paused(day)).sort();
}

/** Lays the four focus areas in rotation over the weeks that have training. No period runs into a break. */
export function planSeason(records: Records, draft: SeasonDraft): SeasonPlan {
  const days = trainingDays(records, draft);
  const periods: PlannedPeriod[] = [];
  let turn = FOCUS_AREAS.indexOf(draft.firstFocus);
  for (const stretch of stretchesBetween(draft, [...draft.breaks, ...Object.values(records.break)])) {
    const weeks = [...new Set(days.filter((day) => isWithin(day, stretch)).map((day) => weekStartOf(day)))];
    if (weeks.length === 0) continue;
    for (const block of blocksOf(stretch, weeks, draft.blockWeeks)) {
      periods.push({ ...block, focus: FOCUS_AREAS[turn % FOCUS_AREAS.length] ?? draft.firstFocus });
      // A focus that a break cuts very short carries on after it.
      if (weeks.length * 2 >= draft.blockWeeks) turn += 1;
    }
  }
  return { periods, trainings: days.length, replaces: focusConflicts(records, draft).length };
}

/** The plan as one list of edits, so that it is applied and undone in one step. */
export function applySeasonPlan(records: Records, teamId: string, draft: SeasonDraft, newId: () => string): Edit[] {
  const { start, end, weekdays, time, durationMin, place } = draft;
  const training = {
    type: "training",
    day: start,
    time: time || undefined,
    durationMin,
    place: place || undefined,
  } as const;
  return [
    ...(weekdays.length > 0 ? createSeries(teamId, newId(), training, { weekdays, everyWeeks: 1, until: end }) : []),
    ...draft.breaks.map((pause) => setRecord(teamId, "break", newId(), pause)),
    ...giveWay(focusConflicts(records, draft), newId),
    ...planSeason(records, draft).periods.map((period) => setRecord(teamId, "focusPeriod", newId(), { ...period })),
  ];
}

/** Three weeks from the Monday before Christmas, or from the start of a plan made later that winter. */
export function usualWinterBreak({ start, end }: DayRange): DayRange | undefined {
  const year = Number(start.slice(0, 4)) - (start.slice(5) < "02-01" ? 1 : 0);
  const from = later(start, weekStartOf(`${year}-12-23`));
  return from <= end ? { start: from, end: addDays(weekStartOf(from), 20) } : undefined;
}
