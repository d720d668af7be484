import type { Database } from "./database";
import { inTransaction, type SqlDriver } from "./driver";
import { saveMeta } from "./meta";

/** Notes in `own` that the stamps which name no device are this one's. */
export async function signOwnStamps(sql: SqlDriver, device: string, teamId?: string): Promise<void> {
  await sql.run(
    `UPDATE records SET own = (
       SELECT json_group_object(key, iif(instr(value, ' '), value, value || ' ' || ?1)) FROM json_each(own)
     ) WHERE own <> '{}' AND team_id = ifnull(?2, team_id)`,
    [device, teamId ?? null],
  );
}

/**
 * For a database that may be a copy of one in use elsewhere. Were both to write under one id, a colleague who had seen
 * the edits of one would seem to have seen those of the other, and these could be replaced in silence.
 */
export function renewDevice(database: Database, device: string): Promise<void> {
  return database.read(async (sql) => {
    const former = database.device;
    await inTransaction(sql, async () => {
      await signOwnStamps(sql, former);
      await sql.run("UPDATE shelf SET team = json_insert(team, '$.device', ?)", [former]);
      await saveMeta(sql, "device", device);
    });
    database.device = device;
  });
}
