import { type LocalStore, openLocalStore } from "@coach/sync";
import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite";
import { newId } from "./ids";
import { onceFilesAreFree } from "./page";

let opened: LocalStore | undefined;

export async function openRecords(): Promise<LocalStore> {
  const database = await onceFilesAreFree(openDatabaseAsync("coaching-planner.db"));
  opened = await openLocalStore({
    newId,
    driver: {
      exec: (sql) => database.execAsync(sql),
      run: async (sql, params) => void (await database.runAsync(sql, params as SQLiteBindValue[])),
      all: (sql, params) => database.getAllAsync(sql, params as SQLiteBindValue[]),
    },
  });
  return opened;
}

export function localStore(): LocalStore {
  if (!opened) throw new Error("The database is not open yet");
  return opened;
}
