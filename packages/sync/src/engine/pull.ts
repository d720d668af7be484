import { changesResponseSchema, compareVersions, mentionedMediaIds } from "@coach/domain/api";
import { z } from "zod";
import { markAccepted, type Row } from "../store/rows";
import { openBatch } from "../versions/batch";
import { learnClockOffset } from "../versions/clock";
import { isSyncRecord } from "../versions/wire";
import { commitReply, type SessionContext } from "./context";
import { type Link, saveLink } from "./links";
import type { CallOptions } from "./transport";

const PAGE_RECORDS = 5000;
const pageSchema = changesResponseSchema.extend({ records: z.custom<unknown[]>(Array.isArray) });

interface PulledPage {
  records: number;
  more: boolean;
}

/** Pulls one page, and commits it with its cursor. With `wait`, the server holds the request until there is news. */
export async function pullPage(
  context: SessionContext,
  link: Link,
  { wait, ...options }: CallOptions & { wait?: number },
): Promise<PulledPage> {
  const { database } = context;
  const { teamId } = link;
  const query = { teamId, since: link.cursor, mark: link.mark, wait, limit: PAGE_RECORDS };
  const page = await context.call({ method: "GET", path: "/sync/changes", query }, pageSchema, options);
  await learnClockOffset(database, page.serverTime);
  const records = page.records.filter(isSyncRecord);
  if (page.cursor === link.cursor && link.caughtUp) return { records: 0, more: page.more };

  await commitReply(context, link, async (transaction, current) => {
    const batch = await openBatch(transaction, { teamId, device: database.device }, records);
    const accepted: Row[] = [];
    for (const record of records) {
      if (batch.merge(record)) continue;
      const local = batch.get(record);
      if (!local?.unsent || compareVersions(record, local) !== 0) continue;
      // Only the reply to a push tells whether the server has the pictures too.
      if (mentionedMediaIds(JSON.stringify(record.data)).length === 0) accepted.push(local);
    }
    await batch.save();
    await markAccepted(transaction.sql, accepted);
    await saveLink(transaction.sql, { ...current, cursor: page.cursor, caughtUp: current.caughtUp || !page.more });
  });
  return { records: records.length, more: page.more };
}
