import { join } from "node:path";
import { generateSW } from "workbox-build";

/** Gives an exported web app the service worker that starts it offline. */
export async function addServiceWorker(folder) {
  await generateSW({
    globDirectory: folder,
    globPatterns: ["**/*"],
    // The default would skip the fonts and WebAssembly, which Expo puts under assets/node_modules.
    globIgnores: ["metadata.json"],
    swDest: join(folder, "sw.js"),
    importScripts: ["reminderTaps.js"],
    navigateFallback: "index.html",
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
}
