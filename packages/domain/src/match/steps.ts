// What the coach does at the touchline, and how each step is taken back.
import { type CalendarEvent, pinEvent } from "../calendar";
import { type Edit, removeRecord, setRecord } from "../records/edits";
import type { RecordData } from "../records/registry";
import { halfOf, minuteAt } from "./clock";
import { countGoals, type Goal, goalsOf, type Side } from "./goals";
import { changeLiveMatch, type Kick, type LiveRecords, matchState, TIMED_WHISTLES, type Whistle } from "./live";

const SIDE_FIELDS = {
  us: { score: "scoreFor", halfTime: "halfTimeFor", penalties: "penaltiesFor" },
  them: { score: "scoreAgainst", halfTime: "halfTimeAgainst", penalties: "penaltiesAgainst" },
} as const;

/** What goes with a whistle when it is taken back. */
const AFTER_WHISTLE: Record<(typeof TIMED_WHISTLES)[number], RecordData<"liveMatch">> = {
  kickOff: { kickOffShift: undefined },
  halfTime: {},
  secondHalf: { secondHalfShift: undefined },
  penalties: { penaltiesFor: undefined, penaltiesAgainst: undefined },
};

interface GoalEntry {
  id: string;
  side: Side;
  enteredAt: number;
  enteredBy: string;
}

/** A goal in the first half's added time gets the half's last minute, so that it stays before the second half's. */
export function addGoal(records: LiveRecords, event: CalendarEvent, { id, ...entry }: GoalEntry): Edit[] {
  const half = halfOf(records, event);
  const running = minuteAt(records, event, entry.enteredAt);
  const minute = running && half?.whistle === "kickOff" ? Math.min(running, half.last) : running;
  return [...pinEvent(records, event), setRecord(event.teamId, "goal", id, { ...entry, eventId: event.id, minute })];
}

/** After full time, a result that was counted from the goals loses this one too. One that was typed differently stays. */
export function removeGoal(records: LiveRecords, { id, teamId, eventId, side }: Goal): Edit[] {
  const removal = removeRecord(teamId, "goal", id);
  const result = records.result[eventId];
  const fields = SIDE_FIELDS[side];
  const goals = goalsOf(records, eventId).filter((each) => each.side === side);
  if (!result || result[fields.score] !== goals.length) return [removal];
  const atHalfTime = result[fields.halfTime] ?? 0;
  const inFirstHalf = goals.findIndex((each) => each.id === id) < atHalfTime;
  const corrected = { [fields.score]: goals.length - 1, ...(inFirstHalf && { [fields.halfTime]: atHalfTime - 1 }) };
  return [removal, setRecord(teamId, "result", eventId, corrected)];
}

/** How many of our goals in the result have no entry, and so no scorer. */
export function goalsToName(records: LiveRecords, event: CalendarEvent): number {
  const { score, goals } = matchState(records, event);
  return Math.max(0, score.us - countGoals(goals).us);
}

function shootOutFields(live: RecordData<"liveMatch">, kicks: Kick[], kick: Kick, by: 1 | -1): RecordData<"liveMatch"> {
  const total = SIDE_FIELDS[kick.side].penalties;
  return { kicks, [total]: Math.max(0, (live[total] ?? 0) + (kick.scored ? by : 0)) };
}

export function takeKick(records: LiveRecords, event: CalendarEvent, kick: Kick): Edit[] {
  const live: RecordData<"liveMatch"> = records.liveMatch[event.id] ?? {};
  return changeLiveMatch(records, event, shootOutFields(live, [...(live.kicks ?? []), kick], kick, 1));
}

/** Small-sided games have no half time, so full time is on offer from the kick-off. */
export function nextWhistles(records: LiveRecords, event: CalendarEvent): Whistle[] {
  const { whistle, score } = matchState(records, event);
  if (!whistle) return ["kickOff"];
  if (whistle === "fullTime") return [];
  if (whistle === "kickOff") return ["halfTime", "fullTime"];
  if (whistle === "halfTime") return ["secondHalf", "fullTime"];
  return whistle === "secondHalf" && score.us === score.them ? ["penalties", "fullTime"] : ["fullTime"];
}

/** A drawn match can go to penalties after its final whistle too, which opens it again. */
export function mayGoToPenalties(records: LiveRecords, event: CalendarEvent): boolean {
  const { whistle, score, goals, penalties } = matchState(records, event);
  const counted = countGoals(goals);
  return whistle === "fullTime" && !penalties && [score.them, counted.us, counted.them].every((n) => n === score.us);
}

export function blowWhistle(records: LiveRecords, event: CalendarEvent, whistle: Whistle, instant: number): Edit[] {
  if (whistle !== "fullTime") {
    const reopening = whistle === "penalties" && records.result[event.id];
    const blown = changeLiveMatch(records, event, { [whistle]: instant });
    return reopening ? [...blown, removeRecord(event.teamId, "result", event.id)] : blown;
  }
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
  kind: Whistle | "goal" | "kick";
  at: number;
  goalId?: string;
  undo: Edit[];
}

/** What happened last, on any phone. */
export function lastStep(records: LiveRecords, { id, teamId }: CalendarEvent): MatchStep | undefined {
  if (records.result[id]) return { kind: "fullTime", at: Infinity, undo: [removeRecord(teamId, "result", id)] };
  const live: RecordData<"liveMatch"> = records.liveMatch[id] ?? {};
  const change = (fields: RecordData<"liveMatch">): Edit[] => [setRecord(teamId, "liveMatch", id, fields)];
  const { kicks = [] } = live;
  const kick = kicks.at(-1);
  if (kick) return { kind: "kick", at: Infinity, undo: change(shootOutFields(live, kicks.slice(0, -1), kick, -1)) };
  const whistles = TIMED_WHISTLES.flatMap((kind): MatchStep[] => {
    const at = live[kind];
    return at === undefined ? [] : [{ kind, at, undo: change({ [kind]: undefined, ...AFTER_WHISTLE[kind] }) }];
  });
  const goals = goalsOf(records, id).map(
    (goal): MatchStep => ({ kind: "goal", at: goal.enteredAt ?? 0, goalId: goal.id, undo: removeGoal(records, goal) }),
  );
  return [...whistles, ...goals].sort((a, b) => a.at - b.at).at(-1);
}
