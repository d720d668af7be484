import { spawnSync } from "node:child_process";

Object.assign(process.env, {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  TURBO_TELEMETRY_DISABLED: "1",
  TURBO_NO_UPDATE_NOTIFIER: "1",
});

/** Runs a command from the root, and ends this script if it fails. */
export function run(command) {
  const { status } = spawnSync(command, { cwd: new URL("..", import.meta.url), shell: true, stdio: "inherit" });
  if (status !== 0) process.exit(status ?? 1);
}

/** Turbo skips the build while nothing that goes into it has changed. */
export function buildWebApp() {
  run("npx turbo run build --filter=@coach/mobile --output-logs=errors-only");
}
