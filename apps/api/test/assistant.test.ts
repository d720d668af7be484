import { readEnv } from "../src/config/env";
import { rateLimits } from "../src/db/schema";
import { clientOf, outcome } from "./support/client";
import { completion, failure, startLlamaStandIn } from "./support/llamaStandIn";
import { startServer, until } from "./support/servers";

const llama = await startLlamaStandIn("key");
afterAll(llama.stop);
const api = await startServer({ RATE_LIMITS: "on" });
const { env, db } = api.context;
const client = clientOf(api.url);
const QUESTION = { kind: "tactics", opponent: "SV Ost", formation: "3-5-2", weaknesses: "slow, purple socks" };
const ask = (fields?) => client.post("/ai", { ...QUESTION, ...fields });

test("with no set-up and no account, the rules answer in the language asked for", async () => {
  expect((await ask()).body).toEqual({ source: "rules", text: expect.stringMatching(/SV Ost[\s\S]*purple socks$/) });
  expect((await ask({ kind: "speech", language: "de", tone: "punk" })).body.text).toMatch(/^So, Leute/);
  expect(llama.requests).toEqual([]);
});

test("bad input is refused with its field and cause", async () => {
  expect((await ask({ strengths: "x".repeat(501) })).body).toEqual({
    code: "invalid",
    field: "strengths",
    error: "strengths: must have at most 500 characters",
  });
  for (const [field, value] of Object.entries({ kind: "poem", language: "fr", playersASide: 12, opponent: {} })) {
    expect((await ask({ [field]: value })).body).toMatchObject({ code: "invalid", field });
  }
  expect(outcome(await ask({ strengths: "x".repeat(20_000) }))).toBe("413 too_large");
});

test.each([
  ["/ai", 120, ask],
  ["/news", 300, () => client.get("/news")],
  ["/predictions", 120, () => client.get("/predictions")],
])("%s answers one address %i times in ten minutes", async (_path, tries, call) => {
  await db.delete(rateLimits);
  await call();
  await db.update(rateLimits).set({ hits: tries - 1 });
  expect([outcome(await call()), outcome(await call())]).toEqual(["200", "429 rate_limited"]);
  await db.delete(rateLimits);
});

describe("with a language model", () => {
  const configure = (settings?) => {
    const { AI_BASE_URL, AI_API_KEY, AI_MODEL, AI_TIMEOUT_SECONDS } = readEnv({
      AI_BASE_URL: llama.url,
      AI_API_KEY: "key",
      ...settings,
    });
    Object.assign(env, { AI_BASE_URL, AI_API_KEY, AI_MODEL, AI_TIMEOUT_SECONDS });
  };
  beforeEach(() => {
    llama.requests.length = 0;
    llama.answer = completion("Play.");
    configure();
  });

  test.each(["", "/", "/v1", "/v1/"])("its address may end in '%s'", async (end) => {
    configure({ AI_BASE_URL: llama.url + end });
    expect((await ask()).body).toEqual({ text: "Play.", source: "model" });
  });

  test("an address without http stops the start", () => {
    expect(() => configure({ AI_BASE_URL: "localhost:8080" })).toThrow("AI_BASE_URL: must start with http");
  });

  test("it is briefed with the built-in advice, the coach's words, the language and the tone", async () => {
    configure({ AI_MODEL: "small" });
    await ask({ language: "de", tone: "punk" });
    expect(llama.requests[0].body).toMatchObject({
      model: "small",
      messages: [
        { role: "system", content: expect.stringMatching(/German.*blunt/) },
        { role: "user", content: expect.stringMatching(/slow, purple socks[\s\S]*Dreierkette/) },
      ],
    });
  });

  test("thoughts, Markdown's signs and a cut-off sentence are dropped, and the length is bounded", async () => {
    llama.answer = completion("<think>Hm.</think>\n### Plan\n\n* **Press** high.\n* Stay wide.\n\n2. And th", "length");
    expect((await ask()).body.text).toBe("Plan\n\n• Press high.\n• Stay wide.");
    llama.answer = completion("Go on. ".repeat(2000));
    expect((await ask()).body.text).toMatch(/^.{3900,3999}\.$/);
  });

  test.each([
    ["is still loading", failure(503, "Loading model", "unavailable_error")],
    ["only thinks", completion(null, "length")],
    ["answers with a page", (res) => res.send("<html>")],
    ["answers with no choice", (res) => res.json({ choices: [] })],
    ["hangs up", (res) => res.destroy()],
  ])("the rules answer if it %s", async (_what, answer) => {
    llama.answer = answer;
    expect((await ask()).body).toEqual({ source: "rules", text: expect.stringContaining("back three") });
    expect(llama.requests).toHaveLength(1);
  });

  test("the rules answer if it refuses the key, or is too slow", async () => {
    configure({ AI_API_KEY: "wrong" });
    expect((await ask()).body.source).toBe("rules");
    configure({ AI_TIMEOUT_SECONDS: "0.2" });
    llama.answer = () => {};
    expect((await ask()).body.source).toBe("rules");
  });

  test("its work is called off when the coach leaves", async () => {
    // Longer than this test may take.
    env.AI_TIMEOUT_SECONDS = 600;
    llama.requests.length = 0;
    llama.answer = () => {};
    const coach = new AbortController();
    const headers = { "Content-Type": "application/json" };
    const asked = fetch(`${api.url}/ai`, { method: "POST", headers, body: '{"kind":"speech"}', signal: coach.signal });
    await until(() => llama.requests.some(({ body }) => body.messages[0].content.includes("speech")));
    coach.abort();
    await expect(asked).rejects.toMatchObject({ name: "AbortError" });
    await llama.requests.at(-1).closed;
  });
});
