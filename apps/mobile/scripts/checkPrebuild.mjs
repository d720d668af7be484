// Generates the iOS and Android projects in a temporary folder, and checks what they ask of the coach.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

/** docs/phones.md says what each is for. */
const ANDROID_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];
const IOS_QUESTIONS = [
  "NSLocalNetworkUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
const CONFIG_FILES = ["app.json", "app.config.js", "package.json", "assets", "locales", "plugins"];

const app = fileURLToPath(new URL("..", import.meta.url));
const modules = join(app, "../../node_modules");
const project = mkdtempSync(join(tmpdir(), "coach-prebuild-"));
const read = (path) => readFileSync(join(project, path), "utf8");

function prebuild() {
  for (const name of CONFIG_FILES) cpSync(join(app, name), join(project, name), { recursive: true });
  symlinkSync(modules, join(project, "node_modules"), "junction");
  execFileSync(process.execPath, [join(modules, "expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: project,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
}

/** Gradle merges these into the app's own. Those of the libraries that it downloads cannot be read here. */
function libraryManifests() {
  return readdirSync(modules)
    .flatMap((name) => (name.startsWith("@") ? readdirSync(join(modules, name)).map((sub) => `${name}/${sub}`) : name))
    .map((name) => join(modules, name, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .map((path) => readFileSync(path, "utf8"));
}

function checkAndroid() {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const tags = [manifest, ...libraryManifests()].join().match(/<uses-permission[^>]*>/g);
  const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = new Set(tags.map(nameOf).filter((name) => !removed.includes(name)));
  assert.deepEqual([...asked].sort(), ANDROID_PERMISSIONS);

  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_rules"/);
  assert.match(read("android/app/src/main/res/xml/data_rules.xml"), /<device-transfer>/);
  assert.match(read("android/app/src/main/res/values-b+de/strings.xml"), /Trainerplaner/);
}

function checkIos() {
  const questionsIn = (text) => text.match(/NS\w+UsageDescription/g).sort();
  const plist = read("ios/CoachingPlanner/Info.plist");
  assert.deepEqual(questionsIn(plist), IOS_QUESTIONS);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.doesNotMatch(read("ios/CoachingPlanner/CoachingPlanner.entitlements"), /<key>/);

  const [english, german] = ["en", "de"].map((language) =>
    read(`ios/CoachingPlanner/Supporting/${language}.lproj/InfoPlist.strings`),
  );
  for (const texts of [english, german]) assert.deepEqual(questionsIn(texts), IOS_QUESTIONS);
  for (const line of german.split("\n")) assert(!english.includes(line), `Not translated: ${line}`);
}

try {
  prebuild();
  checkAndroid();
  checkIos();
  console.log("The iOS and Android projects ask only for what the app uses.");
} finally {
  rmSync(project, { recursive: true, force: true });
}
