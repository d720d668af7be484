import { z } from "zod";
import { clockTimeSchema, daySchema } from "../records/fields";

export const predictionsQuerySchema = z.object({
  /** The caller's today. */
  day: daySchema.refine((day) => day >= "1900", "must be after 1900").optional(),
});

const share = z.number().min(0).max(1);
const count = z.int().min(0);
/** The home team's goals first. */
const scoreSchema = z.tuple([count, count]);

const chancesSchema = z.object({ home: share, draw: share, away: share });
export type Chances = z.infer<typeof chancesSchema>;

const forecastSchema = z.object({
  chances: chancesSchema,
  /** The likeliest score of the likeliest outcome. */
  score: scoreSchema,
  tip: z.object({
    kind: z.enum(["home", "away", "manyGoals", "fewGoals", "homeOrDraw", "awayOrDraw"]),
    chance: share,
  }),
});
export type Forecast = z.infer<typeof forecastSchema>;

const meeting = { day: daySchema, home: z.string(), away: z.string(), score: scoreSchema };

const headToHeadSchema = z.object({
  since: daySchema,
  /** Wins of this fixture's home and away team, wherever they were played. */
  record: z.object({ home: count, draw: count, away: count }),
  fact: z.discriminatedUnion("kind", [
    z.object({ kind: z.literal(["winningRun", "unbeatenRun"]), team: z.string(), count }),
    z.object({ kind: z.literal(["mostGoals", "lastMeeting"]), ...meeting }),
  ]),
});
export type HeadToHead = z.infer<typeof headToHeadSchema>;

const predictionSchema = z.object({
  competition: z.string(),
  /** On the clock of the ground. */
  time: clockTimeSchema.optional(),
  home: z.string(),
  away: z.string(),
  /** Missing while the league has too few results. */
  forecast: forecastSchema.optional(),
  /** Missing where the results hold no meeting of the two. */
  headToHead: headToHeadSchema.optional(),
});
export type Prediction = z.infer<typeof predictionSchema>;

export const predictionsSchema = z.object({
  /** The first day with fixtures, from the day asked for. Missing where there is none. */
  day: daySchema.optional(),
  fixtures: z.array(predictionSchema),
  credit: z.string(),
});
export type Predictions = z.infer<typeof predictionsSchema>;
