import { createSyncEngine, type SyncEngine, type SyncStatus, type Transport } from "@coach/sync";
import { localStore } from "@/services/localStore";
import { store } from "@/store";
import { syncChanged } from "@/store/slices/sync";
import { sendAs } from "./apiClient";
import type { Session } from "./session";
import { timers } from "./timers";
import { queueUploads } from "./uploads";

let engine: SyncEngine | undefined;

function showStatus(status: SyncStatus): void {
  if (JSON.stringify(status) !== JSON.stringify(store.getState().sync.status)) store.dispatch(syncChanged({ status }));
}

export function syncEngine(): SyncEngine {
  engine ??= createSyncEngine({ store: localStore(), timers, onStatus: showStatus, onMissingMedia: queueUploads });
  return engine;
}

/** The engine reports a moment after each change. This is for a caller that cannot wait. */
export async function showStatusNow(): Promise<void> {
  showStatus(await syncEngine().status());
}

function transportOf(session: Session): Transport {
  return (request, lifetime) => {
    const abort = new AbortController();
    lifetime.onEnd(() => abort.abort());
    // The engine keeps its own timeouts.
    return sendAs(session, { ...request, signal: abort.signal, timeoutMs: 0 });
  };
}

export async function startSyncing(session: Session): Promise<void> {
  await syncEngine().signIn(session.user, transportOf(session));
  await showStatusNow();
}
