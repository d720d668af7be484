// Exports the web app to dist/, with a service worker that starts it offline.
import { execSync } from "node:child_process";
import { addServiceWorker } from "./serviceWorker.mjs";

execSync("npx expo export --platform web", {
  stdio: "inherit",
  env: { ...process.env, WEB_BASE_URL: "/app", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});

await addServiceWorker("dist");
