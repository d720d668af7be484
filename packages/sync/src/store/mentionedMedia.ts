import { mentionedMediaIds } from "@coach/domain/api";
import { selectAll } from "./driver";
import type { LocalStore } from "./localStore";

const RECORDS_WITH_MEDIA = "records INDEXED BY records_with_media WHERE instr(data, '/media/')";

async function idsIn({ database }: LocalStore, query: string): Promise<Set<string>> {
  const rows = await database.read((sql) => selectAll<{ json: string }>(sql, query));
  return new Set(rows.flatMap(({ json }) => mentionedMediaIds(json)));
}

/** The ids of the pictures that live records of shared teams show. */
export function sharedMediaIds(store: LocalStore): Promise<Set<string>> {
  return idsIn(
    store,
    `SELECT data AS json FROM ${RECORDS_WITH_MEDIA} AND team_id IN (SELECT team_id FROM links) AND deleted_at IS NULL`,
  );
}

/** The ids of the pictures that anything on this device may yet show. `undoable` counts deleted records too. */
export function neededMediaIds(store: LocalStore, { undoable }: { undoable: boolean }): Promise<Set<string>> {
  return idsIn(
    store,
    `SELECT data AS json FROM ${RECORDS_WITH_MEDIA} ${undoable ? "" : "AND deleted_at IS NULL"}
     UNION ALL SELECT edit FROM replaced_edits WHERE instr(edit, '/media/')
     UNION ALL SELECT team FROM shelf`,
  );
}
