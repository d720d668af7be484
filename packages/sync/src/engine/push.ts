import {
  compareVersions,
  LIMITS,
  type PushRequest,
  type PushResult,
  pushResponseSchema,
  type SyncRecord,
} from "@coach/domain/api";
import type { SqlDriver } from "../store/driver";
import { type Row, selectRows } from "../store/rows";
import { openBatch, type RowBatch } from "../versions/batch";
import { asAccepted, learnClockOffset, mendStamp } from "../versions/clock";
import { toSyncRecord } from "../versions/wire";
import { commitReply, type SessionContext } from "./context";
import { type Link, saveLink } from "./links";
import { ServerError } from "./transport";

/** At three bytes a character this stays under the 1 MB that proxies often allow, and so under the server's limit. */
const PUSH_CHARACTERS = 300_000;

/** Offers wait for the pull from the start, which shows most of them to be needless. */
export async function readUnsent(sql: SqlDriver, link: Link): Promise<Row[]> {
  if (link.role === "viewer") return [];
  const source = `records INDEXED BY records_unsent
    WHERE team_id = ? AND unsent IS NOT NULL AND unsent IN ('edit', ?) AND rejected IS NULL LIMIT ?`;
  return selectRows(sql, source, [link.teamId, link.caughtUp ? "offer" : "edit", LIMITS.pushRecords]);
}

function fillPush(rows: Row[]): { records: SyncRecord[]; oversized: SyncRecord[] } {
  const records: SyncRecord[] = [];
  const oversized: SyncRecord[] = [];
  let characters = 0;
  for (const record of rows.map(toSyncRecord)) {
    const { length } = JSON.stringify(record);
    if (length > LIMITS.recordBytes) oversized.push(record);
    else if (characters + length <= PUSH_CHARACTERS) {
      characters += length;
      records.push(record);
    }
  }
  return { records, oversized };
}

function applyResult(batch: RowBatch, sent: SyncRecord, result: PushResult, mend: (row: Row) => Row | undefined): void {
  if (result.status === "stale" && batch.merge(result.winner)) return;
  const row = batch.get(sent);
  // The result is about the version that was sent. An edit made since stays in the queue.
  if (!row?.unsent || compareVersions(row, sent) !== 0) return;
  if (result.status === "stale") batch.annotate({ ...row, rejected: "invalid" });
  else if (result.status !== "rejected") batch.annotate(asAccepted(row));
  else {
    const mended = result.code === "clock" && row.unsent === "edit" && mend(row);
    if (mended) batch.put(mended);
    else batch.annotate({ ...row, rejected: result.code });
  }
}

/** Sends as many of the rows as one request holds. Its reply never moves the pull cursor. */
export async function pushRows(context: SessionContext, link: Link, rows: Row[], failures: number): Promise<void> {
  const { database } = context;
  const { teamId } = link;
  const { records, oversized } = fillPush(rows);
  const body: PushRequest = { teamId, records, since: link.cursor, mark: link.mark };
  const reply = await context.call({ method: "POST", path: "/sync/push", body }, pushResponseSchema, { failures });
  if (reply.results.length !== records.length) throw new ServerError("bad_reply");
  await learnClockOffset(database, reply.serverTime);
  if (reply.missingMedia?.length) await context.onMissingMedia(teamId, reply.missingMedia);

  const mend = (row: Row): Row | undefined => mendStamp(row, database.clockOffset, reply.serverTime);
  await commitReply(context, link, async (transaction, current) => {
    const judged = [...records, ...oversized];
    const batch = await openBatch(transaction, { teamId, device: database.device }, judged);
    judged.forEach((record, index) => {
      applyResult(batch, record, reply.results[index] ?? { status: "rejected", code: "too_large" }, mend);
    });
    await batch.save();
    await saveLink(transaction.sql, { ...current, mark: reply.mark });
  });
}
