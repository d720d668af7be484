// Installs the workspace unless it already matches the lockfile. Prints to stderr, since some commands print JSON.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

const root = new URL("..", import.meta.url);
const stampFile = new URL("node_modules/.lockfile-hash", root);
const lockfileHash = createHash("sha256")
  .update(readFileSync(new URL("pnpm-lock.yaml", root)))
  .digest("hex");

if (!existsSync(stampFile) || readFileSync(stampFile, "utf8") !== lockfileHash) {
  const { packageManager } = JSON.parse(readFileSync(new URL("package.json", root), "utf8"));
  const { status } = spawnSync(
    `npx -y ${packageManager} install --frozen-lockfile --config.confirmModulesPurge=false`,
    {
      cwd: root,
      shell: true,
      stdio: ["ignore", 2, 2],
    },
  );
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stampFile, lockfileHash);
}
