// @ts-expect-error sql.js ships no types.
import initSqlJs from "sql.js";
import type { SqlDriver, SqlValue } from "../../src";

/** Real SQLite in memory, for tests and benchmarks. */
export async function createMemoryDriver(): Promise<SqlDriver & { close(): void }> {
  const database = new (await initSqlJs()).Database();
  return {
    exec: async (sql) => database.exec(sql),
    run: async (sql, params) => database.exec(sql, params),
    async all(sql, params) {
      const [result]: { columns: string[]; values: SqlValue[][] }[] = database.exec(sql, params);
      if (!result) return [];
      return result.values.map((row) => Object.fromEntries(result.columns.map((name, index) => [name, row[index]])));
    },
    close: () => database.close(),
  };
}
