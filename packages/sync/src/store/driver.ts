export type SqlValue = string | number | null;

/** One SQLite connection. The store never overlaps its calls. */
export interface SqlDriver {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<unknown>;
  run(sql: string, params: SqlValue[]): Promise<unknown>;
  all(sql: string, params: SqlValue[]): Promise<unknown[]>;
}

export async function selectAll<Row>(sql: SqlDriver, query: string, params: SqlValue[] = []): Promise<Row[]> {
  return (await sql.all(query, params)) as Row[];
}

/**
 * Gives the JSON value that `expression` spells for each row. SQLite joins them into one text, since handing rows
 * across to JavaScript one by one takes several times as long.
 */
export async function selectJson<Value>(
  sql: SqlDriver,
  expression: string,
  source: string,
  params: SqlValue[],
): Promise<Value[]> {
  const query = `SELECT group_concat(item) AS items FROM (SELECT ${expression} AS item FROM ${source})`;
  const [row] = await selectAll<{ items: string | null }>(sql, query, params);
  return JSON.parse(`[${row?.items ?? ""}]`);
}

export async function inTransaction<Result>(sql: SqlDriver, work: () => Promise<Result>): Promise<Result> {
  await sql.exec("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await sql.exec("COMMIT");
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and the first error is the one that explains it.
    await sql.exec("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
