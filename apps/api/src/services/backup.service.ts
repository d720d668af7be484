// A backup is gzipped JSON lines: a heading, then `["table", row]` for each row. Either database reads the other's.
import { createWriteStream, existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import { sql } from "drizzle-orm";
import { getTableConfig } from "drizzle-orm/pg-core";
import { z } from "zod";
import { type Db, selectRows } from "../db/database";
import { CURRENT_FORMAT } from "../db/migrations";
import { tablesInOrder } from "../db/tables";
import { messageOf, OperatorError } from "../lib/errors";
import { flushToDisk } from "../lib/flushToDisk";

const KIND = "soccer-coaching-planner";

export const backupHeadingSchema = z.object({ backupOf: z.literal(KIND), format: z.int().min(1), takenAt: z.string() });
export type BackupHeading = z.infer<typeof backupHeadingSchema>;

async function* backupLines(tx: Db): AsyncGenerator<string> {
  const heading: BackupHeading = { backupOf: KIND, format: CURRENT_FORMAT, takenAt: new Date().toISOString() };
  yield `${JSON.stringify(heading)}\n`;
  for (const table of tablesInOrder()) {
    const { name, columns } = getTableConfig(table);
    const rowsAtOnce = columns.some((column) => column.getSQLType() === "bytea") ? 4 : 500;
    await tx.execute(sql`declare backup no scroll cursor for select to_json(each)::text as json from ${table} as each`);
    for (;;) {
      const rows = await selectRows<{ json: string }>(tx, sql.raw(`fetch ${rowsAtOnce} from backup`));
      if (rows.length === 0) break;
      yield rows.map(({ json }) => `["${name}",${json}]\n`).join("");
    }
    await tx.execute(sql`close backup`);
  }
}

/** Writes one consistent moment of the database. The file appears only once it is whole. */
export async function writeBackup(db: Db, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  const draft = `${file}.${process.pid}.partial`;
  try {
    await db.transaction((tx) => pipeline(backupLines(tx), createGzip(), createWriteStream(draft, { mode: 0o600 })), {
      isolationLevel: "repeatable read",
    });
    await flushToDisk(draft);
    await rename(draft, file);
    await flushToDisk(dirname(file));
  } catch (error) {
    await rm(draft, { force: true }).catch(() => {});
    throw new OperatorError(`No backup was written: ${messageOf(error)}`);
  }
}
