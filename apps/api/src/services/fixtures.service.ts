import type { PlayedMatch } from "@coach/domain/predictions";
import { and, eq, isNotNull, type SQL } from "drizzle-orm";
import type { Db } from "../db/database";
import { fixtures, settings } from "../db/schema";
import { OperatorError } from "../lib/errors";
import { randomToken } from "../lib/secrets";
import type { Competition } from "./fixtureFile";

const ROWS_AT_ONCE = 500;
const EDITION = "fixturesEdition";

/** "Deutsche Bundesliga 2025/26" and "Deutsche Bundesliga 2024-25" are one league. */
export function leagueOf(competition: string): string {
  return competition.replace(/\s*\b(19|20)\d\d([/–-]\d{2,4})?\b/, "").trim();
}

/** Each takes the place of what was loaded under its name, since a later file moves and drops matches. */
export async function replaceCompetitions(db: Db, competitions: Competition[]): Promise<void> {
  await db.transaction(async (tx) => {
    for (const { name, matches } of competitions) {
      await removeCompetition(tx, name);
      const rows = matches.map((match) => ({ ...match, competition: name, league: leagueOf(name) }));
      while (rows.length > 0) await tx.insert(fixtures).values(rows.splice(0, ROWS_AT_ONCE));
    }
  });
}

export async function removeCompetition(db: Db, name: string): Promise<void> {
  const value = randomToken(12);
  await db.transaction(async (tx) => {
    await tx
      .insert(settings)
      .values({ name: EDITION, value })
      .onConflictDoUpdate({ target: settings.name, set: { value } });
    await tx.delete(fixtures).where(eq(fixtures.competition, name));
  });
}

/** Changes with the fixtures. It stands in the database, since the operator's commands run in a process of their own. */
export async function fixturesEdition(db: Db): Promise<string | undefined> {
  const [edition] = await db.select().from(settings).where(eq(settings.name, EDITION));
  return edition?.value;
}

export async function requireCompetition(db: Db, name: string): Promise<void> {
  const rows = await db.selectDistinct({ name: fixtures.competition }).from(fixtures).orderBy(fixtures.competition);
  if (rows.some((row) => row.name === name)) return;
  const loaded = rows.map((row) => `\n  ${row.name}`).join("") || " none";
  throw new OperatorError(`There is no competition "${name}". Loaded:${loaded}`);
}

export async function selectResults(db: Db, ...conditions: SQL[]): Promise<PlayedMatch[]> {
  const { day, home, away, homeGoals, awayGoals } = fixtures;
  // A match that two files hold counts once.
  const rows = await db
    .selectDistinct({ day, home, away, homeGoals, awayGoals })
    .from(fixtures)
    .where(and(isNotNull(homeGoals), ...conditions));
  return rows.map(({ homeGoals, awayGoals, ...match }) => ({ ...match, score: [homeGoals ?? 0, awayGoals ?? 0] }));
}
