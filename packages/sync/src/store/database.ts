import type { StoredRecord } from "@coach/domain";
import { inTransaction, type SqlDriver } from "./driver";
import { readMeta, saveMeta } from "./meta";
import { migrate } from "./migrations";

export interface StoreChange {
  /** The new versions. One with `deletedAt` is a delete. */
  records: StoredRecord[];
  forgottenTeamId?: string;
}

export interface Transaction {
  sql: SqlDriver;
  /** Listeners hear of the change once the transaction has committed. */
  announce(change: StoreChange): void;
}

export interface DatabaseOptions {
  driver: SqlDriver;
  newId: () => string;
  now?: () => number;
}

/** The connection behind its one queue, shared by the local store, the sync engine and backups. */
export interface Database {
  /** Changes only when the database turns up on another phone: see `renewDevice`. */
  device: string;
  /** Server time minus this device's time, in milliseconds, as last learnt. */
  clockOffset: number;
  newId(): string;
  deviceTime(): number;
  read<Result>(work: (sql: SqlDriver) => Promise<Result>): Promise<Result>;
  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: (change: StoreChange) => void): () => void;
}

export async function openDatabase({ driver: sql, newId, now = Date.now }: DatabaseOptions): Promise<Database> {
  await migrate(sql);
  let device = await readMeta(sql, "device");
  if (!device) {
    device = newId();
    await saveMeta(sql, "device", device);
  }

  const listeners = new Set<(change: StoreChange) => void>();
  let queue: Promise<unknown> = Promise.resolve();

  // Reads wait their turn too: on one connection they would see a transaction that may yet roll back.
  function enqueue<Result>(work: (sql: SqlDriver) => Promise<Result>): Promise<Result> {
    const result = queue.then(() => work(sql));
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    device,
    clockOffset: Number((await readMeta(sql, "clockOffset")) ?? 0),
    newId,
    deviceTime: now,
    read: enqueue,
    transact: (work) =>
      enqueue(async () => {
        const changes: StoreChange[] = [];
        const result = await inTransaction(sql, () => work({ sql, announce: (change) => changes.push(change) }));
        for (const change of changes) for (const listener of [...listeners]) listener(change);
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
