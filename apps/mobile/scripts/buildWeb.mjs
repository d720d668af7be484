// Exports the web app to dist/, with a service worker that starts it offline.
import { execSync } from "node:child_process";
import { generateSW } from "workbox-build";

execSync("npx expo export --platform web", {
  stdio: "inherit",
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});

await generateSW({
  globDirectory: "dist",
  globPatterns: ["**/*"],
  // The default would skip the fonts and WebAssembly, which Expo puts under assets/node_modules.
  globIgnores: ["metadata.json"],
  swDest: "dist/sw.js",
  navigateFallback: "index.html",
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});
