// The rules of the calendar's forms. Each message is the key of a text, which the form shows at its field.
import { z } from "zod";
import { EVENT_TYPES } from "../records/calendar";
import { clockTimeSchema, type Day, daySchema, focusSchema } from "../records/fields";
import { addDays, type DayRange, daysBetween } from "../time/days";
import { LONGEST_EVENT_DAYS, MINUTES_A_DAY } from "./clock";
import { MAX_SERIES_EVENTS } from "./occurrences";
import type { EventFacts } from "./types";
import { weekStartOf } from "./weeks";

type DraftProblem =
  | "impossibleDate"
  | "yearOutOfRange"
  | "impossibleTime"
  | "endBeforeStart"
  | "badDuration"
  | "textTooLong"
  | "opponentMissing"
  | "nameMissing"
  | "meetAfterStart"
  | "weekdayMissing"
  | "seriesEmpty"
  | "seriesTooLong"
  | "spanTooLong";

const problem = (code: DraftProblem): { error: string } => ({ error: `calendar.errors.${code}` });

const isDay = (text: string): boolean => daySchema.safeParse(text).success;
export const isPlannable = (text: string): boolean => isDay(text) && text >= "1990" && text < "2101";
const isTime = (text: string): boolean => clockTimeSchema.safeParse(text).success;

const day = z
  .string(problem("impossibleDate"))
  .refine(isDay, problem("impossibleDate"))
  .refine((text) => !isDay(text) || isPlannable(text), problem("yearOutOfRange"));
const time = z
  .string()
  .refine((text) => !text || isTime(text), problem("impossibleTime"))
  .optional();
const durationMin = z
  .int(problem("badDuration"))
  .min(5, problem("badDuration"))
  .max(LONGEST_EVENT_DAYS * MINUTES_A_DAY, problem("badDuration"));
const text = z.string().trim().max(200, problem("textTooLong"));
const weekdays = z.array(z.int().min(1).max(7));

type Report = (field: string, code: DraftProblem) => void;

function checks<Draft>(
  check: (draft: Draft, report: Report) => void,
): (draft: Draft, context: z.RefinementCtx) => void {
  return (draft: Draft, context: z.RefinementCtx): void =>
    check(draft, (field, code) => context.addIssue({ code: "custom", path: [field], message: problem(code).error }));
}

/** The first day from `start` on that has one of the weekdays. */
export function firstDayOn(start: Day, chosen: number[]): Day {
  const week = weekStartOf(start);
  const days = chosen.flatMap((weekday) => [addDays(week, weekday - 1), addDays(week, weekday + 6)]);
  return days.filter((candidate) => candidate >= start).sort()[0] ?? start;
}

/** How many events a rule makes before breaks, worked out without listing them. */
export function countOccurrences({ start, end }: DayRange, chosen: number[], everyWeeks: number): number {
  const week = weekStartOf(firstDayOn(start, chosen));
  return chosen.reduce((count, weekday) => {
    const first = addDays(week, weekday - 1);
    const repeats = Math.floor(daysBetween(first, end) / (7 * everyWeeks)) + (first < start ? 0 : 1);
    return count + Math.max(0, repeats);
  }, 0);
}

function checkRule(range: DayRange, chosen: number[], everyWeeks: number, endField: string, report: Report): void {
  const count = countOccurrences(range, chosen, everyWeeks);
  if (chosen.length === 0) report("weekdays", "weekdayMissing");
  else if (range.end < range.start) report(endField, "endBeforeStart");
  else if (count === 0) report(endField, "seriesEmpty");
  else if (count > MAX_SERIES_EVENTS) report(endField, "seriesTooLong");
}

export const checkWeeklyRule = checks<{ day: Day; end: Day; weekdays: number[]; everyWeeks: number }>(
  (rule, report) => {
    if (!isDay(rule.day) || !isDay(rule.end)) return;
    checkRule({ start: rule.day, end: rule.end }, rule.weekdays, rule.everyWeeks, "end", report);
  },
);

/** A match never repeats, whatever was chosen before the type was switched. */
export function isRepeating({ type, everyWeeks }: { type: string; everyWeeks: number }): boolean {
  return everyWeeks > 0 && type !== "match";
}

export const eventDraftSchema = z
  .object({
    type: z.enum(EVENT_TYPES),
    day,
    time,
    durationMin,
    title: text,
    place: text,
    meetTime: time,
    opponent: text,
    homeAway: z.enum(["home", "away"]),
    competition: text,
    /** 0 is a single event. */
    everyWeeks: z.literal([0, 1, 2]),
    weekdays,
    until: z.string().optional(),
  })
  .superRefine(
    checks((draft, report) => {
      if (draft.type === "match" && !draft.opponent) report("opponent", "opponentMissing");
      if (draft.type === "other" && !draft.title) report("title", "nameMissing");
      if (draft.time && draft.meetTime && draft.meetTime > draft.time) report("meetTime", "meetAfterStart");
      if (!isRepeating(draft) || !isPlannable(draft.day)) return;
      if (!draft.until || !isDay(draft.until)) report("until", "impossibleDate");
      else checkRule({ start: draft.day, end: draft.until }, draft.weekdays, draft.everyWeeks, "until", report);
    }),
  );
export type EventDraft = z.infer<typeof eventDraftSchema>;

const checkSpan = checks<DayRange>(({ start, end }, report) => {
  if (!isDay(start) || !isDay(end)) return;
  if (end < start) report("end", "endBeforeStart");
  else if (daysBetween(start, end) > 730) report("end", "spanTooLong");
});

export const focusDraftSchema = z
  .object({ focus: focusSchema, start: day, end: day, goal: text })
  .superRefine(checkSpan);

export const breakDraftSchema = z
  .object({ name: text.min(1, problem("nameMissing")), start: day, end: day })
  .superRefine(checkSpan);
export type BreakDraft = z.infer<typeof breakDraftSchema>;

export const moveDraftSchema = z.object({ day, time });

/** The usual lengths of a focus period. */
export const BLOCK_WEEKS = [2, 3, 4, 5, 6];

export const seasonDraftSchema = z
  .object({
    start: day,
    end: day,
    /** Of a new series of trainings. None means that the calendar has its trainings already. */
    weekdays,
    time,
    durationMin,
    place: text,
    breaks: z.array(breakDraftSchema),
    blockWeeks: z.int().min(2).max(6),
    firstFocus: focusSchema,
  })
  .superRefine(checkSpan)
  .superRefine(
    checks((draft, report) => {
      const isSpan = isPlannable(draft.start) && isPlannable(draft.end) && draft.start <= draft.end;
      if (isSpan && draft.weekdays.length > 0) checkRule(draft, draft.weekdays, 1, "end", report);
    }),
  );
export type SeasonDraft = z.infer<typeof seasonDraftSchema>;

/** What a draft says about the event itself. Fields that its type does not have are left out. */
export function factsOfDraft(draft: EventDraft): EventFacts {
  const isMatch = draft.type === "match";
  return {
    type: draft.type,
    day: draft.day,
    time: draft.time || undefined,
    durationMin: draft.durationMin,
    title: draft.title || undefined,
    place: draft.place || undefined,
    meetTime: draft.meetTime || undefined,
    opponent: (isMatch && draft.opponent) || undefined,
    homeAway: isMatch ? draft.homeAway : undefined,
    competition: (isMatch && draft.competition) || undefined,
  };
}
