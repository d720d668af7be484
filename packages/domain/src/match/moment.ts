import { type CalendarEvent, minutesOf } from "../calendar";
import { publishesScores } from "./children";
import { type LineupRecords, lineupOf } from "./lineup";
import { type LiveRecords, lastStep, matchState, minuteAt } from "./live";

export type MatchGraphic = "announcement" | "lineup" | "score" | "result";

/** How long a goal, or the kick-off, is the news. */
const NEWS_MINUTES = 5;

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
