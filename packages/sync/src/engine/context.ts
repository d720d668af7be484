import type { Database, Transaction } from "../store/database";
import type { Lifetime } from "./lifetime";
import { type Link, readLink } from "./links";
import type { Timers } from "./task";
import type { Call } from "./transport";

/** What all work for one signed-in account shares. */
export interface SessionContext {
  database: Database;
  timers: Timers;
  lifetime: Lifetime;
  call: Call;
  userId: string;
  /** Must have stored the ids when it resolves, since the records that mention them then leave the queue. */
  onMissingMedia(teamId: string, mediaIds: string[]): Promise<void>;
}

/** Commits what a reply brought, unless the coach has since signed out or left, or the team has started over. */
export function commitReply(
  { database, lifetime }: SessionContext,
  asked: Link,
  work: (transaction: Transaction, link: Link) => Promise<void>,
): Promise<void> {
  return database.transact(async (transaction) => {
    const link = await readLink(transaction.sql, asked.teamId);
    if (!lifetime.ended && link?.generation === asked.generation) await work(transaction, link);
  });
}
