import type { Edit, RecordType } from "@coach/domain";
import type { Database } from "../store/database";
import { type SqlDriver, type SqlValue, selectAll } from "../store/driver";
import { type Fields, fieldsOf, keyOf, readRows, sameValue } from "../store/rows";
import { writeEdits } from "../store/writeEdits";
import type { Loser } from "./replace";

export interface ReplacedEdit extends Loser {
  serial: number;
  teamId: string;
  /** The record as it is now, or nothing if it is deleted. */
  current?: Fields;
}

async function selectReplaced(sql: SqlDriver, condition: string, params: SqlValue[]): Promise<ReplacedEdit[]> {
  const found = await selectAll<{ serial: number; team_id: string; edit: string }>(
    sql,
    `SELECT serial, team_id, edit FROM replaced_edits WHERE ${condition} ORDER BY serial DESC`,
    params,
  );
  if (found.length === 0) return [];
  const edits = found.map(({ serial, team_id, edit }) => ({ ...(JSON.parse(edit) as Loser), serial, teamId: team_id }));
  const rows = await readRows(sql, edits);
  return edits.map((edit) => {
    const row = rows.get(keyOf(edit));
    return { ...edit, current: row && !row.deletedAt ? fieldsOf(row) : undefined };
  });
}

function differsFromCurrent({ deleted, fields, data, current }: ReplacedEdit): boolean {
  if (deleted) return current !== undefined;
  return !current || fields.some((field) => !sameValue(data[field], current[field]));
}

/** Newest first, and only those that restoring would change anything by. */
export async function listReplacedEdits(sql: SqlDriver): Promise<ReplacedEdit[]> {
  return (await selectReplaced(sql, "true", [])).filter(differsFromCurrent);
}

function restoringEdits({ teamId, type, id, deleted, fields, data, current }: ReplacedEdit): Edit[] {
  const target = { teamId, type: type as RecordType, id };
  if (deleted) return [{ ...target, remove: true }];
  const reapply = { ...target, set: Object.fromEntries(fields.map((field) => [field, data[field]])) };
  if (current) return [reapply];
  // A delete left nothing of anyone else's work, so the whole record comes back. The changed fields follow in an
  // edit of their own, which marks them as this device's again.
  const cleared = Object.fromEntries(fields.map((field) => [field, undefined]));
  return [{ ...target, set: { ...data, ...cleared } }, reapply];
}

const AMONG_SERIALS = "serial IN (SELECT value FROM json_each(?))";

/** Restoring is a new edit by hand. */
export function restoreEdits(database: Database, serials: number[]): Promise<void> {
  return database.transact(async (transaction) => {
    const params = [JSON.stringify(serials)];
    const replaced = await selectReplaced(transaction.sql, AMONG_SERIALS, params);
    await writeEdits(database, transaction, replaced.reverse().flatMap(restoringEdits));
    await transaction.sql.run(`DELETE FROM replaced_edits WHERE ${AMONG_SERIALS}`, params);
  });
}

export async function dismissEdits(database: Database, serials: number[]): Promise<void> {
  await database.transact(({ sql }) =>
    sql.run(`DELETE FROM replaced_edits WHERE ${AMONG_SERIALS}`, [JSON.stringify(serials)]),
  );
}
