// @ts-expect-error sql.js ships no types.
import initSqlJs from "sql.js";
import type { SqlDriver, SqlValue } from "../../src";

/** Real SQLite in memory, for tests and benchmarks. */
export async function createMemoryDriver(): Promise<SqlDriver & { close(): void }> {
  const database = new (await initSqlJs()).Database();
  const statements = new Map();

  async function all(sql: string, params: SqlValue[]): Promise<unknown[]> {
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    const statement = statements.get(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.reset();
    }
  }

  return { exec: async (sql) => database.run(sql), run: all, all, close: () => database.close() };
}
