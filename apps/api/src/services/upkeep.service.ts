import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { ApiError } from "../lib/errors";
import { eraseUnusedPictures } from "./mediaUse.service";
import { forgetExpiredHits } from "./rateLimits.service";
import { endIdleSessions } from "./sessions.service";

const FIRST_UPKEEP_MS = 60_000;
const UPKEEP_EVERY_MS = 10 * 60_000;

export async function assertDatabaseAnswers({ db }: Context): Promise<void> {
  try {
    await db.execute(sql`select 1`);
  } catch {
    throw new ApiError("unavailable", "The database does not answer");
  }
}

/** Safe to run on several servers at once. */
export async function runUpkeep({ db, tidy }: Context): Promise<void> {
  await eraseUnusedPictures(db);
  await endIdleSessions(db);
  await forgetExpiredHits(db);
  await tidy?.();
}

/** Gives the function that stops it. */
export function scheduleUpkeep(context: Context): () => Promise<void> {
  let running = Promise.resolve();
  let timer = setTimeout(run, FIRST_UPKEEP_MS);

  function run(): void {
    running = running.then(() => runUpkeep(context)).catch((error) => context.log.error({ error }, "upkeep failed"));
    timer = setTimeout(run, UPKEEP_EVERY_MS);
  }

  return () => {
    clearTimeout(timer);
    return running;
  };
}
