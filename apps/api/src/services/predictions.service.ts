import { addDays, type Day } from "@coach/domain";
import type { Prediction, Predictions } from "@coach/domain/api";
import { fitModel, headToHead, MODEL_MEMORY_DAYS } from "@coach/domain/predictions";
import { between, eq, gte, inArray, min } from "drizzle-orm";
import type { Db } from "../db/database";
import { fixtures } from "../db/schema";
import { fixturesEdition, selectResults } from "./fixtures.service";

const MAX_FIXTURES = 200;
const DAYS_KEPT = 16;

type Fixture = typeof fixtures.$inferSelect;

async function predictLeague(db: Db, league: string, day: Day, matches: Fixture[]): Promise<Prediction[]> {
  const remembered = between(fixtures.day, addDays(day, -MODEL_MEMORY_DAYS), day);
  const predict = fitModel(await selectResults(db, eq(fixtures.league, league), remembered), day);
  const teams = matches.flatMap(({ home, away }) => [home, away]);
  const meetings = await selectResults(db, inArray(fixtures.home, teams), inArray(fixtures.away, teams));
  return matches.map(({ competition, time, home, away }) => ({
    competition,
    time: time ?? undefined,
    home,
    away,
    forecast: predict?.(home, away),
    headToHead: headToHead(meetings, { day, home, away }),
  }));
}

async function predictDay(db: Db, day: Day): Promise<Prediction[]> {
  const matches = await db
    .select()
    .from(fixtures)
    .where(eq(fixtures.day, day))
    .orderBy(fixtures.competition, fixtures.time, fixtures.home)
    .limit(MAX_FIXTURES);
  const predictions: Prediction[] = [];
  for (const league of new Set(matches.map((match) => match.league))) {
    const ofLeague = matches.filter((match) => match.league === league);
    predictions.push(...(await predictLeague(db, league, day, ofLeague)));
  }
  return predictions;
}

/** By edition and day, with the one last asked for at the end. Promises, so that requests at once share the work. */
const kept = new Map<string, Promise<Prediction[]>>();

async function predictDayOnce(db: Db, day: Day): Promise<Prediction[]> {
  const key = `${await fixturesEdition(db)} ${day}`;
  const predictions = kept.get(key) ?? predictDay(db, day);
  kept.delete(key);
  kept.set(key, predictions);
  for (const old of [...kept.keys()].slice(0, -DAYS_KEPT)) kept.delete(old);
  return predictions.catch((error: unknown) => {
    kept.delete(key);
    throw error;
  });
}

/** The fixtures of `today`, or else of the next day that has any, each predicted from the results before that day. */
export async function predictNextMatchDay(db: Db, today: Day): Promise<Omit<Predictions, "credit">> {
  const [next] = await db
    .select({ day: min(fixtures.day) })
    .from(fixtures)
    .where(gte(fixtures.day, today));
  return next?.day ? { day: next.day, fixtures: await predictDayOnce(db, next.day) } : { fixtures: [] };
}
