import type { Edit, StoredRecord } from "@coach/domain";
import { type Database, type DatabaseOptions, openDatabase, type StoreChange } from "./database";
import { dropTeam } from "./dropTeam";
import { type LoadFilter, loadRecords } from "./loadRecords";
import { writeEdits } from "./writeEdits";

export interface LocalStore {
  /** Live records only, unless the filter asks for the deleted ones. */
  load(filter?: LoadFilter): Promise<StoredRecord[]>;
  /** Writes the edits as one transaction, and gives the edits that undo them. */
  write(edits: Edit[]): Promise<Edit[]>;
  /** Drops a team from this device. It writes no deletes, so other devices keep theirs. */
  forgetTeam(teamId: string): Promise<void>;
  /** The listener hears of every commit, local or pulled, before the call that made it resolves. */
  subscribe(listener: (change: StoreChange) => void): () => void;
  /** For the sync engine and backups. */
  readonly database: Database;
}

export async function openLocalStore(options: DatabaseOptions): Promise<LocalStore> {
  const database = await openDatabase(options);
  return {
    load: (filter = {}) => database.read((sql) => loadRecords(sql, filter)),
    write: (edits) => database.transact((transaction) => writeEdits(database, transaction, edits)),
    forgetTeam: (teamId) => database.transact((transaction) => dropTeam(transaction, teamId)),
    subscribe: database.subscribe,
    database,
  };
}
