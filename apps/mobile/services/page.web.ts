import { Workbox } from "workbox-window";
import type { PageObstacle } from "./page";

/** A reloading page frees its lock a moment after its successor asks for it. */
const LOCK_PATIENCE_MS = 1500;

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

export function holdUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener("beforeunload", ask);
  return () => window.removeEventListener("beforeunload", ask);
}

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function watchForUpdates(onReady: (apply: () => void) => void): void {
  if (__DEV__ || !navigator.serviceWorker) return;
  const workbox = new Workbox("/app/sw.js");
  workbox.addEventListener("waiting", () =>
    onReady(() => {
      workbox.addEventListener("controlling", () => window.location.reload());
      workbox.messageSkipWaiting();
    }),
  );
  // With no connection the version that is already stored keeps running.
  workbox.register().catch(() => {});
}
