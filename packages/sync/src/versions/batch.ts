import { compareVersions, type SyncRecord } from "@coach/domain/api";
import type { Transaction } from "../store/database";
import { keyOf, type Row, readRows, saveRows, toStoredRecord } from "../store/rows";
import { type Loser, replaceRow } from "./replace";

type Key = Pick<SyncRecord, "type" | "id">;

/** Some rows of one team, read in one statement, changed in memory and saved in one statement. */
export interface RowBatch {
  get(key: Key): Row | undefined;
  /** Changes only what this device knows about the version. */
  annotate(row: Row): void;
  /** Puts another version in its place, which screens hear of. */
  put(row: Row): void;
  /** Takes the version, and keeps what this device loses by it. */
  replace(record: SyncRecord): void;
  /** Replaces only a version that is earlier, and says whether it did. */
  merge(record: SyncRecord): boolean;
  save(): Promise<void>;
}

export async function openBatch(
  { sql, announce }: Transaction,
  { teamId, device }: { teamId: string; device: string },
  keys: Key[],
): Promise<RowBatch> {
  const rows = await readRows(
    sql,
    keys.map(({ type, id }) => ({ teamId, type, id })),
  );
  const touched = new Map<string, Row>();
  const versions: Row[] = [];
  const losers: Loser[] = [];

  const batch: RowBatch = {
    get({ type, id }) {
      const key = keyOf({ teamId, type, id });
      return touched.get(key) ?? rows.get(key);
    },
    annotate: (row) => void touched.set(keyOf(row), row),
    put(row) {
      batch.annotate(row);
      versions.push(row);
    },
    replace(record) {
      const { row, loser } = replaceRow(teamId, batch.get(record), record, device);
      batch.put(row);
      if (loser) losers.push(loser);
    },
    merge(record) {
      const local = batch.get(record);
      if (local && compareVersions(record, local) <= 0) return false;
      batch.replace(record);
      return true;
    },
    async save() {
      await saveRows(sql, [...touched.values()]);
      if (losers.length > 0) {
        await sql.run("INSERT INTO replaced_edits (team_id, edit) SELECT ?, value FROM json_each(?)", [
          teamId,
          JSON.stringify(losers.map((loser) => JSON.stringify(loser))),
        ]);
      }
      if (versions.length > 0) announce({ records: versions.map(toStoredRecord) });
    },
  };
  return batch;
}
