import { type CalendarEvent, pinEvent } from "../calendar";
import { ageOf } from "../records/ageGroups";
import { type Edit, setRecord } from "../records/edits";
import type { RecordData, TeamRecords } from "../records/registry";
import { countGoals, type Goal, goalsOf, type Score } from "./goals";

export type LiveRecords = Pick<TeamRecords, "team" | "event" | "goal" | "liveMatch" | "result">;

export const TIMED_WHISTLES = ["kickOff", "halfTime", "secondHalf", "penalties"] as const;
export type Whistle = (typeof TIMED_WHISTLES)[number] | "fullTime";
export type Kick = NonNullable<RecordData<"liveMatch">["kicks"]>[number];

export interface MatchState {
  /** The latest one. None before the match. */
  whistle?: Whistle;
  goals: Goal[];
  score: Score;
  halfTime?: Score;
  penalties?: Score;
  kicks: Kick[];
  halfMinutes: number;
}

/** From 20 minutes up to U9 to 45 from U18. A starting point only, since leagues differ. */
function usualHalfMinutes(records: LiveRecords, teamId: string): number {
  const age = ageOf(records.team[teamId]?.ageGroup ?? "adult");
  return Math.min(45, Math.max(20, 20 + 5 * Math.ceil((age - 9) / 2)));
}

function pair(us: number | undefined, them: number | undefined): Score | undefined {
  return us === undefined || them === undefined ? undefined : { us, them };
}

/** The goals are the score until there is a Result, which is the score from then on. */
export function matchState(records: LiveRecords, { id, teamId }: CalendarEvent): MatchState {
  const live: RecordData<"liveMatch"> = records.liveMatch[id] ?? {};
  const result = records.result[id];
  const goals = goalsOf(records, id);
  const shared = { goals, kicks: live.kicks ?? [], halfMinutes: live.halfMinutes ?? usualHalfMinutes(records, teamId) };
  if (result) {
    return {
      ...shared,
      whistle: "fullTime",
      score: { us: result.scoreFor, them: result.scoreAgainst },
      halfTime: pair(result.halfTimeFor, result.halfTimeAgainst),
      penalties: pair(result.penaltiesFor, result.penaltiesAgainst),
    };
  }
  const blown = TIMED_WHISTLES.filter((whistle) => live[whistle] !== undefined);
  // A goal entered during the break was scored before it, and one entered later may say so by its minute.
  const firstHalfEnd = live.secondHalf ?? live.penalties ?? Infinity;
  const inFirstHalf = ({ enteredAt = 0, minute = Infinity }: Goal): boolean =>
    enteredAt < firstHalfEnd || minute <= shared.halfMinutes;
  return {
    ...shared,
    whistle: blown.at(-1) ?? (goals.length > 0 ? "kickOff" : undefined),
    score: countGoals(goals),
    halfTime: live.halfTime ? countGoals(goals.filter(inFirstHalf)) : undefined,
    penalties: live.penalties ? pair(live.penaltiesFor ?? 0, live.penaltiesAgainst ?? 0) : undefined,
  };
}

export function changeLiveMatch(records: LiveRecords, event: CalendarEvent, fields: RecordData<"liveMatch">): Edit[] {
  return [...pinEvent(records, event), setRecord(event.teamId, "liveMatch", event.id, fields)];
}
