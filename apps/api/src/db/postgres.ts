import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";
import { messageOf, OperatorError } from "../lib/errors";
import type { Database } from "./database";
import { PeerLine } from "./PeerLine";

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const config: pg.PoolConfig = { connectionString, keepAlive: true, connectionTimeoutMillis: 15_000 };
  const pool = new pg.Pool(config);
  // Without these two, a connection that breaks would end the process. Its queries fail by themselves.
  pool.on("error", (error) => log.warn({ error }, "database connection lost"));
  pool.on("connect", (client) => client.on("error", () => {}));
  try {
    await pool.query("select 1");
  } catch (error) {
    await pool.end();
    throw new OperatorError(`The database at DATABASE_URL cannot be reached: ${messageOf(error)}`);
  }
  const peers = new PeerLine(config, log);
  return {
    db: drizzle({ client: pool, casing: "snake_case" }),
    peers,
    async close() {
      await peers.close();
      await pool.end();
    },
  };
}
