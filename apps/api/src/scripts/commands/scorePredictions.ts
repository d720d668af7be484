import { backtest } from "@coach/domain/predictions";
import { eq } from "drizzle-orm";
import { fixtures } from "../../db/schema";
import { OperatorError } from "../../lib/errors";
import { leagueOf, requireCompetition, selectResults } from "../../services/fixtures.service";
import type { Command } from "./command";

export const scorePredictions: Command = {
  name: "score-predictions",
  parameters: ["COMPETITION"],
  summary: "Predicts a season's results from earlier ones, and prints the Brier score",
  async run({ db }, [name = ""]) {
    await requireCompetition(db, name);
    const league = await selectResults(db, eq(fixtures.league, leagueOf(name)));
    const scores = backtest(league, await selectResults(db, eq(fixtures.competition, name)));
    if (!scores) throw new OperatorError(`${name} has no result with enough earlier ones to predict it from.`);
    return [
      `Brier score of ${scores.matches} matches of ${name} (lower is better)`,
      `${scores.model.toFixed(4)}  the model, from results of earlier days`,
      `${scores.frequencies.toFixed(4)}  home/draw/away frequencies of earlier days`,
      `${scores.hindsight.toFixed(4)}  the frequencies of these very matches, in hindsight`,
    ].join("\n");
  },
};
