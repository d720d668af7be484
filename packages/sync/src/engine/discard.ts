import { compareVersions, LIMITS, recordsResponseSchema, type SyncRecord } from "@coach/domain/api";
import type { Transaction } from "../store/database";
import { keyOf, type Row, toStoredRecord } from "../store/rows";
import { openBatch } from "../versions/batch";
import { commitReply, type SessionContext } from "./context";
import { readLink } from "./links";
import { type RejectedEdit, readRejectedRows } from "./status";

export type RejectedKey = Pick<RejectedEdit, "type" | "id">;

/** What the device wrote before the refused edit is not given up, and may be offered back. */
function withoutUnsentClaims(row: Row): Row {
  const accepted = row.ancestors?.[0] ?? "";
  const own = Object.entries(row.own).filter(([, entry]) => entry.slice(0, accepted.length) <= accepted);
  return { ...row, own: accepted ? Object.fromEntries(own) : {} };
}

async function takeServerVersions(
  transaction: Transaction,
  author: { teamId: string; device: string },
  asked: Row[],
  records: SyncRecord[],
): Promise<void> {
  const batch = await openBatch(transaction, author, asked);
  for (const version of asked) {
    const row = batch.get(version);
    // An edit made since is not what the coach chose to discard.
    if (!row?.unsent || compareVersions(row, version) !== 0) continue;
    const { teamId, type, id } = row;
    const record = records.find((other) => other.type === type && other.id === id);
    if (record) {
      batch.annotate(withoutUnsentClaims(row));
      batch.replace(record);
    } else if (type !== "team") {
      await transaction.sql.run("DELETE FROM records WHERE team_id = ? AND type = ? AND id = ?", [teamId, type, id]);
      transaction.announce({ records: [toStoredRecord({ ...row, deletedAt: row.updatedAt })] });
    }
  }
  await batch.save();
}

/** Gives up edits that the server refused. The device keeps one version of a record, so it asks for the last good one. */
export async function discardRejected(context: SessionContext, teamId: string, keys: RejectedKey[]): Promise<void> {
  const { database } = context;
  const left = new Set(keys.map((key) => keyOf({ ...key, teamId })));
  while (left.size > 0) {
    const link = await database.read((sql) => readLink(sql, teamId));
    const rejected = link ? await database.read((sql) => readRejectedRows(sql, link)) : [];
    const asked = rejected.filter((row) => left.has(keyOf(row))).slice(0, LIMITS.pushRecords);
    if (!link || asked.length === 0) return;
    const body = { teamId, keys: asked.map(({ type, id }) => ({ type, id })), since: link.cursor, mark: link.mark };
    const { records } = await context.call({ method: "POST", path: "/sync/records", body }, recordsResponseSchema);
    await commitReply(context, link, async (transaction, { cursor }) => {
      // A pull in between may have passed over a version newer than these, since the refused edit outranked it.
      if (cursor !== link.cursor) return;
      await takeServerVersions(transaction, { teamId, device: database.device }, asked, records);
      for (const row of asked) left.delete(keyOf(row));
    });
  }
}
