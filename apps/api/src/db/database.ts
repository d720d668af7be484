import type { SQL } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** The database or a transaction in it. The embedded one has one connection, so never mix the two: it would hang. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface NewsListener {
  onNews(teamId: string): void;
  /** The line to the other servers was down, so news may have been missed. */
  onGap(): void;
}

export interface Database {
  db: Db;
  /** The line between servers that share this database. The embedded one has no others. */
  peers?: { tell(teamId: string): void; listen(listener: NewsListener): Promise<void> };
  /** What PostgreSQL does by itself, and the embedded database does not. */
  tidy?(): Promise<void>;
  close(): Promise<void>;
}

/** Runs raw SQL. Cast a `bigint` to `float8`, since the two drivers disagree on its type. */
export async function selectRows<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}
