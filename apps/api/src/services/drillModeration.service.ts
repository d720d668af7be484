import type { DrillContent, ReportReason } from "@coach/domain/api";
import { count, desc, eq, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { drillReports, drills, users } from "../db/schema";

export interface ReportedDrill {
  id: string;
  author: string;
  email: string;
  content: DrillContent;
  /** One for each account that reported it. */
  reasons: ReportReason[];
}

/** The most reported first. */
export function listReported(db: Db): Promise<ReportedDrill[]> {
  const { id, author, content } = drills;
  const reasons = sql<ReportReason[]>`json_agg(${drillReports.reason} order by ${drillReports.reason})`;
  return db
    .select({ id, author, content, email: users.email, reasons })
    .from(drillReports)
    .innerJoin(drills, eq(id, drillReports.drillId))
    .innerJoin(users, eq(users.id, drills.authorId))
    .groupBy(id, users.id)
    .orderBy(desc(count()), id);
}

/** Gives whether there was such a drill. */
export async function removeDrill(db: Db, drillId: string): Promise<boolean> {
  return (await db.delete(drills).where(eq(drills.id, drillId)).returning({ id: drills.id })).length > 0;
}

/** Gives whether there were any. */
export async function dismissReports(db: Db, drillId: string): Promise<boolean> {
  return (await db.delete(drillReports).where(eq(drillReports.drillId, drillId)).returning()).length > 0;
}
