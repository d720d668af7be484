import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "./test";

/** Tests against the server as an operator starts it, each on an empty database on disk. */
export const realServerTest = test.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  baseURL: async ({}, use) => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), "coach-e2e-"));
    const server = spawn(process.execPath, ["--import", "tsx", "apps/api/src/server.ts"], {
      cwd: new URL("../..", import.meta.url),
      env: { PATH: process.env.PATH, DATA_DIR, PORT: "0", LOG_LEVEL: "error" },
      stdio: ["ignore", "pipe", "inherit"],
    });
    const ended = once(server, "exit");
    const [output] = await Promise.race([once(server.stdout, "data"), ended]);
    const url = /http:\S+/.exec(String(output))?.[0];
    if (!url) throw new Error("The server stopped before it listened");
    await use(url);
    server.kill("SIGKILL");
    await ended;
    await rm(DATA_DIR, { recursive: true, force: true });
  },
});
