import { eq } from "drizzle-orm";
import type { Logger } from "pino";
import type { Env } from "./config/env";
import type { Database, Db } from "./db/database";
import { migrate } from "./db/migrations";
import { settings } from "./db/schema";
import { createLogger } from "./lib/logger";
import { FULL_PASSWORD_COST, type PasswordCost, THROWAWAY_PASSWORD_COST } from "./lib/passwords";
import { randomToken } from "./lib/secrets";
import { TeamSignals } from "./lib/TeamSignals";
import { TokenSigner } from "./lib/TokenSigner";

/** What services and operator commands work with. */
export interface Context extends Database {
  env: Env;
  log: Logger;
  signals: TeamSignals;
  tokens: TokenSigner;
  passwordCost: PasswordCost;
}

export interface ContextOptions {
  /** For made-up accounts: cheap password hashes and, without `DATABASE_URL`, a database in memory. */
  throwaway?: boolean;
}

/** Each driver is loaded only where it is used. */
async function openDatabase(env: Env, log: Logger, throwaway: boolean): Promise<Database> {
  if (env.DATABASE_URL) return (await import("./db/postgres")).openPostgres(env.DATABASE_URL, log);
  const { openEmbedded, openInMemory } = await import("./db/embedded");
  return throwaway ? openInMemory() : openEmbedded(env.DATA_DIR);
}

/** Kept in the database, so that servers side by side accept each other's tokens. */
async function keptTokenSecret(db: Db): Promise<string> {
  const name = "tokenSecret";
  const value = randomToken(32);
  await db.insert(settings).values({ name, value }).onConflictDoNothing();
  const [kept] = await db.select().from(settings).where(eq(settings.name, name));
  return kept?.value ?? value;
}

export async function openContext(env: Env, { throwaway = false }: ContextOptions = {}): Promise<Context> {
  const log = createLogger(env);
  const database = await openDatabase(env, log, throwaway);
  try {
    await migrate(database.db);
    return {
      ...database,
      env,
      log,
      signals: new TeamSignals((teamId) => database.peers?.tell(teamId)),
      tokens: new TokenSigner(env.TOKEN_SECRET ?? (await keptTokenSecret(database.db)), env.ACCESS_TOKEN_SECONDS),
      passwordCost: throwaway ? THROWAWAY_PASSWORD_COST : FULL_PASSWORD_COST,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
