import { type SqlDriver, selectAll } from "./driver";

type MetaKey = "device" | "clockOffset" | "accountEmail" | "removals";

export async function readMeta(sql: SqlDriver, key: MetaKey): Promise<string | undefined> {
  const [row] = await selectAll<{ value: string }>(sql, "SELECT value FROM meta WHERE key = ?", [key]);
  return row?.value;
}

export async function saveMeta(sql: SqlDriver, key: MetaKey, value: string): Promise<void> {
  await sql.run("INSERT OR REPLACE INTO meta (key, value) VALUES (?, ?)", [key, value]);
}
