import { randomUUID } from "node:crypto";
import { COMMUNITY_LIMITS, type CommunityDrill, type PublishRequest, type Shelf } from "@coach/domain/api";
import { and, eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { drills, hiddenAuthors, users } from "../db/schema";
import { termsOf } from "../lib/drillTerms";
import { ApiError } from "../lib/errors";
import { findDrill } from "./drillBrowsing.service";

export function publishDrill(
  db: Db,
  authorId: string,
  { key = randomUUID(), author, ...content }: PublishRequest,
): Promise<{ created: boolean; drill: CommunityDrill }> {
  const fields = { author, content, terms: termsOf(content) };
  const own = eq(drills.authorId, authorId);
  return db.transaction(async (tx) => {
    // One author's requests take turns, so that racing ones neither double a drill nor pass the limit.
    const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, authorId)).for("no key update");
    if (!user) throw new ApiError("unauthorized", "Sign in first");
    const [known] = await tx
      .update(drills)
      .set(fields)
      .where(and(own, eq(drills.key, key)))
      .returning({ id: drills.id });
    const id = known?.id ?? randomUUID();
    if (!known) {
      if ((await tx.$count(drills, own)) >= COMMUNITY_LIMITS.drillsOfAnAuthor) {
        throw new ApiError("quota_exceeded", `An account can publish ${COMMUNITY_LIMITS.drillsOfAnAuthor} drills`);
      }
      await tx.insert(drills).values({ id, authorId, key, ...fields });
    }
    return { created: !known, drill: await findDrill(tx, authorId, id) };
  });
}

/** May be repeated. Copies that others have downloaded stay theirs. */
export async function unpublishDrill(db: Db, authorId: string, key: string): Promise<void> {
  await db.delete(drills).where(and(eq(drills.authorId, authorId), eq(drills.key, key)));
}

export async function readShelf(db: Db, userId: string): Promise<Shelf> {
  return {
    published: await db
      .select({ key: drills.key, likes: drills.likes })
      .from(drills)
      .where(eq(drills.authorId, userId)),
    hiddenAuthors: await db.$count(hiddenAuthors, eq(hiddenAuthors.userId, userId)),
  };
}
