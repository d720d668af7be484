import type { StoredRecord } from "@coach/domain";
import { type SqlDriver, type SqlValue, selectJson } from "./driver";

export type Fields = Record<string, unknown>;
export type RecordKey = Pick<StoredRecord, "teamId" | "type" | "id">;

/** The current version of a record, with what this device knows about it. A deleted one keeps `data` for undo. */
export interface Row extends StoredRecord {
  device: string;
  /** For each device, the last stamp from it that this version built on. */
  seen: Record<string, string>;
  /** `edit` was made here. `offer` was on a server once, and is offered again since that server may have lost it. */
  unsent?: "edit" | "offer";
  /** Why the server refused this version. It then stays unsent, and is not offered again until it is edited. */
  rejected?: string;
  /** While this is an unsent edit: the stamps that led to it, from the last accepted one on. Any may be on the server. */
  ancestors?: string[];
  /** The fields whose present value this device wrote, each with the stamp of that edit. */
  own: Record<string, string>;
}

/** The key in `own` for having created, revived or deleted the record. */
export const EXISTENCE = "";

export function keyOf({ teamId, type, id }: RecordKey): string {
  return `${teamId}\n${type}\n${id}`;
}

/** A newer app may have stored anything. */
export function fieldsOf(row: Pick<Row, "data"> | undefined): Fields {
  return typeof row?.data === "object" && row.data !== null ? (row.data as Fields) : {};
}

export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

export function toStoredRecord({ teamId, type, id, updatedAt, deletedAt, data }: Row): StoredRecord {
  return deletedAt ? { teamId, type, id, updatedAt, deletedAt, data: {} } : { teamId, type, id, updatedAt, data };
}

type Columns = [string, string, string, string, string, string | null, Row["unsent"] | null, string | null];
type Item = [Columns, Row["seen"], Row["own"], Row["ancestors"] | null, unknown];

// The JSON columns are spliced in as they stand, so SQLite never parses what another device wrote.
const ROW_JSON = `'[' || json_array(team_id, records.type, records.id, updated_at, device, deleted_at, unsent, rejected)
  || ',' || seen || ',' || own || ',' || ifnull(ancestors, 'null') || ',' || data || ']'`;

function toRow([columns, seen, own, ancestors, data]: Item): Row {
  const [teamId, type, id, updatedAt, device, deletedAt, unsent, rejected] = columns;
  return {
    teamId,
    type,
    id,
    updatedAt,
    device,
    seen,
    deletedAt: deletedAt ?? undefined,
    data,
    unsent: unsent ?? undefined,
    rejected: rejected ?? undefined,
    ancestors: ancestors ?? undefined,
    own,
  };
}

export async function selectRows(sql: SqlDriver, source: string, params: SqlValue[]): Promise<Row[]> {
  return (await selectJson<Item>(sql, ROW_JSON, source, params)).map(toRow);
}

export async function readRows(sql: SqlDriver, keys: RecordKey[]): Promise<Map<string, Row>> {
  const rows = await selectRows(
    sql,
    `json_each(?) AS wanted CROSS JOIN records
     ON team_id = wanted.value ->> 0 AND records.type = wanted.value ->> 1 AND records.id = wanted.value ->> 2`,
    [JSON.stringify(keys.map(({ teamId, type, id }) => [teamId, type, id]))],
  );
  return new Map(rows.map((row) => [keyOf(row), row]));
}

const COLUMNS = "team_id type id updated_at device seen deleted_at data unsent rejected ancestors own".split(" ");
const SAVE_ROWS = `INSERT OR REPLACE INTO records (${COLUMNS.join(", ")})
  SELECT ${COLUMNS.map((_, index) => `value ->> ${index}`).join(", ")} FROM json_each(?)`;

export async function saveRows(sql: SqlDriver, rows: Row[]): Promise<void> {
  if (rows.length === 0) return;
  const values = rows.map((row) => [
    row.teamId,
    row.type,
    row.id,
    row.updatedAt,
    row.device,
    JSON.stringify(row.seen),
    row.deletedAt,
    JSON.stringify(row.data ?? null),
    row.unsent,
    row.rejected,
    row.ancestors && JSON.stringify(row.ancestors),
    JSON.stringify(row.own),
  ]);
  await sql.run(SAVE_ROWS, [JSON.stringify(values)]);
}
