import type { StoredRecord } from "@coach/domain";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { localStore } from "@/services/localStore";
import { store } from "@/store";
import { claimDevice } from "./claimDevice";
import { startDownloads } from "./downloads";
import { showStatusNow, startSyncing, syncEngine } from "./engine";
import { loadSession, onSessionEnded } from "./session";
import { startErasingPictures } from "./unusedPictures";
import { startUploads } from "./uploads";

function mentionsPicture({ data }: StoredRecord): boolean {
  return JSON.stringify(data ?? null).includes("/media/");
}

/** Resolves once the account and the teams' roles are in the store. It never waits for the network. */
export async function startSync(): Promise<void> {
  const [session, uploads] = await Promise.all([loadSession(), startUploads(), claimDevice()]);
  const engine = syncEngine();
  const downloads = startDownloads();
  startErasingPictures();

  onSessionEnded(engine.signOut);
  localStore().subscribe(({ records }) => records.some(mentionsPicture) && downloads.wake());
  let { user, status } = store.getState().sync;
  store.subscribe(() => {
    const { sync } = store.getState();
    if (sync.status !== status) uploads.wake();
    if (sync.user !== user) downloads.wake();
    ({ user, status } = sync);
  });
  AppState.addEventListener("change", (state) => {
    engine.setForeground(state !== "background");
    if (state === "active") downloads.wake();
  });
  addNetworkStateListener(({ isConnected }) => {
    if (!isConnected) return;
    engine.refresh();
    downloads.wake();
  });

  await (session ? startSyncing(session) : showStatusNow());
}
