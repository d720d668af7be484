import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Db } from "../db/database";
import { CURRENT_FORMAT, dropAllTables, migrate } from "../db/migrations";
import { messageOf, OperatorError } from "../lib/errors";
import { type BackupHeading, backupHeadingSchema } from "./backup.service";
import { distrustRestoredAccess } from "./teams.service";

const BATCH_CHARACTERS = 1024 * 1024;
const rowLineSchema = z.tuple([z.string(), z.looseObject({})]);

/** Fails on a file that is cut short or altered, by gzip's checksum. */
async function* linesOf(file: string): AsyncGenerator<string, void> {
  const text = pipeline(createReadStream(file), createGunzip(), () => {}).setEncoding("utf8");
  let line = "";
  for await (const chunk of text as AsyncIterable<string>) {
    const [rest, ...starts] = chunk.split("\n");
    line += rest;
    for (const start of starts) {
      yield line;
      line = start;
    }
  }
  if (line) yield line;
}

function readHeading(line: string | undefined): BackupHeading {
  const { data: heading } = backupHeadingSchema.safeParse(JSON.parse(line ?? "null"));
  if (!heading) throw new Error("it is not a backup of this server");
  if (heading.format > CURRENT_FORMAT) throw new Error("it comes from a newer version of this server");
  return heading;
}

async function insertRows(tx: Db, lines: AsyncIterable<string>): Promise<void> {
  let batch = { table: "", rows: [] as object[], characters: 0 };
  async function flush(): Promise<void> {
    if (batch.rows.length === 0) return;
    const table = sql.identifier(batch.table);
    const json = JSON.stringify(batch.rows);
    await tx.execute(
      sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${json}::text::json)`,
    );
  }
  for await (const line of lines) {
    const [table, row] = rowLineSchema.parse(JSON.parse(line));
    if (table !== batch.table || batch.characters > BATCH_CHARACTERS) {
      await flush();
      batch = { table, rows: [], characters: 0 };
    }
    batch.rows.push(row);
    batch.characters += line.length;
  }
  await flush();
}

/** Replaces the database with a backup's rows, loaded in the backup's own format and then migrated. */
export async function loadBackup(tx: Db, file: string): Promise<BackupHeading> {
  const lines = linesOf(file);
  const heading = readHeading((await lines.next()).value ?? undefined);
  await dropAllTables(tx);
  await migrate(tx, heading.format);
  await insertRows(tx, lines);
  await migrate(tx);
  return heading;
}

export async function restoreBackup(db: Db, file: string): Promise<BackupHeading> {
  try {
    return await db.transaction(async (tx) => {
      const heading = await loadBackup(tx, file);
      await distrustRestoredAccess(tx);
      return heading;
    });
  } catch (error) {
    throw new OperatorError(`${file} cannot be restored: ${messageOf(error)}. Nothing was changed.`);
  }
}
