// Writes the list that About shows: every package that the app depends on at run time, with its licence text.
// With --check it changes nothing, and fails if the list is out of date.
import { existsSync, readdirSync, readFileSync, realpathSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const APP = fileURLToPath(new URL("..", import.meta.url));
const LIST = join(APP, "assets/licences.generated.json");

/** Code that the build adds: Babel's helpers and the service worker. */
const ADDED_BY_THE_BUILD = ["@babel/runtime", "workbox-precaching"];
/** Expo, React Native and others declare their build tools as dependencies. None of these is in a bundle. */
const BUILD_TOOLS = new RegExp(
  `^(${[
    "@types/.*",
    "@babel/(?!runtime$).*",
    "babel-.*",
    "@expo/(config.*|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist|prebuild-config)",
    "@react-native/(codegen|community-cli-plugin|gradle-plugin)",
    "expo-modules-autolinking",
    "hermes-compiler",
    "metro-source-map",
    "react-devtools-core",
    "commander|tinyglobby|yargs",
  ].join("|")})$`,
);
/** Lends the bundle its module loader, while all that it depends on stays on the build machine. */
const WITHOUT_DEPENDENCIES = ["@expo/cli"];

const readManifest = (folder) => JSON.parse(readFileSync(join(folder, "package.json"), "utf8"));

function locate(name, from) {
  // Asked with a slash, since Node gives no search paths for a package named like one of its own modules.
  const folder = createRequire(join(from, "package.json"))
    .resolve.paths(`${name}/`)
    .map((modules) => join(modules, name))
    .find((candidate) => existsSync(join(candidate, "package.json")));
  if (!folder) throw new Error(`${name}, which ${from} needs, is not installed`);
  return realpathSync(folder);
}

function shippedFolders() {
  const folders = new Set([APP, ...ADDED_BY_THE_BUILD.map((name) => locate(name, APP))]);
  for (const folder of folders) {
    const { name, dependencies = {} } = readManifest(folder);
    if (WITHOUT_DEPENDENCIES.includes(name)) continue;
    for (const needed of Object.keys(dependencies)) if (!BUILD_TOOLS.test(needed)) folders.add(locate(needed, folder));
  }
  return [...folders];
}

function describe(folder) {
  const { name, license, licenses, author } = readManifest(folder);
  const text = readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .map((entry) => entry.name)
    .sort()
    .map((file) => readFileSync(join(folder, file), "utf8").replaceAll("\r", "").trim())
    .join("\n\n");
  const licence = license?.type ?? license ?? licenses?.[0]?.type;
  if (!licence && !text) throw new Error(`${name} names no licence`);
  // Some packages name their licence and ship no file.
  const holder = (author?.name ?? author)?.replace(/\s*[<(].*/, "");
  return {
    name,
    licence: licence ?? text.split("\n")[0],
    text: text || [licence, holder].filter(Boolean).join("\n\n"),
  };
}

const described = shippedFolders()
  .filter((folder) => !readManifest(folder).name.startsWith("@coach/"))
  .map(describe);
const unique = [...new Map(described.map((entry) => [entry.name, entry])).values()].sort((a, b) =>
  a.name < b.name ? -1 : 1,
);
const texts = [...new Set(unique.map(({ text }) => text))];
const packages = unique.map((entry) => ({ ...entry, text: texts.indexOf(entry.text) }));
const list = `${JSON.stringify({ packages, texts }, null, 1)}\n`;

if (!process.argv.includes("--check")) writeFileSync(LIST, list);
else if (readFileSync(LIST, "utf8") !== list) {
  console.error("The list of licences is out of date. Run: node apps/mobile/scripts/licences.mjs");
  process.exit(1);
}
