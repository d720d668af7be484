import type { Forecast } from "../api/predictions";
import type { Day } from "../records/fields";
import { daysBetween } from "../time/days";
import { forecastFrom } from "./forecast";
import type { PlayedMatch } from "./playedMatch";

// These are round figures, set beforehand and fitted to no season.
const HALF_LIFE_DAYS = 365;
export const MODEL_MEMORY_DAYS = 3 * HALF_LIFE_DAYS;
/** Every team starts as if it had been exactly average over this many goals, about five matches. */
const PRIOR_GOALS = 8;
const FEWEST_RESULTS = 10;
const ROUNDS = 10;

/** One team's goals in one match. */
interface Tally {
  venue: "home" | "away";
  attack: string;
  defence: string;
  goals: number;
  weight: number;
}

const FACTORS = ["venue", "attack", "defence"] as const;
type Factors = Record<(typeof FACTORS)[number], Map<string, number>>;

function expectedGoals(factors: Factors, side: Omit<Tally, "goals" | "weight">): number {
  return FACTORS.reduce((goals, factor) => goals * (factors[factor].get(side[factor]) ?? 1), 1);
}

/** Sets one factor to the goals that fell, over the goals that the other two lead to expect. */
function refit(factors: Factors, factor: keyof Factors, tallies: Tally[]): Map<string, number> {
  const others = { ...factors, [factor]: new Map() };
  const sums = new Map<string, { seen: number; expected: number }>();
  for (const tally of tallies) {
    const sum = sums.get(tally[factor]) ?? { seen: PRIOR_GOALS, expected: PRIOR_GOALS };
    sum.seen += tally.weight * tally.goals;
    sum.expected += tally.weight * expectedGoals(others, tally);
    sums.set(tally[factor], sum);
  }
  return new Map([...sums].map(([name, { seen, expected }]) => [name, seen / expected]));
}

/**
 * A Poisson model of one league: a team's goals are the league's home or away rate, times its attack, times the
 * opponent's defence. It reads only results from before `day`, and gives nothing if those are too few.
 */
export function fitModel(results: PlayedMatch[], day: Day): ((home: string, away: string) => Forecast) | undefined {
  const tallies = results.flatMap(({ home, away, score, day: played }): Tally[] => {
    const age = daysBetween(played, day);
    if (age <= 0 || age > MODEL_MEMORY_DAYS) return [];
    const weight = 0.5 ** (age / HALF_LIFE_DAYS);
    return [
      { venue: "home", attack: home, defence: away, goals: score[0], weight },
      { venue: "away", attack: away, defence: home, goals: score[1], weight },
    ];
  });
  if (tallies.length < 2 * FEWEST_RESULTS) return undefined;

  const factors: Factors = { venue: new Map(), attack: new Map(), defence: new Map() };
  for (let round = 0; round < ROUNDS; round++) {
    for (const factor of FACTORS) factors[factor] = refit(factors, factor, tallies);
  }
  return (home, away) =>
    forecastFrom(
      expectedGoals(factors, { venue: "home", attack: home, defence: away }),
      expectedGoals(factors, { venue: "away", attack: away, defence: home }),
    );
}
