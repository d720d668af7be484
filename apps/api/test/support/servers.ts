import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { readEnv } from "../../src/config/env";
import { openContext } from "../../src/context";
import { listen } from "../../src/listen";

const { TEST_DATABASE_URL } = process.env;
const cleanUps = [];

afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

export const describeOnPostgres = TEST_DATABASE_URL ? describe : describe.skip;
export const describeOnEmbedded = TEST_DATABASE_URL ? describe.skip : describe;

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), "coach-api-"));
  cleanUps.push(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty database: on PostgreSQL if `TEST_DATABASE_URL` is set, and else the embedded one. */
export async function emptyDatabase() {
  if (!TEST_DATABASE_URL) return { DATA_DIR: tempFolder() };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  cleanUps.push(() => administer(`drop database ${name} with (force)`));
  return { DATABASE_URL: Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href };
}

/** A server in this process. On the embedded database it is in memory. */
export async function startServer(settings?, beforeApi?) {
  const database = settings?.DATABASE_URL ? {} : await emptyDatabase();
  const env = readEnv({ PORT: "0", LOG_LEVEL: "error", RATE_LIMITS: "off", ...database, ...settings });
  const context = await openContext(env, { throwaway: true });
  const server = await listen(context, beforeApi);
  let stopped: Promise<void> | undefined;
  const stop = () => (stopped ??= server.stop());
  cleanUps.push(stop);
  return { url: server.url, context, stop, untilPolled: (teamId) => until(() => context.signals.waiting.has(teamId)) };
}

export async function until(condition) {
  while (!(await condition())) await sleep(5);
}

/** Runs an entry point as its own process, as the root's npm scripts do. */
export function run(entry, settings, args = []) {
  const file = fileURLToPath(new URL(`../../src/${entry}.ts`, import.meta.url));
  const child = spawn(process.execPath, ["--import", "tsx", file, ...args], {
    env: { PATH: process.env.PATH, PORT: "0", ...settings },
  });
  const output = { stdout: "", stderr: "" };
  for (const stream of ["stdout", "stderr"]) child[stream].on("data", (chunk) => (output[stream] += chunk));
  const ended = once(child, "close").then(([status]) => ({ status, ...output }));
  const kill = (signal) => {
    child.kill(signal);
    return ended;
  };
  cleanUps.push(() => kill("SIGKILL"));
  return { child, output, ended, kill };
}

export async function spawnServer(settings, entry = "server") {
  const server = run(entry, settings);
  await Promise.race([once(server.child.stdout, "data"), server.ended]);
  const url = /http:\S+/.exec(server.output.stdout)?.[0];
  if (!url) throw new Error(`The server did not start: ${server.output.stderr}`);
  return { ...server, url };
}
