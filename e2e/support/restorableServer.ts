import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readEnv } from "../../apps/api/src/config/env";
import { openContext } from "../../apps/api/src/context";
import { listen, type RunningServer } from "../../apps/api/src/listen";
import { writeBackup } from "../../apps/api/src/services/backup.service";
import { restoreBackup } from "../../apps/api/src/services/restore.service";

export interface RestorableServer extends RunningServer {
  /** Takes the operator's backup, and gives the function that restores it. */
  backUp(): Promise<() => Promise<void>>;
}

/** The real API in this process, so that a test can play its operator without a restart. */
export async function startRestorableServer(settings: Record<string, string> = {}): Promise<RestorableServer> {
  const folder = mkdtempSync(join(tmpdir(), "coach-backups-"));
  const env = readEnv({ PORT: "0", LOG_LEVEL: "silent", DATA_DIR: folder, ...settings });
  const context = await openContext(env, { throwaway: true });
  const server = await listen(context);
  let backups = 0;
  return {
    url: server.url,
    async backUp() {
      const file = join(folder, `${++backups}.jsonl.gz`);
      await writeBackup(context.db, file);
      return async () => {
        await restoreBackup(context.db, file);
        context.signals.wakeAll();
      };
    },
    stop: () => server.stop().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
}
