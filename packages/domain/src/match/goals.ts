import { type Edit, setRecord } from "../records/edits";
import type { Entity, TeamRecords } from "../records/registry";

export type Goal = Entity<"goal">;
export type Side = Goal["side"];
export type Score = Record<Side, number>;

/** How far apart two people note the same goal. */
const SAME_GOAL_MINUTES = 2;

/** By minute where every goal has one, and else as they were entered. */
export function goalsOf(records: Pick<TeamRecords, "goal">, eventId: string): Goal[] {
  const goals = Object.values(records.goal)
    .filter((goal) => goal.eventId === eventId)
    .sort((a, b) => (a.enteredAt ?? 0) - (b.enteredAt ?? 0));
  const timed = goals.every(({ minute }) => minute !== undefined);
  return timed ? goals.sort((a, b) => (a.minute ?? 0) - (b.minute ?? 0)) : goals;
}

export function countGoals(goals: Goal[]): Score {
  const us = goals.filter(({ side }) => side === "us").length;
  return { us, them: goals.length - us };
}

function minutesApart(a: Goal, b: Goal): number {
  if (a.minute !== undefined && b.minute !== undefined) return Math.abs(a.minute - b.minute);
  return Math.abs((a.enteredAt ?? 0) - (b.enteredAt ?? 0)) / 60_000;
}

function looksTheSame(a: Goal, b: Goal): boolean {
  const twoPhones = Boolean(a.enteredBy && b.enteredBy) && a.enteredBy !== b.enteredBy;
  const toldApart = a.differsFrom?.includes(b.id) || b.differsFrom?.includes(a.id);
  const twoScorers = a.scorerId && b.scorerId && a.scorerId !== b.scorerId;
  return twoPhones && a.side === b.side && !toldApart && !twoScorers && minutesApart(a, b) <= SAME_GOAL_MINUTES;
}

export interface DoubledGoal {
  kept: Goal;
  extra: Goal;
}

/**
 * A goal that two phones seem to have entered. The entry with a scorer is the one to keep, and else the ids decide, so
 * that two coaches who both mend it remove the same one.
 */
export function doubledGoal(goals: Goal[]): DoubledGoal | undefined {
  const told = ({ scorerId, scorerName, ownGoal }: Goal): number => Number(Boolean(scorerId || scorerName || ownGoal));
  const ranked = [...goals].sort((a, b) => told(b) - told(a) || (a.id < b.id ? -1 : 1));
  for (const [index, kept] of ranked.entries()) {
    const extra = ranked.slice(index + 1).find((other) => looksTheSame(kept, other));
    if (extra) return { kept, extra };
  }
  return undefined;
}

export function keepBothGoals({ kept, extra }: DoubledGoal): Edit[] {
  return [setRecord(extra.teamId, "goal", extra.id, { differsFrom: [...(extra.differsFrom ?? []), kept.id] })];
}
