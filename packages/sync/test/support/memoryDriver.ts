// @ts-expect-error sql.js ships no types.
import initSqlJs from "sql.js";
import type { SqlDriver, SqlValue } from "../../src";

/** Real SQLite in memory, for tests and benchmarks. */
export async function createMemoryDriver(
  image?: Uint8Array,
): Promise<SqlDriver & { image(): Uint8Array; close(): void }> {
  const database = new (await initSqlJs()).Database(image);
  // sql.js keeps an emulated file. These make it do what SQLite's own `:memory:` does: no journal file, locks or rereading.
  database.run("PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -64000");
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

  function exportImage(): Uint8Array {
    // Exporting frees every prepared statement.
    statements.clear();
    return database.export();
  }

  return { exec: async (sql) => database.run(sql), run: all, all, image: exportImage, close: () => database.close() };
}
