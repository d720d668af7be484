import { COMMUNITY_LIMITS, type CommunityDrill, type DrillPage, type DrillQuery } from "@coach/domain/api";
import { and, desc, eq, exists, notExists, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import type { Db } from "../db/database";
import { drillLikes, drillReports, drills, hiddenAuthors } from "../db/schema";
import { wantedTerms } from "../lib/drillTerms";
import { ApiError } from "../lib/errors";

/** How far a filtered page is looked for in page order, before the index of terms takes over. */
const NEARBY_DRILLS = 600;

type Found = Omit<typeof drills.$inferSelect, "terms"> & { liked: boolean };

const cursorSchema = z.tuple([z.coerce.number().pipe(z.int32()), z.iso.datetime().regex(/^2/), z.uuid()]);

export function drillNotFound(): ApiError {
  return new ApiError("not_found", "Drill not found");
}

function shownTo(userId: string, { id, content, author, likes, liked, authorId, key }: Found): CommunityDrill {
  return { id, ...content, author, likes, liked, key: authorId === userId ? key : undefined };
}

/** Reads the drills that `from` yields. It must be named like the table, so that the table's columns refer to it. */
function read(db: Db, userId: string, from: SQL, where: SQL | undefined, order: SQL[] = []): Promise<Found[]> {
  const like = and(eq(drillLikes.drillId, drills.id), eq(drillLikes.userId, userId));
  const { id, authorId, publishedAt, likes, key, author, content } = drills;
  const liked = exists(db.select().from(drillLikes).where(like)).mapWith(Boolean);
  const wanted = sql`select ${id} from ${from} where ${where ?? sql`true`}`;
  const page = sql`${wanted} order by ${sql.join([...order, desc(id)], sql`, `)} limit ${sql.raw(`${COMMUNITY_LIMITS.pageDrills + 1}`)}`;
  return db
    .select({ id, authorId, publishedAt, likes, key, author, content, liked })
    .from(drills)
    .where(sql`${id} = any(array(${page}))`)
    .orderBy(...order, desc(id));
}

/** Leaves out what this reader has reported, and the authors that they have hidden. */
function welcomeTo(db: Db, userId: string): SQL | undefined {
  const hidden = and(eq(hiddenAuthors.userId, userId), eq(hiddenAuthors.authorId, drills.authorId));
  const reported = and(eq(drillReports.userId, userId), eq(drillReports.drillId, drills.id));
  return and(
    notExists(db.select().from(hiddenAuthors).where(hidden)),
    notExists(db.select().from(drillReports).where(reported)),
  );
}

function beyond(cursor: string, byLikes: boolean): SQL {
  const { data } = cursorSchema.safeParse(cursor.split("_"));
  if (!data) throw new ApiError("invalid", "after: Not the next of a page", "after");
  const [likes, publishedAt, id] = data;
  return byLikes
    ? sql`(${drills.likes}, ${drills.publishedAt}, ${drills.id}) < (${likes}, ${publishedAt}, ${id})`
    : sql`(${drills.publishedAt}, ${drills.id}) < (${publishedAt}, ${id})`;
}

/**
 * Common terms fill a page from the next few hundred drills, and rare ones are quick in the index of terms. Each way
 * is slow for the other kind, and a prepared plan cannot tell them apart, so both are spelled out and tried in turn.
 */
async function findPage(db: Db, userId: string, query: DrillQuery): Promise<Found[]> {
  const byLikes = query.view === "popular";
  const order = byLikes ? [desc(drills.likes), desc(drills.publishedAt)] : [desc(drills.publishedAt)];
  const terms = wantedTerms(query);
  const matches = terms ? sql`${drills.terms} @@ ${terms}::text::tsquery` : undefined;
  const after = query.after ? beyond(query.after, byLikes) : undefined;
  const welcome = welcomeTo(db, userId);
  // "offset 0" keeps the planner from merging a subquery into the query around it.
  const only = (which: SQL): SQL => sql`(select * from ${drills} where ${which} offset 0) as drills`;

  if (query.view === "own") return read(db, userId, only(eq(drills.authorId, userId)), and(after, matches), order);
  if (!matches) return read(db, userId, sql`${drills}`, and(after, welcome), order);

  const nearby = sql`(select * from ${drills} where ${after ?? sql`true`}
    order by ${sql.join([...order, desc(drills.id)], sql`, `)} limit ${sql.raw(`${NEARBY_DRILLS}`)}) as drills`;
  const found = await read(db, userId, nearby, and(matches, welcome), order);
  if (found.length > COMMUNITY_LIMITS.pageDrills) return found;
  return read(db, userId, only(matches), and(after, welcome), order);
}

export async function listDrills(db: Db, userId: string, query: DrillQuery): Promise<DrillPage> {
  const found = await findPage(db, userId, query);
  const page = found.slice(0, COMMUNITY_LIMITS.pageDrills);
  const last = found.length > page.length ? page.at(-1) : undefined;
  return {
    drills: page.map((drill) => shownTo(userId, drill)),
    next: last && [last.likes, last.publishedAt.toISOString(), last.id].join("_"),
  };
}

export async function findDrill(db: Db, userId: string, drillId: string): Promise<CommunityDrill> {
  const [drill] = await read(db, userId, sql`${drills}`, and(eq(drills.id, drillId), welcomeTo(db, userId)));
  if (!drill) throw drillNotFound();
  return shownTo(userId, drill);
}
