// A picture lives while a live record of its team mentions it. Once dropped it is no longer served, but its bytes stay
// for a grace period, so that an undo or a late edit brings it back. An upload waits as long for its record.
import { and, eq, isNull, lt, not, sql } from "drizzle-orm";
import { type Db, selectRows } from "../db/database";
import { textArray } from "../db/recordKeys";
import { media } from "../db/schema";
import type { Seat } from "./access.service";

const GRACE_DAYS = 7;

/** Conditions on a row of `media`. */
export const IS_MENTIONED = sql`exists (
  select from records
  where records.team_id = media.team_id and records.media_ids is not null and media.id = any(records.media_ids)
)`;
export const IS_DROPPED = sql`(media.ever_mentioned and not ${IS_MENTIONED})`;

/** Call it with the team locked. Gives the ids that the team does not have. */
export async function notePicturesInUse(tx: Db, { userId, teamId }: Seat, mentioned: string[]): Promise<string[]> {
  const ids = [...new Set(mentioned)];
  if (ids.length === 0) return [];
  // What the pusher uploaded without naming a team becomes this team's.
  const isOwnAndNew = sql`(team_id is null and user_id = ${userId}
    and not exists (select from media as copy where copy.id = media.id and copy.team_id = ${teamId}))`;
  const rows = await selectRows<{ id: string }>(
    tx,
    sql`update media set team_id = ${teamId}, ever_mentioned = true, unused_since = null
        where id = any(${textArray(ids)}) and (team_id = ${teamId} or ${isOwnAndNew})
        returning id`,
  );
  const present = new Set(rows.map(({ id }) => id));
  return ids.filter((id) => !present.has(id));
}

/** Ends the grace period early, to make room in a quota. */
export async function eraseDroppedPicturesOf(tx: Db, userId: string): Promise<void> {
  await tx.delete(media).where(and(eq(media.userId, userId), IS_DROPPED));
}

export async function eraseUnusedPictures(db: Db): Promise<void> {
  await db
    .update(media)
    .set({ unusedSince: sql`now()` })
    .where(and(isNull(media.unusedSince), not(IS_MENTIONED)));
  const graceIsOver = lt(media.unusedSince, sql`now() - make_interval(days => ${GRACE_DAYS})`);
  await db.delete(media).where(and(graceIsOver, not(IS_MENTIONED)));
}
