import { LIMITS, type SyncRecord } from "@coach/domain/api";
import type { SqlDriver } from "../store/driver";
import { type Row, selectRows } from "../store/rows";
import { toSyncRecord } from "../versions/wire";
import type { Link } from "./links";

/** At three bytes a character this stays under the 1 MB that proxies often allow, and so under the server's limit. */
const PUSH_CHARACTERS = 300_000;

/** As much of the queue as one request holds. */
export interface Parcel {
  rows: Row[];
  records: SyncRecord[];
  /** Too large for any server, and so not among `rows`. */
  oversized: Row[];
  /** The last row taken, if the queue may go on after it. */
  last?: Row;
}

/** Offers wait for the pull from the start, which shows most of them to be needless. */
function readUnsent(sql: SqlDriver, link: Link, after?: Row): Promise<Row[]> {
  const source = `records INDEXED BY records_unsent
    WHERE team_id = ? AND unsent IS NOT NULL AND unsent IN ('edit', ?) AND rejected IS NULL
    AND (unsent, type, id) > (?, ?, ?) ORDER BY unsent, rejected, type, id LIMIT ?`;
  const from = [after?.unsent ?? "", after?.type ?? "", after?.id ?? ""];
  return selectRows(sql, source, [link.teamId, link.caughtUp ? "offer" : "edit", ...from, LIMITS.pushRecords]);
}

export async function readParcel(sql: SqlDriver, link: Link, after?: Row): Promise<Parcel | undefined> {
  const unsent = link.role === "viewer" ? [] : await readUnsent(sql, link, after);
  if (unsent.length === 0) return undefined;
  const parcel: Parcel = { rows: [], records: [], oversized: [] };
  let characters = 0;
  for (const row of unsent) {
    const record = toSyncRecord(row);
    const { length } = JSON.stringify(record);
    if (length > LIMITS.recordBytes) parcel.oversized.push(row);
    else if (characters + length > PUSH_CHARACTERS) return parcel;
    else {
      characters += length;
      parcel.rows.push(row);
      parcel.records.push(record);
    }
    parcel.last = row;
  }
  return unsent.length < LIMITS.pushRecords ? { ...parcel, last: undefined } : parcel;
}
