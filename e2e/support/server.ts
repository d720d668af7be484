import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

export interface TestServer {
  url: string;
  /** The stand-in's switch. With no faults it answers normally again. */
  setFaults(faults?: { delayMs?: number; offline?: boolean; status?: number }): Promise<void>;
  stop(): Promise<void>;
}

/** The real API on an in-memory database, serving the built web app. */
export async function startStandIn(env: Record<string, string> = {}): Promise<TestServer> {
  const child = spawn(process.execPath, ["--import", "tsx", "apps/api/src/scripts/standIn.ts"], {
    cwd: new URL("../..", import.meta.url),
    env: { ...process.env, PORT: "0", LOG_LEVEL: "silent", ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  for await (const line of createInterface(child.stdout)) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (!url) continue;
    child.stdout.resume();
    return {
      url,
      async setFaults(faults = {}) {
        await fetch(`${url}/stand-in/faults`, {
          method: "POST",
          headers: { "content-type": "application/json" },
          body: JSON.stringify(faults),
        });
      },
      async stop() {
        child.kill("SIGKILL");
        await once(child, "exit");
      },
    };
  }
  throw new Error("The stand-in stopped before it listened");
}
