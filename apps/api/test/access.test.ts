import { eq } from "drizzle-orm";
import { members } from "../src/db/schema";
import { apiRoutes } from "../src/routes";
import { clientOf, join, outcome, PNG, record, signUp, staffedTeam } from "./support/client";
import { startServer } from "./support/servers";

const api = await startServer();
const { owner, staff, viewer, teamId, syncId, path } = await staffedTeam(api.url);
const [other, held, removed] = [await join(api.url, syncId), await join(api.url, syncId), await join(api.url, syncId)];
const stranger = await signUp(api.url);
await owner.call("delete", `${path}/members/${removed.id}`);
await api.context.db.update(members).set({ held: true }).where(eq(members.userId, held.id));

const member = `${path}/members/${other.id}`;
/** Each team route, with the least role that it takes. The owner's calls run in this order, so the last ones go last. */
const TEAM_ROUTES = [
  ["get /sync/changes", "viewer", (user) => user.changes(teamId)],
  ["get /sync/teams/:teamId/members", "viewer", (user) => user.get(`${path}/members`)],
  ["post /sync/records", "viewer", (user) => user.post("/sync/records", { teamId, keys: [] })],
  ["post /sync/push", "staff", (user) => user.push(teamId, [record("p")])],
  ["post /media", "staff", (user) => user.upload({ teamId }, PNG)],
  ["get /sync/teams/:teamId/calendar", "staff", (user) => user.get(`${path}/calendar`)],
  ["post /sync/teams/:teamId/calendar", "owner", (user) => user.post(`${path}/calendar`)],
  ["delete /sync/teams/:teamId/calendar", "owner", (user) => user.call("delete", `${path}/calendar`)],
  ["post /sync/teams/:teamId/rotate", "owner", (user) => user.post(`${path}/rotate`)],
  ["post /sync/teams/:teamId/members/:userId/confirm", "owner", (user) => user.post(`${member}/confirm`)],
  ["patch /sync/teams/:teamId/members/:userId", "owner", (user) => user.call("patch", member, { role: "viewer" })],
  ["delete /sync/teams/:teamId/members/:userId", "owner", (user) => user.call("delete", member)],
  ["delete /sync/teams/:teamId", "owner", (user) => user.call("delete", path)],
];
/** These answer for the caller's own teams only. */
const ACCOUNT_ROUTES = ["get /sync/teams", "post /sync/teams", "post /sync/join", "post /sync/watch", "get /media/:id"];

function routesOf({ stack }) {
  return stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method} ${route.path}`);
    return handle.stack ? routesOf(handle) : [];
  });
}

test("this file knows every sync and media route", () => {
  const served = routesOf(apiRoutes(api.context)).filter((route) => / \/(sync|media)/.test(route));
  expect(served.sort()).toEqual([...TEAM_ROUTES.map(([route]) => route), ...ACCOUNT_ROUTES].sort());
});

test.each([...ACCOUNT_ROUTES, "post /auth/password", "delete /auth/account"])("%s needs a token", async (route) => {
  expect(outcome(await clientOf(api.url).call(...route.split(" ")))).toBe("401 unauthorized");
});

test("a stranger cannot tell a team from none", async () => {
  expect((await stranger.changes(teamId, { since: "nonsense" })).body).toEqual((await stranger.changes("none")).body);
  expect(outcome(await stranger.call("delete", `${path}/members/${stranger.id}`))).toBe("404 not_found");
  expect(outcome(await stranger.get("/sync/teams/%00/members"))).toBe("404 not_found");
});

test("a picture is for the team's members alone", async () => {
  const { url } = (await owner.upload({ teamId }, PNG)).body;
  expect(outcome(await viewer.get(url))).toBe("200");
  for (const user of [stranger, removed, held]) expect(outcome(await user.get(url))).toBe("404 not_found");
});

test.each(TEAM_ROUTES)("%s is for the %s role and above", async (_route, least, callAs) => {
  expect(outcome(await callAs(clientOf(api.url)))).toBe("401 unauthorized");
  expect(outcome(await callAs(stranger))).toBe("404 not_found");
  expect(outcome(await callAs(removed))).toBe("404 removed");
  expect(outcome(await callAs(held))).toBe("403 held");
  const ladder = Object.entries({ viewer, staff, owner });
  const firstAllowed = ladder.findIndex(([role]) => role === least);
  for (const [index, [, user]] of ladder.entries()) {
    expect(outcome(await callAs(user))).toMatch(index < firstAllowed ? /^403 forbidden$/ : /^20[01]$/);
  }
});
