import type { StoredRecord } from "@coach/domain";
import { type SqlDriver, type SqlValue, selectAll, selectJson } from "./driver";
import { earlierStamp } from "./stamps";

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
  /**
   * The fields whose present value this device wrote, each with the stamp of that edit. After a space follows the id
   * that the device had then, if it has another by now.
   */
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
const ROW_JSON = `'[' || json_array(team_id, type, id, updated_at, device, deleted_at, unsent, rejected)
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

export async function hasRows(sql: SqlDriver, teamId: string): Promise<boolean> {
  return (await selectAll(sql, "SELECT 1 FROM records WHERE team_id = ? LIMIT 1", [teamId])).length > 0;
}

/** The arrays of the JSON list in parameter 1, each as `given`. The offset makes SQLite parse each just once. */
const GIVEN = "(SELECT jsonb(value) AS given FROM json_each(?1) LIMIT -1 OFFSET 0)";

/** The team is parameter 2 of a bulk statement, as it would be a fifth of the text in each row. */
function byTeam<Keyed extends RecordKey>(items: Keyed[], values: (item: Keyed) => unknown[]): [string, string][] {
  const teams = new Map<string, unknown[][]>();
  for (const item of items) {
    if (!teams.has(item.teamId)) teams.set(item.teamId, []);
    teams.get(item.teamId)?.push(values(item));
  }
  return [...teams].map(([teamId, list]) => [JSON.stringify(list), teamId]);
}

const IS_GIVEN = "team_id = ?2 AND type = given ->> 0 AND id = given ->> 1";

export async function readRows(sql: SqlDriver, keys: RecordKey[]): Promise<Map<string, Row>> {
  const rows = new Map<string, Row>();
  for (const params of byTeam(keys, ({ type, id }) => [type, id])) {
    for (const row of await selectRows(sql, `${GIVEN} CROSS JOIN records ON ${IS_GIVEN}`, params)) {
      rows.set(keyOf(row), row);
    }
  }
  return rows;
}

const COLUMNS = "type id updated_at device seen own data unsent ancestors deleted_at rejected".split(" ");
const SAVE_ROWS = `INSERT OR REPLACE INTO records (team_id, ${COLUMNS.join(", ")})
  SELECT ?2, ${COLUMNS.map((_, index) => `given ->> ${index}`).join(", ")} FROM ${GIVEN}`;

function toValues(row: Row): unknown[] {
  const { type, id, updatedAt, device, seen, own, data, unsent, ancestors, deletedAt, rejected } = row;
  const values = [type, id, updatedAt, device, JSON.stringify(seen), JSON.stringify(own), JSON.stringify(data ?? null)];
  // Most rows have none of these, and what an array lacks is NULL.
  return unsent || deletedAt
    ? [...values, unsent, ancestors && JSON.stringify(ancestors), deletedAt, rejected]
    : values;
}

export async function saveRows(sql: SqlDriver, rows: Row[]): Promise<void> {
  for (const params of byTeam(rows, toValues)) await sql.run(SAVE_ROWS, params);
}

/** Takes exactly these versions out of the queue. A row that has been edited since stays in it. */
export async function markAccepted(sql: SqlDriver, versions: Row[]): Promise<void> {
  const update = `UPDATE records SET unsent = NULL, rejected = NULL, ancestors = NULL, own = ifnull(given ->> 4, own)
    FROM ${GIVEN} WHERE ${IS_GIVEN} AND updated_at = given ->> 2 AND device = given ->> 3`;
  const values = (row: Row): unknown[] => [row.type, row.id, row.updatedAt, row.device, mendedOwn(row)];
  for (const params of byTeam(versions, values)) await sql.run(update, params);
}

/** After a mended clock, `own` has kept stamps from the future. Nothing where it has none. */
function mendedOwn({ own, updatedAt }: Row): string | undefined {
  const { length } = updatedAt;
  const entries = Object.entries(own);
  if (entries.every(([, entry]) => entry.slice(0, length) <= updatedAt)) return undefined;
  const mend = (entry: string): string => earlierStamp(entry.slice(0, length), updatedAt) + entry.slice(length);
  return JSON.stringify(Object.fromEntries(entries.map(([field, entry]) => [field, mend(entry)])));
}
