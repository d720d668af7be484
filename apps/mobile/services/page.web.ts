import { Workbox } from "workbox-window";
import { createSignal } from "@/lib/signal";
import type { PageObstacle } from "./page";

/** A reloading page frees its lock a moment after its successor asks for it. */
const LOCK_PATIENCE_MS = 1500;
/** Time to read what a save has to say, before the offer of an update takes its place. */
const AFTER_SAVE_MS = 3000;

export function claimDatabase(onObstacle: (obstacle: PageObstacle) => void): Promise<void> {
  return new Promise((resolve) => {
    if (!window.isSecureContext) return onObstacle("insecure");
    const timer = setTimeout(() => onObstacle("otherTab"), LOCK_PATIENCE_MS);
    void navigator.locks.request("coaching-planner-database", () => {
      clearTimeout(timer);
      // Without this a browser short of space may clear the database.
      void navigator.storage.persist();
      resolve();
      return new Promise<never>(() => {});
    });
  });
}

/** Safari gives the second name to a file that is held. */
const FILES_HELD = /NoModificationAllowedError|InvalidStateError/;
const RELOADS_KEY = "reloadsForDatabase";
/** Together longer than the two seconds that Chromium lets a busy worker outlive its page. */
const RELOAD_WAITS_MS = [0, 500, 1000, 2000];

// A page frees its lock before its SQLite worker has ended, and expo-sqlite cannot try twice within one page.
export async function onceFilesAreFree<Database>(opening: Promise<Database>): Promise<Database> {
  const reloads = Number(sessionStorage.getItem(RELOADS_KEY));
  sessionStorage.removeItem(RELOADS_KEY);
  try {
    return await opening;
  } catch (error) {
    const wait = RELOAD_WAITS_MS[reloads];
    if (wait === undefined || !FILES_HELD.test(String(error))) throw error;
    sessionStorage.setItem(RELOADS_KEY, String(reloads + 1));
    setTimeout(() => window.location.reload(), wait);
    return new Promise<never>(() => {});
  }
}

let holds = 0;
const released = createSignal<void>();

export function holdUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener("beforeunload", ask);
  holds += 1;
  return () => {
    window.removeEventListener("beforeunload", ask);
    holds -= 1;
    released.emit();
  };
}

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function watchForUpdates(onReady: (apply: () => void) => void): void {
  if (__DEV__ || !navigator.serviceWorker) return;
  const workbox = new Workbox("/app/sw.js");
  let waiting = false;
  let timer: ReturnType<typeof setTimeout>;

  // Never over unsaved work: Safari reloads without asking, and elsewhere a refused reload would leave the old
  // page with the new version's files.
  const apply = (): void => {
    if (holds > 0) return;
    workbox.addEventListener("controlling", () => window.location.reload());
    workbox.messageSkipWaiting();
  };
  const offer = (): void => {
    if (waiting && holds === 0) onReady(apply);
  };
  workbox.addEventListener("waiting", () => {
    waiting = true;
    offer();
  });
  released.listen(() => {
    clearTimeout(timer);
    timer = setTimeout(offer, AFTER_SAVE_MS);
  });
  // An installed app is brought back for weeks without ever being loaded again.
  document.addEventListener("visibilitychange", () => {
    if (document.hidden) return;
    offer();
    workbox.update().catch(() => {});
  });
  // With no connection the version that is already stored keeps running.
  workbox.register().catch(() => {});
}
