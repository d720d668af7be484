import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { MIGRATIONS_DIR } from "../config/paths";
import { OperatorError } from "../lib/errors";
import { type Db, selectRows } from "./database";
import { tablesInOrder } from "./tables";

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
const MIGRATION_LOCK = 7_411_001;

/** A database's format is the number of migrations that it has had. */
export const CURRENT_FORMAT = migrations.length;

async function readFormat(db: Db): Promise<number> {
  const [table] = await selectRows<{ found: boolean }>(db, sql`select to_regclass('formats') is not null as found`);
  if (!table?.found) return 0;
  const [row] = await selectRows<{ format: number | null }>(db, sql`select max(format) as format from formats`);
  return row?.format ?? 0;
}

/**
 * Applies Drizzle's migration files in one transaction. Drizzle's own runner neither makes servers that start
 * together take turns, nor notices a newer database, nor stops at the format of an old backup.
 */
export async function migrate(db: Db, target = CURRENT_FORMAT): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    const format = await readFormat(tx);
    if (format > CURRENT_FORMAT) {
      throw new OperatorError(
        `The database has format ${format}, from a newer version of this server, which knows formats up to ` +
          `${CURRENT_FORMAT}. It was left untouched. Install the newer version.`,
      );
    }
    if (format >= target) return;
    for (const statement of migrations.slice(format, target).flatMap((migration) => migration.sql)) {
      await tx.execute(sql.raw(statement));
    }
    await tx.execute(sql`create table if not exists formats (format integer primary key)`);
    await tx.execute(sql`insert into formats values (${target})`);
  });
}

/** Leaves a database without a format. Whatever else shares the database stays. */
export async function dropAllTables(tx: Db): Promise<void> {
  await tx.execute(sql`drop table if exists formats, ${sql.join(tablesInOrder(), sql`, `)} cascade`);
}
