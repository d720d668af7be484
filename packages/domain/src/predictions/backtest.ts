import type { Chances } from "../api/predictions";
import { fitModel } from "./model";
import { countOutcomes, OUTCOMES, outcomeOf, type PlayedMatch } from "./playedMatch";

/** Mean Brier scores over home, draw and away: 0 is perfect, and a third each scores 0.667. */
interface Backtest {
  matches: number;
  model: number;
  /** The shares of home wins, draws and away wins in all results before each match. */
  frequencies: number;
  /** The shares in the scored matches themselves, which no constant forecast can beat. */
  hindsight: number;
}

function brier(chances: Chances, { score }: PlayedMatch): number {
  return OUTCOMES.reduce((sum, outcome) => sum + (chances[outcome] - Number(outcome === outcomeOf(score))) ** 2, 0);
}

function frequenciesIn(results: PlayedMatch[]): Chances {
  const { home, draw, away } = countOutcomes(results.map(({ score }) => outcomeOf(score)));
  return { home: home / results.length, draw: draw / results.length, away: away / results.length };
}

/** Predicts each match of `season` from the league's results of earlier days. Nothing if none can be predicted. */
export function backtest(league: PlayedMatch[], season: PlayedMatch[]): Backtest | undefined {
  const scored = season.flatMap((match) => {
    const earlier = league.filter(({ day }) => day < match.day);
    const forecast = fitModel(earlier, match.day)?.(match.home, match.away);
    return forecast ? [{ match, model: forecast.chances, frequencies: frequenciesIn(earlier) }] : [];
  });
  if (scored.length === 0) return undefined;
  const hindsight = frequenciesIn(scored.map(({ match }) => match));
  const meanOf = (chancesOf: (each: (typeof scored)[number]) => Chances): number =>
    scored.reduce((sum, each) => sum + brier(chancesOf(each), each.match), 0) / scored.length;
  return {
    matches: scored.length,
    model: meanOf(({ model }) => model),
    frequencies: meanOf(({ frequencies }) => frequencies),
    hindsight: meanOf(() => hindsight),
  };
}
