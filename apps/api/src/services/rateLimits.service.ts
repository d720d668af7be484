import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { ClientRateLimitInfo } from "express-rate-limit";
import type { Db } from "../db/database";
import { rateLimits } from "../db/schema";

export async function countHit(db: Db, key: string, windowMs: number): Promise<ClientRateLimitInfo> {
  // A window starts with the first hit that stays counted.
  const startsAnew = sql`${rateLimits.resetAt} <= now() or ${rateLimits.hits} = 0`;
  const [row] = await db
    .insert(rateLimits)
    .values({ key, hits: 1, resetAt: sql`now() + make_interval(secs => ${windowMs / 1000})` })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        hits: sql`case when ${startsAnew} then 1 else ${rateLimits.hits} + 1 end`,
        resetAt: sql`case when ${startsAnew} then excluded.reset_at else ${rateLimits.resetAt} end`,
      },
    })
    .returning();
  return { totalHits: row?.hits ?? 1, resetTime: row?.resetAt };
}

export async function takeBackHit(db: Db, key: string): Promise<void> {
  await db
    .update(rateLimits)
    .set({ hits: sql`${rateLimits.hits} - 1` })
    .where(and(eq(rateLimits.key, key), gt(rateLimits.hits, 0)));
}

export async function forgetHits(db: Db, key: string): Promise<void> {
  await db.delete(rateLimits).where(eq(rateLimits.key, key));
}

export async function forgetExpiredHits(db: Db): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.resetAt, sql`now()`));
}
