import { changesResponseSchema, compareVersions, mentionedMediaIds } from "@coach/domain/api";
import { z } from "zod";
import { hasRows, markAccepted, type Row } from "../store/rows";
import { openBatch } from "../versions/batch";
import { learnClockOffset } from "../versions/clock";
import { isSyncRecord } from "../versions/wire";
import { commitReply, type SessionContext } from "./context";
import { type Link, saveLink } from "./links";
import { inBackground, letRequestLeave } from "./overlap";
import type { CallOptions } from "./transport";

const PAGE_RECORDS = 5000;
const pageSchema = changesResponseSchema.extend({ records: z.custom<unknown[]>(Array.isArray) });

type Page = z.infer<typeof pageSchema>;

/** Commits a page with its cursor. */
async function commitPage(context: SessionContext, link: Link, page: Page): Promise<void> {
  const { database } = context;
  const { teamId } = link;
  const records = page.records.filter(isSyncRecord);
  await commitReply(context, link, async (transaction, current) => {
    const isFirst = !current.cursor && !(await hasRows(transaction.sql, teamId));
    const batch = await openBatch(transaction, { teamId, device: database.device }, isFirst ? [] : records);
    const accepted: Row[] = [];
    for (const record of records) {
      if (batch.merge(record)) continue;
      const local = batch.get(record);
      if (!local?.unsent || compareVersions(record, local) !== 0) continue;
      // Only the reply to a push tells whether the server has the pictures too, and a viewer never pushes.
      if (current.role === "viewer" || mentionedMediaIds(JSON.stringify(record.data)).length === 0)
        accepted.push(local);
    }
    await batch.save();
    await markAccepted(transaction.sql, accepted);
    await saveLink(transaction.sql, { ...current, cursor: page.cursor, caughtUp: current.caughtUp || !page.more });
  });
}

/**
 * Pulls until the server has no more, fetching each page while the one before is committed. With `wait`, the server
 * holds the first request until there is news.
 */
export async function pullPages(
  context: SessionContext,
  link: Link,
  { wait, ...options }: CallOptions & { wait?: number },
  onPage: (records: number) => void,
): Promise<void> {
  function fetchPage(since: string | undefined, wait?: number): Promise<Page> {
    const query = { teamId: link.teamId, since, mark: link.mark, wait, limit: PAGE_RECORDS };
    return inBackground(context.call({ method: "GET", path: "/sync/changes", query }, pageSchema, options));
  }

  for (let fetching: Promise<Page> | undefined = fetchPage(link.cursor, wait); fetching; ) {
    const page: Page = await fetching;
    await learnClockOffset(context.database, page.serverTime);
    fetching = page.more ? fetchPage(page.cursor) : undefined;
    if (fetching) await letRequestLeave(context);
    if (page.cursor !== link.cursor || !link.caughtUp) await commitPage(context, link, page);
    onPage(page.records.length);
  }
}
