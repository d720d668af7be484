import { mentionedMediaIds } from "@coach/domain/api";
import { selectAll } from "./driver";
import type { LocalStore } from "./localStore";

const MENTIONS = "LIKE '%/media/%'";

async function idsIn({ database }: LocalStore, query: string): Promise<Set<string>> {
  const rows = await database.read((sql) => selectAll<{ json: string }>(sql, query));
  return new Set(rows.flatMap(({ json }) => mentionedMediaIds(json)));
}

/** The ids of the pictures that live records of shared teams show. */
export function sharedMediaIds(store: LocalStore): Promise<Set<string>> {
  return idsIn(
    store,
    `SELECT data AS json FROM records
     WHERE team_id IN (SELECT team_id FROM links) AND deleted_at IS NULL AND data ${MENTIONS}`,
  );
}

/** The ids of the pictures that anything on this device may yet show. `undoable` counts deleted records too. */
export function neededMediaIds(store: LocalStore, { undoable }: { undoable: boolean }): Promise<Set<string>> {
  return idsIn(
    store,
    `SELECT data AS json FROM records WHERE data ${MENTIONS} ${undoable ? "" : "AND deleted_at IS NULL"}
     UNION ALL SELECT edit FROM replaced_edits WHERE edit ${MENTIONS}
     UNION ALL SELECT team FROM shelf`,
  );
}
