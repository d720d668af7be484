import { type CalendarEvent, minutesOf, type ScheduleRecords } from "../calendar";
import type { Day } from "../records/fields";
import type { Team, TeamRecords } from "../records/registry";
import { addDays } from "../time/days";
import { publishesScores } from "./children";
import { minuteAt } from "./clock";
import { fixturesBetween } from "./fixtures";
import { type LineupRecords, lineupOf } from "./lineup";
import { type LiveRecords, matchState } from "./live";
import { lastStep } from "./steps";

export type MatchGraphic = "announcement" | "lineup" | "score" | "result";

/** How long a goal, or the kick-off, is the news. */
const NEWS_MINUTES = 5;
const RESULT_IS_NEWS_DAYS = 2;
const CANCELLATION_IS_NEWS_DAYS = 3;

/** By the calendar alone. `now` is the wall-clock time in the team's zone. */
function hasEnded({ day, time, durationMin }: CalendarEvent, now: string): boolean {
  const today = now.slice(0, 10);
  if (day !== today) return day < today;
  return time !== undefined && minutesOf(now.slice(11)) >= minutesOf(time) + durationMin;
}

/** Announcement before, line-up once it is complete, score during, and result after. */
export function fittingGraphic(records: LiveRecords & LineupRecords, event: CalendarEvent, now: string): MatchGraphic {
  if (event.type !== "match" || event.status === "cancelled") return "announcement";
  const team = records.team[event.teamId];
  const { whistle } = matchState(records, event);
  if (whistle === "fullTime") return "result";
  // A match that is being scored may well run past its time in the calendar.
  if (whistle && team && publishesScores(team) && event.day >= now.slice(0, 10)) return "score";
  if (hasEnded(event, now)) return "result";
  return lineupOf(records, event).starters.every(Boolean) ? "lineup" : "announcement";
}

type ScoreMoment = "kickOff" | "live" | "goal" | "halfTime" | "penalties" | "fullTime";

/** What a score graphic is about right now. */
export function scoreMoment(records: LiveRecords, event: CalendarEvent, instant: number): ScoreMoment {
  const { whistle, goals } = matchState(records, event);
  if (!whistle) return "kickOff";
  if (whistle !== "kickOff" && whistle !== "secondHalf") return whistle;
  const step = lastStep(records, event);
  if (step?.goalId && step.goalId === goals.at(-1)?.id && instant - step.at <= NEWS_MINUTES * 60_000) return "goal";
  const justBegun = step?.kind === "kickOff" && (minuteAt(records, event, instant) ?? Infinity) <= NEWS_MINUTES;
  return justBegun && goals.length === 0 ? "kickOff" : "live";
}

export interface MatchNews {
  /** Today's matches, played or not. */
  playing: CalendarEvent[];
  /** The latest of the last few days that has something to post. */
  finished?: CalendarEvent;
  /** Called off, in the next few days. */
  cancelled: CalendarEvent[];
}

/** What there is to tell besides the next match. */
export function matchNews(records: ScheduleRecords & Pick<TeamRecords, "result">, team: Team, today: Day): MatchNews {
  const range = { start: addDays(today, -RESULT_IS_NEWS_DAYS), end: addDays(today, CANCELLATION_IS_NEWS_DAYS) };
  const fixtures = fixturesBetween(records, range);
  const matches = fixtures.filter(({ type, status }) => type === "match" && status !== "cancelled");
  return {
    playing: matches.filter(({ day }) => day === today),
    finished: matches.filter(({ id, day }) => day < today && (records.result[id] || !publishesScores(team))).at(-1),
    cancelled: fixtures.filter(({ day, status }) => status === "cancelled" && day >= today),
  };
}
