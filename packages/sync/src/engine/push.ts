import { compareVersions, LIMITS, type PushRequest, type PushResult, pushResponseSchema } from "@coach/domain/api";
import type { SqlDriver } from "../store/driver";
import { markAccepted, type Row, selectRows } from "../store/rows";
import { openBatch, type RowBatch } from "../versions/batch";
import { learnClockOffset, mendStamp } from "../versions/clock";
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

function fillPush(rows: Row[]): { sent: Row[]; oversized: Row[] } {
  const sent: Row[] = [];
  const oversized: Row[] = [];
  let characters = 0;
  for (const row of rows) {
    const { length } = JSON.stringify(toSyncRecord(row));
    if (length > LIMITS.recordBytes) oversized.push(row);
    else if (characters + length <= PUSH_CHARACTERS) {
      characters += length;
      sent.push(row);
    }
  }
  return { sent, oversized };
}

/** A version that the server did not take. */
type Refusal = Row & { result: Extract<PushResult, { status: "stale" | "rejected" }> };

function applyRefusal(batch: RowBatch, refusal: Refusal, mend: (row: Row) => Row | undefined): void {
  const { result } = refusal;
  if (result.status === "stale" && batch.merge(result.winner)) return;
  const row = batch.get(refusal);
  // The result is about the version that was sent. An edit made since stays in the queue.
  if (!row?.unsent || compareVersions(row, refusal) !== 0) return;
  const code = result.status === "rejected" ? result.code : "invalid";
  const mended = code === "clock" && row.unsent === "edit" && mend(row);
  if (mended) batch.put(mended);
  else batch.annotate({ ...row, rejected: code });
}

/** Sends as many of the rows as one request holds. Its reply never moves the pull cursor. */
export async function pushRows(context: SessionContext, link: Link, rows: Row[], failures: number): Promise<void> {
  const { database } = context;
  const { teamId } = link;
  const { sent, oversized } = fillPush(rows);
  const body: PushRequest = {
    teamId,
    records: sent.map(toSyncRecord),
    since: link.cursor,
    mark: link.mark,
    device: database.device,
  };
  const reply = await context.call({ method: "POST", path: "/sync/push", body }, pushResponseSchema, { failures });
  if (reply.results.length !== sent.length) throw new ServerError("bad_reply");
  await learnClockOffset(database, reply.serverTime);
  if (reply.missingMedia?.length) await context.onMissingMedia(teamId, reply.missingMedia);

  const accepted: Row[] = [];
  const refusals: Refusal[] = [];
  [...sent, ...oversized].forEach((row, index) => {
    const result = reply.results[index] ?? { status: "rejected", code: "too_large" };
    if (result.status === "stale" || result.status === "rejected") refusals.push({ ...row, result });
    else accepted.push(row);
  });
  const mend = (row: Row): Row | undefined => mendStamp(row, database.clockOffset, reply.serverTime);
  await commitReply(context, link, async (transaction, current) => {
    await markAccepted(transaction.sql, accepted);
    const batch = await openBatch(transaction, { teamId, device: database.device }, refusals);
    for (const refusal of refusals) applyRefusal(batch, refusal, mend);
    await batch.save();
    await saveLink(transaction.sql, { ...current, mark: reply.mark });
  });
}
