import type { SyncRecord } from "@coach/domain/api";
import { EXISTENCE, type Fields, fieldsOf, type Row, sameValue } from "../store/rows";

/** This device's version of a record, replaced by one that had not seen it. */
export interface Loser {
  type: string;
  id: string;
  /** It was a delete. */
  deleted: boolean;
  /** The fields that it had changed and the winner lacks. */
  fields: string[];
  data: Fields;
  /** The device of the version that won. Older apps did not note it. */
  by?: string;
}

interface Replacement {
  row: Row;
  loser?: Loser;
}

function keepsValue(field: string, local: Row, winner: SyncRecord): boolean {
  if (field === EXISTENCE) return Boolean(local.deletedAt) === Boolean(winner.deletedAt);
  return !winner.deletedAt && sameValue(fieldsOf(local)[field], fieldsOf(winner)[field]);
}

/**
 * The row that a winning version becomes, and what this device loses by it.
 *
 * `own` is carried along for as long as a field keeps its value. So an edit that a colleague built upon is still
 * offered back when a third version, which saw neither, replaces the colleague's.
 */
export function replaceRow(teamId: string, local: Row | undefined, winner: SyncRecord, device: string): Replacement {
  const { type, id, updatedAt, deletedAt } = winner;
  const row: Row = {
    teamId,
    type,
    id,
    updatedAt,
    device: winner.device,
    seen: winner.seen ?? {},
    deletedAt: deletedAt ?? undefined,
    data: deletedAt ? fieldsOf(local) : winner.data,
    own: {},
  };
  if (!local) return { row };

  const lost: string[] = [];
  for (const [field, entry] of Object.entries(local.own)) {
    if (local.deletedAt && field !== EXISTENCE) continue;
    const [stamp = "", author = device] = entry.split(" ");
    if (keepsValue(field, local, winner)) row.own[field] = entry;
    else if (stamp > (row.seen[author] ?? "")) lost.push(field);
  }
  if (lost.length === 0) return { row };
  const fields = lost.filter((field) => field !== EXISTENCE);
  return {
    row,
    loser: { type, id, deleted: Boolean(local.deletedAt), fields, data: fieldsOf(local), by: winner.device },
  };
}
