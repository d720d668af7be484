import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { clientOf, outcome } from "./support/client";
import { startServer, tempFolder } from "./support/servers";

const BUNDLE = "index-0123456789abcdef0123456789abcdef.js";
const parent = tempFolder();
const WEB_DIR = join(parent, ".hidden", "web");
mkdirSync(WEB_DIR, { recursive: true });
writeFileSync(join(parent, ".hidden", "outside.txt"), "outside");
for (const name of ["index.html", "sw.js", BUNDLE]) writeFileSync(join(WEB_DIR, name), name);
const browser = clientOf((await startServer({ WEB_DIR })).url);

test("the root leads to the app, and any screen's address gives its page", async () => {
  expect((await browser.get("/")).headers.location).toBe("/app/");
  for (const path of ["/app/", "/app/join?id=ABCD2345", "/app/squad/7"])
    expect((await browser.get(path)).text).toBe("index.html");
  expect((await browser.open("get", "/app/opponent/1.FC").accept("text/html")).text).toBe("index.html");
});

test("a missing file is missing, and nothing outside the folder is served", async () => {
  for (const path of ["/app/gone.js", "/app/%2e%2e/outside.txt", "/app/..%2foutside.txt", "/nowhere"]) {
    expect(outcome(await browser.get(path))).toBe("404 not_found");
  }
  expect(outcome(await browser.get("/app/%zz"))).toBe("400 invalid");
});

test("only files named after their content are cached for good, and answers of the API never", async () => {
  const cachingOf = async (path) => (await browser.get(path)).headers["cache-control"];
  expect(await cachingOf(`/app/${BUNDLE}`)).toContain("immutable");
  for (const path of ["/app/", "/app/squad", "/app/sw.js"]) expect(await cachingOf(path)).toBe("no-cache");
  expect(await cachingOf("/health")).toBe("no-store");
});

test("the page may run its own scripts and WebAssembly only, over plain http too", async () => {
  const policy = (await browser.get("/app/")).headers["content-security-policy"];
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).not.toContain("upgrade-insecure-requests");
});

test("an app served elsewhere may call with a token", async () => {
  const { status, headers } = await browser
    .open("options", "/sync/push")
    .set({ Origin: "https://app.example", "Access-Control-Request-Headers": "authorization" });
  expect([status, headers["access-control-allow-origin"], headers["access-control-allow-headers"]]).toEqual([
    204,
    "*",
    "authorization",
  ]);
});

test("the real server has no fault switch", async () => {
  expect(outcome(await browser.post("/stand-in/faults", { offline: true }))).toBe("404 not_found");
});
