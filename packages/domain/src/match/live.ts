import { type CalendarEvent, pinEvent } from "../calendar";
import { ageOf } from "../records/ageGroups";
import { type Edit, removeRecord, setRecord } from "../records/edits";
import type { RecordData, TeamRecords } from "../records/registry";
import { countGoals, type Goal, goalsOf, type Score, type Side } from "./goals";

export type LiveRecords = Pick<TeamRecords, "team" | "event" | "goal" | "liveMatch" | "result">;

const TIMED_WHISTLES = ["kickOff", "halfTime", "secondHalf", "penalties"] as const;
export type Whistle = (typeof TIMED_WHISTLES)[number] | "fullTime";

export interface MatchState {
  /** The latest one. None before the match. */
  whistle?: Whistle;
  goals: Goal[];
  score: Score;
  halfTime?: Score;
  penalties?: Score;
  halfMinutes: number;
}

/** A clock that has run this far over was forgotten, and shows no minute. */
const LONGEST_OVERRUN_MINUTES = 40;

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
  const shared = { goals, halfMinutes: live.halfMinutes ?? usualHalfMinutes(records, teamId) };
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
  // A goal entered during the break was scored before it.
  const firstHalfEnd = live.secondHalf ?? live.penalties ?? Infinity;
  return {
    ...shared,
    whistle: blown.at(-1) ?? (goals.length > 0 ? "kickOff" : undefined),
    score: countGoals(goals),
    halfTime: live.halfTime ? countGoals(goals.filter(({ enteredAt = 0 }) => enteredAt < firstHalfEnd)) : undefined,
    penalties: live.penalties ? pair(live.penaltiesFor ?? 0, live.penaltiesAgainst ?? 0) : undefined,
  };
}

/** The minute being played, while a half's clock runs. */
export function minuteAt(records: LiveRecords, event: CalendarEvent, instant: number): number | undefined {
  const { whistle, halfMinutes } = matchState(records, event);
  const start = whistle === "kickOff" || whistle === "secondHalf" ? records.liveMatch[event.id]?.[whistle] : undefined;
  if (start === undefined) return undefined;
  const played = Math.max(0, Math.floor((instant - start) / 60_000));
  if (played > halfMinutes + LONGEST_OVERRUN_MINUTES) return undefined;
  return played + 1 + (whistle === "secondHalf" ? halfMinutes : 0);
}

export function changeLiveMatch(records: LiveRecords, event: CalendarEvent, fields: RecordData<"liveMatch">): Edit[] {
  return [...pinEvent(records, event), setRecord(event.teamId, "liveMatch", event.id, fields)];
}

interface GoalEntry {
  id: string;
  side: Side;
  enteredAt: number;
  enteredBy: string;
}

export function addGoal(records: LiveRecords, event: CalendarEvent, { id, ...entry }: GoalEntry): Edit[] {
  const fields = { ...entry, eventId: event.id, minute: minuteAt(records, event, entry.enteredAt) };
  return [...pinEvent(records, event), setRecord(event.teamId, "goal", id, fields)];
}

export function blowWhistle(records: LiveRecords, event: CalendarEvent, whistle: Whistle, instant: number): Edit[] {
  if (whistle !== "fullTime") return changeLiveMatch(records, event, { [whistle]: instant });
  const { score, halfTime, penalties } = matchState(records, event);
  const shootOut = score.us === score.them && penalties?.us !== penalties?.them ? penalties : undefined;
  const result = {
    scoreFor: score.us,
    scoreAgainst: score.them,
    halfTimeFor: halfTime?.us,
    halfTimeAgainst: halfTime?.them,
    penaltiesFor: shootOut?.us,
    penaltiesAgainst: shootOut?.them,
  };
  return [...pinEvent(records, event), setRecord(event.teamId, "result", event.id, result)];
}

export interface MatchStep {
  kind: Whistle | "goal";
  at: number;
  goalId?: string;
  undo: Edit[];
}

/** What happened last, on any phone. */
export function lastStep(records: LiveRecords, { id, teamId }: CalendarEvent): MatchStep | undefined {
  if (records.result[id]) return { kind: "fullTime", at: Infinity, undo: [removeRecord(teamId, "result", id)] };
  const whistles = TIMED_WHISTLES.flatMap((kind): MatchStep[] => {
    const at = records.liveMatch[id]?.[kind];
    return at === undefined ? [] : [{ kind, at, undo: [setRecord(teamId, "liveMatch", id, { [kind]: undefined })] }];
  });
  const goals = goalsOf(records, id).map(
    ({ id: goalId, enteredAt = 0 }): MatchStep => ({
      kind: "goal",
      at: enteredAt,
      goalId,
      undo: [removeRecord(teamId, "goal", goalId)],
    }),
  );
  return [...whistles, ...goals].sort((a, b) => a.at - b.at).at(-1);
}
