import type { ReportReason } from "@coach/domain/api";
import { eq, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { drillLikes, drillReports, drills, hiddenAuthors } from "../db/schema";
import { ApiError } from "../lib/errors";
import { drillNotFound } from "./drillBrowsing.service";

export interface Reaction {
  userId: string;
  drillId: string;
}

/** Runs `react` on someone else's drill, which cannot be unpublished meanwhile. */
function reactTo<Result>(
  db: Db,
  { userId, drillId }: Reaction,
  react: (tx: Db, drill: { authorId: string; likes: number }) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [drill] = await tx
      .select({ authorId: drills.authorId, likes: drills.likes })
      .from(drills)
      .where(eq(drills.id, drillId))
      .for("no key update");
    if (!drill) throw drillNotFound();
    if (drill.authorId === userId) throw new ApiError("own_drill", "This is your own drill");
    return react(tx, drill);
  });
}

/** Gives the drill's likes. */
export function likeDrill(db: Db, like: Reaction): Promise<number> {
  return reactTo(db, like, async (tx, { likes }) => {
    const added = await tx.insert(drillLikes).values(like).onConflictDoNothing().returning();
    if (added.length === 0) throw new ApiError("already_liked", "You like this drill already");
    await tx
      .update(drills)
      .set({ likes: sql`${drills.likes} + 1` })
      .where(eq(drills.id, like.drillId));
    return likes + 1;
  });
}

/** One account counts once, however often it reports. */
export async function reportDrill(db: Db, report: Reaction, reason: ReportReason): Promise<void> {
  await reactTo(db, report, (tx) =>
    tx
      .insert(drillReports)
      .values({ ...report, reason })
      .onConflictDoNothing(),
  );
}

/** Takes a drill and not its author, since no reader is told an author's id. */
export async function hideAuthor(db: Db, reaction: Reaction): Promise<void> {
  await reactTo(db, reaction, (tx, { authorId }) =>
    tx.insert(hiddenAuthors).values({ userId: reaction.userId, authorId }).onConflictDoNothing(),
  );
}

export async function showAllAuthors(db: Db, userId: string): Promise<void> {
  await db.delete(hiddenAuthors).where(eq(hiddenAuthors.userId, userId));
}
