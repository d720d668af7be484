import type { Chances, Forecast } from "../api/predictions";
import { OUTCOMES, type Outcome, outcomeOf, type Score } from "./playedMatch";

const MOST_GOALS = 15;
const CLEAR_FAVOURITE = 0.55;
const CLEAR_GOAL_TREND = 0.6;

interface Scoreline {
  score: Score;
  chance: number;
}

/** The chances of 0, 1, 2 … goals. */
function poisson(mean: number): number[] {
  let term = 1;
  const terms = [1, ...Array.from({ length: MOST_GOALS }, (_, index) => (term *= mean / (index + 1)))];
  const total = terms.reduce((sum, each) => sum + each);
  return terms.map((each) => each / total);
}

function chanceOf(scorelines: Scoreline[]): number {
  return Math.min(
    1,
    scorelines.reduce((sum, { chance }) => sum + chance, 0),
  );
}

/** The boldest call that the figures bear: a winner, else the number of goals, else who will not lose. */
function tipFor({ home, away }: Chances, manyGoals: number): Forecast["tip"] {
  if (home >= CLEAR_FAVOURITE) return { kind: "home", chance: home };
  if (away >= CLEAR_FAVOURITE) return { kind: "away", chance: away };
  if (manyGoals >= CLEAR_GOAL_TREND) return { kind: "manyGoals", chance: manyGoals };
  if (1 - manyGoals >= CLEAR_GOAL_TREND) return { kind: "fewGoals", chance: 1 - manyGoals };
  return home >= away ? { kind: "homeOrDraw", chance: 1 - away } : { kind: "awayOrDraw", chance: 1 - home };
}

export function forecastFrom(homeGoals: number, awayGoals: number): Forecast {
  const awayChances = poisson(awayGoals);
  const scorelines = poisson(homeGoals).flatMap((homeChance, home) =>
    awayChances.map((awayChance, away): Scoreline => ({ score: [home, away], chance: homeChance * awayChance })),
  );
  const endingIn = (outcome: Outcome): Scoreline[] => scorelines.filter(({ score }) => outcomeOf(score) === outcome);
  const chances = {
    home: chanceOf(endingIn("home")),
    draw: chanceOf(endingIn("draw")),
    away: chanceOf(endingIn("away")),
  };
  const likeliest = OUTCOMES.reduce((best, outcome) => (chances[outcome] > chances[best] ? outcome : best));
  const { score } = endingIn(likeliest).reduce((best, each) => (each.chance > best.chance ? each : best));
  const manyGoals = chanceOf(scorelines.filter(({ score: [home, away] }) => home + away >= 3));
  return { chances, score, tip: tipFor(chances, manyGoals) };
}
