import type { Shortcuts } from "./shortcuts";

/** An installed web app takes its shortcuts from public/manifest.json, and they open as ordinary addresses. */
export const shortcuts: Shortcuts = { offer: () => {}, takeLaunchLink: () => undefined, onOpen: () => () => {} };
