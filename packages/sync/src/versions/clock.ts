import { LIMITS } from "@coach/domain/api";
import type { Database, Transaction } from "../store/database";
import { saveMeta } from "../store/meta";
import type { Row } from "../store/rows";
import { earlierStamp, laterStamp, stampAfter } from "../store/stamps";

/** Smaller differences are the time that the reply took. */
const OFFSET_TOLERANCE_MS = 500;

export async function learnClockOffset(database: Database, serverTime: string): Promise<void> {
  const offset = Date.parse(serverTime) - database.deviceTime();
  if (!(Math.abs(offset - database.clockOffset) > OFFSET_TOLERANCE_MS)) return;
  await database.transact(({ sql }: Transaction) => saveMeta(sql, "clockOffset", String(offset)));
  database.clockOffset = offset;
}

/**
 * A version that the server refused as too far ahead, stamped anew, or nothing if no earlier stamp is allowed.
 * `own` keeps its stamps from the future until the server has this version, so that nothing seems to have seen it.
 */
export function mendStamp(row: Row, { device, clockOffset }: Database, serverTime: string): Row | undefined {
  const corrected = earlierStamp(new Date(Date.parse(row.updatedAt) + clockOffset).toISOString(), serverTime);
  // An ancestor whose reply was lost, or whose request is still on its way, must not end up outranking this version.
  const latestAcceptable = new Date(Date.parse(serverTime) + LIMITS.clockAheadMs).toISOString();
  const ancestors = row.ancestors?.filter((stamp) => stamp <= latestAcceptable) ?? [];
  const floor = ancestors[ancestors.length - 1];
  const updatedAt = laterStamp(corrected, stampAfter(floor));
  if (updatedAt >= row.updatedAt) return undefined;
  // On a copied phone, the original's stamps may be from the future too, and would cover all that it writes until then.
  const { [device]: ownSeen, ...others } = row.seen;
  const seen = Object.fromEntries(Object.entries(others).filter(([, stamp]) => stamp <= latestAcceptable));
  if (ownSeen && floor) seen[device] = earlierStamp(ownSeen, floor);
  return { ...row, updatedAt, device, deletedAt: row.deletedAt && updatedAt, seen, ancestors };
}
