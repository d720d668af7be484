import { type Version, VIEWER_TYPES } from "@coach/domain/api";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { type Db, selectRows } from "../db/database";
import { recordKey, textArray } from "../db/recordKeys";
import { requireAccess, type Seat, type Standing } from "./access.service";
import { isRecordType } from "./offers";

export type Stored = Version & { key: string; body: string };

export async function readStored(db: Db, teamId: string, keys: string[]): Promise<Map<string, Stored>> {
  if (keys.length === 0) return new Map();
  const rows = await selectRows<Stored>(
    db,
    sql`select key, updated_at as "updatedAt", device, body
        from unnest(${textArray(keys)}) as wanted,
          lateral (select * from records where team_id = ${teamId} and key = wanted limit 1) as stored`,
  );
  return new Map(rows.map((row) => [row.key, row]));
}

/** Gives the JSON of each wanted record that the team has and the caller's role may see. */
export async function readRecords(
  { db }: Context,
  seat: Seat,
  standing: Standing,
  wanted: { type: string; id: string }[],
): Promise<string[]> {
  const { role } = await requireAccess(db, seat, "viewer", standing);
  const visible = wanted.filter(({ type }) => (role === "viewer" ? VIEWER_TYPES.includes(type) : isRecordType(type)));
  const keys = new Set(visible.map(({ type, id }) => recordKey(type, id)));
  return [...(await readStored(db, seat.teamId, [...keys])).values()].map(({ body }) => body);
}
