import type { Edit } from "@coach/domain";
import type { Database, Transaction } from "./database";
import { selectAll } from "./driver";
import { editRow } from "./editRow";
import { keyOf, type Row, readRows, saveRows, toStoredRecord } from "./rows";

/** The coach follows this team as a viewer, so an edit could never reach the others. */
export class ReadOnlyTeamError extends Error {
  override name = "ReadOnlyTeamError";
}

// Ids can come from typed text, and SQLite hands back neither NUL nor half an emoji as it was given.
function withStorableId(edit: Edit): Edit {
  const id = edit.id.replace(/[\0\ud800-\udfff]/gu, "\ufffd");
  return id === edit.id ? edit : { ...edit, id };
}

/** Gives the edits that undo these. */
export async function writeEdits(database: Database, { sql, announce }: Transaction, given: Edit[]): Promise<Edit[]> {
  const edits = given.map(withStorableId);
  const now = new Date(database.deviceTime() + database.clockOffset).toISOString();
  const stored = await readRows(sql, edits);
  const written = new Map<string, Row>();
  const undo: Edit[] = [];
  for (const edit of edits) {
    const key = keyOf(edit);
    const edited = editRow(edit, written.get(key) ?? stored.get(key), { device: database.device, now });
    if (!edited) continue;
    written.set(key, edited.row);
    undo.push(edited.undo);
  }
  if (written.size === 0) return [];

  const rows = [...written.values()];
  const viewed = await selectAll<{ team_id: string }>(
    sql,
    "SELECT team_id FROM links WHERE link ->> 'role' = 'viewer'",
  );
  if (viewed.some(({ team_id }) => rows.some((row) => row.teamId === team_id))) throw new ReadOnlyTeamError();
  await saveRows(sql, rows);
  announce({ records: rows.map(toStoredRecord) });
  return undo.reverse();
}
