import { signedInSchema } from "@coach/domain/api";
import { jest } from "@jest/globals";
import { SignJWT, UnsecuredJWT } from "jose";
import { sessions, users } from "../src/db/schema";
import { TokenSigner } from "../src/lib/TokenSigner";
import { clientOf, join, outcome, PASSWORD, PNG, pullAll, record, shareTeam, signIn, signUp } from "./support/client";
import { startServer } from "./support/servers";

const TOKEN_SECRET = "a secret that is long enough for tests";
const api = await startServer({ TOKEN_SECRET });
const anyone = clientOf(api.url);
const refresh = (refreshToken) => anyone.post("/auth/refresh", { refreshToken });
const deleteAccount = (user, password = PASSWORD) => user.call("delete", "/auth/account", { password });

test("an account is found by its e-mail in any case, once", async () => {
  const created = await anyone.post("/auth/register", { email: " Kim@Example.org ", password: "Größenwahn" });
  expect(created.status).toBe(201);
  expect(signedInSchema.parse(created.body).user).toMatchObject({ email: "kim@example.org", name: "kim" });
  expect((await signIn(api.url, "KIM@example.org", "Größenwahn".normalize("NFD"))).id).toBe(created.body.user.id);
  expect(outcome(await anyone.post("/auth/register", { email: "kim@example.org", password: PASSWORD }))).toBe(
    "409 email_taken",
  );
});

test("bad input names its field", async () => {
  const valid = { email: "lee@example.org", password: PASSWORD };
  for (const [field, value] of [
    ["email", "lee"],
    ["password", "short"],
    ["password", "x".repeat(201)],
    ["name", "a\0b"],
  ]) {
    const { status, body } = await anyone.post("/auth/register", { ...valid, [field]: value });
    expect([status, body.code, body.field]).toEqual([400, "invalid", field]);
  }
  expect(outcome(await anyone.post("/auth/login"))).toBe("400 invalid");
  expect(outcome(await anyone.open("post", "/auth/login").type("json").send("{broken"))).toBe("400 invalid");
});

test("a wrong password and an unknown account get the same answer", async () => {
  const { email } = await signUp(api.url);
  const wrong = await anyone.post("/auth/login", { email, password: "not the password" });
  expect(outcome(wrong)).toBe("401 wrong_credentials");
  expect((await anyone.post("/auth/login", { email: "nobody@example.org", password: PASSWORD })).body).toEqual(
    wrong.body,
  );
});

test("a refresh token works until its successor is first used, and retries agree", async () => {
  const { refreshToken: first } = await signUp(api.url);
  const replies = await Promise.all(Array.from({ length: 10 }, () => refresh(first)));
  const successors = new Set(replies.map(({ body }) => body.refreshToken));
  expect(successors.size).toBe(1);
  const third = await refresh([...successors][0]);
  expect(outcome(await clientOf(api.url, third.body.accessToken).get("/sync/teams"))).toBe("200");
  expect(outcome(await refresh(first))).toBe("401 unauthorized");
});

test("neither a password nor a refresh token is stored", async () => {
  const { refreshToken } = await signUp(api.url);
  const successor = (await refresh(refreshToken)).body.refreshToken;
  const { db } = api.context;
  const stored = JSON.stringify([await db.select().from(users), await db.select().from(sessions)]);
  for (const secret of [PASSWORD, refreshToken, successor]) expect(stored).not.toContain(secret);
});

test("an expired, forged or unsigned access token is refused", async () => {
  const user = await signUp(api.url);
  const caller = await api.context.tokens.readAccessToken(user.accessToken);
  const claims = { sub: caller.userId, sid: caller.sessionId };
  const withToken = async (token) => outcome(await clientOf(api.url, token).get("/sync/teams"));
  expect(await withToken(await new TokenSigner(TOKEN_SECRET, 60).signAccessToken(caller))).toBe("200");
  for (const token of [
    await new TokenSigner(TOKEN_SECRET, -60).signAccessToken(caller),
    await new SignJWT(claims).setProtectedHeader({ alg: "HS256" }).sign(Buffer.from("another secret")),
    new UnsecuredJWT(claims).encode(),
    user.refreshToken,
  ]) {
    expect(await withToken(token)).toBe("401 unauthorized");
  }
});

test("an access token that has been accepted is refused once it expires", async () => {
  const signer = new TokenSigner(TOKEN_SECRET, 60);
  const caller = { userId: "user", sessionId: "session" };
  const token = await signer.signAccessToken(caller);
  expect(await signer.readAccessToken(token)).toEqual(caller);
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 61_000);
  const late = await signer.readAccessToken(token).finally(() => clock.mockRestore());
  expect(late).toBeUndefined();
});

test("signing out ends that device's access at once, and no other's", async () => {
  const phone = await signUp(api.url);
  const tablet = await signIn(api.url, phone.email);
  expect(outcome(await anyone.post("/auth/logout", { refreshToken: phone.refreshToken }))).toBe("200");
  expect(outcome(await phone.get("/sync/teams"))).toBe("401 unauthorized");
  expect(outcome(await refresh(phone.refreshToken))).toBe("401 unauthorized");
  expect(outcome(await tablet.get("/sync/teams"))).toBe("200");
});

test("a new password needs the old one, and signs the other devices out", async () => {
  const phone = await signUp(api.url);
  const tablet = await signIn(api.url, phone.email);
  const change = (password) => phone.post("/auth/password", { password, newPassword: "a new password" });
  expect(outcome(await change("a guess"))).toBe("401 wrong_credentials");
  expect(outcome(await change(PASSWORD))).toBe("200");
  expect(outcome(await phone.get("/sync/teams"))).toBe("200");
  expect(outcome(await tablet.get("/sync/teams"))).toBe("401 unauthorized");
  await expect(signIn(api.url, phone.email)).rejects.toThrow("401");
  expect((await signIn(api.url, phone.email, "a new password")).id).toBe(phone.id);
});

describe("deleting an account", () => {
  test("passes its team, pictures and all, to the longest-standing staff member", async () => {
    const { owner, teamId, syncId, viewId, path } = await shareTeam(api.url);
    await join(api.url, viewId, "Viewer");
    const first = await join(api.url, syncId, "First");
    await join(api.url, syncId, "Second");
    const { url } = (await owner.upload({ teamId }, PNG)).body;
    await owner.push(teamId, [record("p", { data: { photoUri: url } })]);

    expect(outcome(await deleteAccount(owner, "a guess"))).toBe("401 wrong_credentials");
    expect(outcome(await deleteAccount(owner))).toBe("200");
    expect(outcome(await owner.get("/sync/teams"))).toBe("401 unauthorized");
    const { members } = (await first.get(`${path}/members`)).body;
    expect(members.map(({ name, role }) => `${name} ${role}`)).toEqual([
      "Viewer viewer",
      "First owner",
      "Second staff",
    ]);
    expect((await pullAll(first, teamId)).records).toHaveLength(1);
    expect((await first.get(url)).body).toEqual(PNG);
  });

  test("erases a team that has no staff", async () => {
    const { owner, teamId, viewId } = await shareTeam(api.url);
    const viewer = await join(api.url, viewId);
    await owner.push(teamId, [record("p")]);
    await deleteAccount(owner);
    expect(outcome(await viewer.changes(teamId))).toBe("404 removed");
    await viewer.post("/sync/teams", { teamId });
    expect((await pullAll(viewer, teamId)).records).toEqual([]);
  });

  test("leaves a former team the pictures that the account gave it", async () => {
    const { owner, teamId, syncId, path } = await shareTeam(api.url);
    const staff = await join(api.url, syncId);
    const { url } = (await staff.upload({ teamId }, PNG)).body;
    await staff.call("delete", `${path}/members/${staff.id}`);
    expect(outcome(await deleteAccount(staff))).toBe("200");
    expect((await owner.get(url)).body).toEqual(PNG);
  });
});
