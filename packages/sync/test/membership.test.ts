import { setRecord } from "@coach/domain";
import { ReadOnlyTeamError, ServerError } from "../src";
import { createClub, playersOf, set, statusOf } from "./support/club";
import { createPhone } from "./support/phone";

function refuse(server, code, path?) {
  const { handle } = server;
  server.handle = (userId, request) =>
    !path || request.path === path ? Promise.reject(new ServerError(code)) : handle(userId, request);
  return () => Object.assign(server, { handle });
}

test("a new phone gets all teams, and many teams share one held request", async () => {
  const { time, server, ann, settle } = await createClub();
  for (const id of ["b", "c", "d"]) await time.until(ann.engine.share(id));
  const tablet = await createPhone("tablet", time, server);
  await tablet.signIn("ann").then(settle);
  tablet.requests.length = 0;
  await ann.store.write([setRecord("d", "player", "q", { number: 4 })]);
  await time.pass(300);
  expect(Object.keys(await playersOf(tablet))).toEqual(["p", "q"]);
  expect(tablet.requests.filter(({ query }) => query?.wait)).toEqual([]);
});

test("in the background nothing is polled, and edits still go out", async () => {
  const { ann, ben, settle } = await createClub();
  ben.engine.setForeground(false);
  ben.requests.length = 0;
  await set(ben, "q", { number: 2 });
  await set(ann, "r", { number: 3 }).then(settle);
  expect(ben.requests.map(({ path }) => path)).toEqual(["/sync/push"]);
  ben.engine.setForeground(true);
  await settle();
  expect(await playersOf(ben)).toEqual(await playersOf(ann));
});

test("a failing push never blocks pulls", async () => {
  const { server, ann, ben, settle } = await createClub();
  await set(ann, "q", { number: 2 });
  ben.online = false;
  await settle();
  refuse(server, "internal", "/sync/push");
  await set(ben, "r", { number: 3 });
  ben.online = true;
  await settle();
  expect(Object.keys(await playersOf(ben))).toEqual(["p", "q", "r"]);
  expect(await statusOf(ben)).toMatchObject({ waiting: 1, problem: "failing" });
});

test.each(["unauthorized", "forbidden", "held", "not_found"])("%s deletes no data and no queue", async (code) => {
  const { time, server, ann, ben } = await createClub();
  const mend = refuse(server, code);
  await set(ben, "q", { number: 2 });
  await time.pass(60_000);
  expect(await statusOf(ben)).toMatchObject({ waiting: 1, problem: expect.any(String) });
  mend();
  await time.pass(40_000);
  expect(Object.keys(await playersOf(ann))).toEqual(["p", "q"]);
});

test("being removed clears that team alone, and says so", async () => {
  const { server, ben, settle } = await createClub();
  await ben.store.write([setRecord("own", "player", "mine", {})]);
  server.remove("a", "ben");
  await set(ben, "q", { number: 2 }).then(settle);
  expect(Object.keys(await playersOf(ben))).toEqual(["mine"]);
  const { teams, removals } = await ben.engine.status();
  expect([teams, removals]).toEqual([{}, [{ teamName: "Rovers", unsentEdits: 1 }]]);
});

test("leaving writes no deletes, and a reply that arrives afterwards is dropped", async () => {
  const { time, ann, ben } = await createClub();
  ben.lateShare = 1;
  await set(ann, "q", { number: 2 });
  await time.pass(100);
  ben.lateShare = 0;
  await time.until(ben.engine.leave("a"));
  await time.pass(30_000);
  expect(await ben.store.load()).toEqual([]);
  expect((await ben.engine.status()).removals).toEqual([]);
  expect(Object.keys(await playersOf(ann))).toEqual(["p", "q"]);
});

test("a leave that fails keeps the team in sync", async () => {
  const { time, ann, ben, settle } = await createClub();
  ben.online = false;
  await expect(time.until(ben.engine.leave("a"))).rejects.toMatchObject({ code: "network" });
  ben.online = true;
  await set(ann, "q", { number: 2 }).then(settle);
  expect(await playersOf(ben)).toEqual(await playersOf(ann));
});

test("an owner who stops sharing keeps the team, and can share all of it again", async () => {
  const { time, server, ann, settle } = await createClub();
  await time.until(ann.engine.stopSharing("a"));
  expect([await statusOf(ann), Object.keys(await playersOf(ann))]).toEqual([undefined, ["p"]]);
  await time.until(ann.engine.share("a")).then(settle);
  expect(server.records("a")).toHaveLength(2);
});

test("a viewer cannot edit, and edits from before the demotion stay visible", async () => {
  const { server, ben, settle } = await createClub();
  server.setRole("a", "ben", "viewer");
  await set(ben, "q", { number: 2 }).then(settle);
  await expect(set(ben, "p", { number: 3 })).rejects.toBeInstanceOf(ReadOnlyTeamError);
  expect(await statusOf(ben)).toMatchObject({ role: "viewer", waiting: 0, rejected: [{ id: "q", code: "forbidden" }] });
});

test("another account never sees or sends the first one's teams, which come back whole", async () => {
  const { ann, ben, settle } = await createClub();
  await ben.store.write([setRecord("own", "player", "mine", {})]);
  ben.engine.signOut();
  await set(ben, "q", { number: 2 });
  ben.requests.length = 0;
  await ben.signIn("eve").then(settle);
  expect(Object.keys(await playersOf(ben))).toEqual(["mine"]);
  expect(ben.requests.map(({ path }) => path)).toEqual(["/sync/teams"]);
  await ben.signIn("ben").then(settle);
  expect(Object.keys(await playersOf(ann))).toEqual(["p", "q"]);
});

test("after the server lost the account, the owner registers anew and shares again, under a new id if taken", async () => {
  const { time, server, ann, ben, settle } = await createClub();
  await set(ann, "p", { photoUri: "/media/photo-0001" }).then(settle);
  server.restore({});
  await time.until(ben.engine.share("a"));
  await ann.signIn("ann2", "ann@example.org").then(settle);
  expect((await statusOf(ann)).problem).toBe("gone");
  ann.missingMedia.length = 0;
  const teamId = await time.until(ann.engine.share("a"));
  await settle();
  expect(
    server
      .records(teamId)
      .map(({ id }) => id)
      .sort(),
  ).toEqual([teamId, "p"]);
  expect([await ann.rows("a"), ann.missingMedia]).toEqual([[], ["photo-0001"]]);
});

test("deleting an account keeps the teams it owned and clears those it had joined", async () => {
  const { ann, ben } = await createClub();
  await ann.engine.accountDeleted("ann");
  await ben.engine.accountDeleted("ben");
  expect([await statusOf(ann), Object.keys(await playersOf(ann))]).toEqual([undefined, ["p"]]);
  expect(await ben.store.load()).toEqual([]);
});

test("a page that is not the server's answer counts as offline", async () => {
  const { server, ben, settle } = await createClub();
  server.handle = async () => "<html>Welcome to the clubhouse Wi-Fi</html>";
  await set(ben, "q", { number: 2 }).then(settle);
  expect(await statusOf(ben)).toMatchObject({ waiting: 1, problem: "offline" });
});

test("records that are only offered again do not count as the coach's unsent edits", async () => {
  const { server, ben, settle } = await createClub();
  const backup = server.backup();
  await set(ben, "q", { number: 2 }).then(settle);
  refuse(server, "internal", "/sync/push");
  server.restore(backup);
  await set(ben, "r", { number: 3 }).then(settle);
  expect(await statusOf(ben)).toMatchObject({ waiting: 2, unsentEdits: 1 });
});
