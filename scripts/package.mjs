// Builds one tarball of the server, the operator command and the web app, which npm installs anywhere.
// Usage: node scripts/package.mjs [OUT_DIR]. It builds the web app, unless WEB_DIR names one. Stdout is the tarball's path.
import { execFileSync, execSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";

const root = fileURLToPath(new URL("..", import.meta.url));
const api = join(root, "apps/api");
const webDir = resolve(process.env.WEB_DIR || join(root, "apps/mobile/dist"));
const outDir = resolve(process.env.INIT_CWD ?? "", process.argv[2] ?? ".");
/** These load files that lie beside their code, so npm installs them. Everything else is bundled. */
const INSTALLED = ["@electric-sql/pglite", "fs-native-extensions"];

function manifestIn(folder) {
  return JSON.parse(readFileSync(join(folder, "package.json"), "utf8"));
}

function packageManifest() {
  const { name, version, engines } = manifestIn(root);
  const { dependencies } = manifestIn(api);
  return {
    name,
    version,
    engines,
    type: "module",
    bin: { "coach-server": "bin/server.js", "coach-operator": "bin/operator.js" },
    dependencies: Object.fromEntries(INSTALLED.map((dependency) => [dependency, dependencies[dependency]])),
  };
}

if (!process.env.WEB_DIR) {
  // In a process of its own, whose progress goes to stderr.
  const script = 'import { buildWebApp } from "./scripts/run.mjs"; buildWebApp();';
  execFileSync(process.execPath, ["--input-type=module", "--eval", script], { cwd: root, stdio: ["ignore", 2, 2] });
}
if (!existsSync(join(webDir, "index.html"))) {
  console.error(`There is no web build in ${webDir}.`);
  process.exit(1);
}

const stage = mkdtempSync(join(tmpdir(), "coach-package-"));
try {
  await build({
    absWorkingDir: root,
    entryPoints: { server: join(api, "src/server.ts"), operator: join(api, "src/scripts/operator.ts") },
    outdir: join(stage, "bin"),
    bundle: true,
    splitting: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: INSTALLED,
    legalComments: "linked",
    // The CommonJS libraries in the bundle need a `require` for Node's own modules.
    banner: {
      js: '#!/usr/bin/env node\nconst require = process.getBuiltinModule("module").createRequire(import.meta.url);',
    },
  });
  cpSync(join(api, "drizzle"), join(stage, "drizzle"), { recursive: true });
  cpSync(join(root, "packages/content/articles"), join(stage, "articles"), { recursive: true });
  cpSync(webDir, join(stage, "web"), { recursive: true });
  cpSync(join(root, "docs/self-hosting.md"), join(stage, "README.md"));
  writeFileSync(join(stage, "package.json"), JSON.stringify(packageManifest(), null, 2));

  const tarball = execSync("npm pack --loglevel=error", { cwd: stage, encoding: "utf8" }).trim();
  mkdirSync(outDir, { recursive: true });
  cpSync(join(stage, tarball), join(outDir, tarball));
  console.log(join(outDir, tarball));
} finally {
  rmSync(stage, { recursive: true, force: true });
}
