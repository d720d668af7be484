import {
  compareVersions,
  type PushRequest,
  type PushResponse,
  type PushResult,
  pushResponseSchema,
} from "@coach/domain/api";
import { markAccepted, type Row } from "../store/rows";
import { openBatch, type RowBatch } from "../versions/batch";
import { learnClockOffset, mendStamp } from "../versions/clock";
import { commitReply, type SessionContext } from "./context";
import { type Link, saveLink } from "./links";
import { type Parcel, readParcel } from "./outbox";
import { inBackground, letRequestLeave } from "./overlap";
import { ServerError } from "./transport";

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

/** A reply never moves the pull cursor. */
async function commitResults(context: SessionContext, link: Link, parcel: Parcel, reply: PushResponse): Promise<void> {
  const { database } = context;
  const { teamId } = link;
  if (reply.results.length !== parcel.rows.length) throw new ServerError("bad_reply");
  await learnClockOffset(database, reply.serverTime);
  if (reply.missingMedia?.length) await context.onMissingMedia(teamId, reply.missingMedia);

  const accepted: Row[] = [];
  const refusals: Refusal[] = [];
  [...parcel.rows, ...parcel.oversized].forEach((row, index) => {
    const result = reply.results[index] ?? { status: "rejected", code: "too_large" };
    if (result.status === "stale" || result.status === "rejected") refusals.push({ ...row, result });
    else accepted.push(row);
  });
  const mend = (row: Row): Row | undefined => mendStamp(row, database, reply.serverTime);
  await commitReply(context, link, async (transaction, current) => {
    await markAccepted(transaction.sql, accepted);
    const batch = await openBatch(transaction, { teamId, device: database.device }, refusals);
    for (const refusal of refusals) applyRefusal(batch, refusal, mend);
    await batch.save();
    await saveLink(transaction.sql, { ...current, mark: reply.mark });
  });
}

/**
 * Sends the queue once through, and gives false if it was empty. While the server works on one parcel, the device
 * commits the reply to the last and reads the next. Requests themselves never overlap: each must carry the receipt of
 * the one before, or a restore between the two would go unnoticed.
 */
export async function pushQueue(
  context: SessionContext,
  link: Link,
  failures: number,
  onProgress: () => void,
): Promise<boolean> {
  const { database, call } = context;
  function send({ records }: Parcel, mark: string | undefined): Promise<PushResponse> {
    const body: PushRequest = { teamId: link.teamId, records, since: link.cursor, mark, device: database.device };
    return inBackground(call({ method: "POST", path: "/sync/push", body }, pushResponseSchema, { failures }));
  }

  let parcel = await database.read((sql) => readParcel(sql, link));
  if (!parcel) return false;
  let sending: Promise<PushResponse> | undefined = send(parcel, link.mark);
  while (parcel && sending) {
    const { last }: Parcel = parcel;
    if (last) await letRequestLeave(context);
    const next: Parcel | undefined = last && (await database.read((sql) => readParcel(sql, link, last)));
    const reply: PushResponse = await sending;
    sending = next && send(next, reply.mark);
    if (next) await letRequestLeave(context);
    await commitResults(context, link, parcel, reply);
    onProgress();
    parcel = next;
  }
  return true;
}
