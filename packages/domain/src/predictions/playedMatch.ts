import type { Chances } from "../api/predictions";
import type { Day } from "../records/fields";

export type Score = [home: number, away: number];
export type Outcome = keyof Chances;

export const OUTCOMES: Outcome[] = ["home", "draw", "away"];

export interface PlayedMatch {
  day: Day;
  home: string;
  away: string;
  score: Score;
}

export function outcomeOf([home, away]: Score): Outcome {
  if (home === away) return "draw";
  return home > away ? "home" : "away";
}

export function countOutcomes(outcomes: Outcome[]): Record<Outcome, number> {
  const counts = { home: 0, draw: 0, away: 0 };
  for (const outcome of outcomes) counts[outcome]++;
  return counts;
}
