import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import type { Page } from "@playwright/test";

const NODE_WITH_TYPESCRIPT = ["--import", "tsx"];

export interface RealServer {
  url: string;
  /** Saves a file of the operator's in the news folder. */
  addArticle(name: string, markdown: string): void;
  stop(): Promise<void>;
}

/** The server as an operator runs it: on disk, with its rate limits, and with any fixtures loaded by command. */
export async function startRealServer(fixturesFile?: string): Promise<RealServer> {
  const dataDir = mkdtempSync(join(tmpdir(), "coach-e2e-"));
  const options = {
    cwd: new URL("../..", import.meta.url),
    env: { PATH: process.env.PATH, DATA_DIR: dataDir, PORT: "0", LOG_LEVEL: "silent" },
  };
  if (fixturesFile) {
    const load = ["apps/api/src/scripts/operator.ts", "load-fixtures", fixturesFile];
    await promisify(execFile)(process.execPath, [...NODE_WITH_TYPESCRIPT, ...load], options);
  }
  mkdirSync(join(dataDir, "news"));

  const child = spawn(process.execPath, [...NODE_WITH_TYPESCRIPT, "apps/api/src/server.ts"], options);
  const exited = once(child, "exit");
  const url = /http:\S+/.exec(String(await Promise.race([once(child.stdout, "data"), exited])))?.[0];
  if (!url) throw new Error(`The server did not start: ${child.stderr.read()}`);
  return {
    url,
    addArticle: (name, markdown) => writeFileSync(join(dataDir, "news", name), markdown),
    async stop() {
      child.kill("SIGKILL");
      await exited;
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

/** Stores a server's address as the app's settings do. It holds from the next page load. */
export async function chooseServer(page: Page, url: string): Promise<void> {
  await page.evaluate((address) => localStorage.setItem("server", address), url);
}
