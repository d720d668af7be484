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

  const keyIn = ({ type, id }: Key): string => keyOf({ teamId, type, id });
  const held = (key: string): Row | undefined => touched.get(key) ?? rows.get(key);
  function put(key: string, row: Row): void {
    touched.set(key, row);
    versions.push(row);
  }
  function replace(key: string, local: Row | undefined, record: SyncRecord): void {
    const { row, loser } = replaceRow(teamId, local, record, device);
    put(key, row);
    if (loser) losers.push(loser);
  }

  return {
    get: (key) => held(keyIn(key)),
    annotate: (row) => void touched.set(keyIn(row), row),
    put: (row) => put(keyIn(row), row),
    replace: (record) => replace(keyIn(record), held(keyIn(record)), record),
    merge(record) {
      const key = keyIn(record);
      const local = held(key);
      if (local && compareVersions(record, local) <= 0) return false;
      replace(key, local, record);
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
}
