import { sql } from "drizzle-orm";
import { rateLimits } from "../src/db/schema";
import { clientOf, outcome, PASSWORD, shareTeam, signIn, signUp } from "./support/client";
import { startServer } from "./support/servers";

const api = await startServer({ RATE_LIMITS: "on" });
const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

test("ten wrong sync IDs, also in parallel, block that account for ten minutes and no other", async () => {
  const { syncId } = await shareTeam(api.url);
  const [guesser, colleague] = [await signUp(api.url), await signUp(api.url)];
  const replies = await times(13, () => guesser.post("/sync/join", { syncId: "22222222" }));
  expect(statusesOf(replies)).toEqual([...Array(10).fill(404), 429, 429, 429]);
  const blocked = await guesser.post("/sync/join", { syncId });
  expect(outcome(blocked)).toBe("429 rate_limited");
  expect(Number(blocked.headers["retry-after"])).toBeGreaterThan(0);
  expect(outcome(await colleague.post("/sync/join", { syncId }))).toBe("200");

  await api.context.db.update(rateLimits).set({ resetAt: sql`reset_at - interval '10 minutes'` });
  expect(outcome(await guesser.post("/sync/join", { syncId }))).toBe("200");
});

test("wrong passwords count for the account however its e-mail is typed, and right ones do not", async () => {
  const { email } = await signUp(api.url);
  for (let count = 0; count < 15; count++) await signIn(api.url, email);
  await times(10, () => clientOf(api.url).post("/auth/login", { email: ` ${email.toUpperCase()}`, password: "guess" }));
  await expect(signIn(api.url, email)).rejects.toThrow("429");
  expect(JSON.stringify(await api.context.db.select().from(rateLimits))).not.toMatch(/example|127\.0/);
});

test("a stolen token does not allow guessing the password", async () => {
  const user = await signUp(api.url);
  await times(10, () => user.post("/auth/password", { password: "guess", newPassword: PASSWORD }));
  expect(outcome(await user.call("delete", "/auth/account", { password: PASSWORD }))).toBe("429 rate_limited");
});

test("a forwarded address counts only when a proxy is configured", async () => {
  async function countedAddresses({ url, context: { db } }) {
    await db.delete(rateLimits);
    for (const forwarded of ["192.0.2.1", "192.0.2.2", "192.0.2.9, 192.0.2.2"]) {
      await clientOf(url).open("get", "/calendar/none.ics").set("X-Forwarded-For", forwarded);
    }
    return db.$count(rateLimits);
  }
  expect(await countedAddresses(api)).toBe(1);
  expect(await countedAddresses(await startServer({ RATE_LIMITS: "on", TRUST_PROXY: "1" }))).toBe(2);
});
