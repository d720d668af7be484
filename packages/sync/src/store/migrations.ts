import { inTransaction, type SqlDriver, selectAll } from "./driver";

/** Entry N takes a database of format N to format N + 1. Once released, an entry never changes. */
const MIGRATIONS = [
  `CREATE TABLE records (
     team_id TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL,
     updated_at TEXT NOT NULL, device TEXT NOT NULL, seen TEXT NOT NULL, deleted_at TEXT, data TEXT NOT NULL,
     unsent TEXT, rejected TEXT, ancestors TEXT, own TEXT NOT NULL,
     PRIMARY KEY (team_id, type, id)
   ) WITHOUT ROWID;
   CREATE INDEX records_unsent ON records (team_id, unsent, rejected) WHERE unsent IS NOT NULL;
   CREATE TABLE replaced_edits (serial INTEGER PRIMARY KEY AUTOINCREMENT, team_id TEXT NOT NULL, edit TEXT NOT NULL);
   CREATE TABLE links (team_id TEXT PRIMARY KEY, link TEXT NOT NULL);
   CREATE TABLE shelf (email TEXT NOT NULL, team TEXT NOT NULL);
   CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
  // Each start looks for these few rows, and no edit is saved while it reads.
  `CREATE INDEX records_undoable ON records (deleted_at) WHERE deleted_at IS NOT NULL AND data <> '{}';
   CREATE INDEX records_with_media ON records (team_id) WHERE instr(data, '/media/');`,
];

/** The data was written by a newer version of the app. It is left untouched. */
export class NewerFormatError extends Error {
  override name = "NewerFormatError";

  constructor(readonly format: number) {
    super(`Format ${format} needs a newer version of the app`);
  }
}

export async function migrate(sql: SqlDriver): Promise<void> {
  const [row] = await selectAll<{ user_version: number }>(sql, "PRAGMA user_version");
  const format = row?.user_version ?? 0;
  if (format > MIGRATIONS.length) throw new NewerFormatError(format);
  if (format === MIGRATIONS.length) return;
  await inTransaction(sql, () =>
    sql.exec(`${MIGRATIONS.slice(format).join("\n")} PRAGMA user_version = ${MIGRATIONS.length};`),
  );
}
