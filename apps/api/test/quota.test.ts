import { LIMITS } from "@coach/domain/api";
import { outcome, pullAll, record, shareTeam, staffedTeam, stamp } from "./support/client";
import { startServer } from "./support/servers";

const api = await startServer({ TEAM_QUOTA_MB: "0.1" });
const large = (id, second = 1) => record(id, { updatedAt: stamp(second), data: { text: "x".repeat(30_000) } });
const resultsOf = ({ body }) => body.results.map(({ status, code }) => code ?? status);

test("a full team refuses what would grow it, takes deletes, and then has room again", async () => {
  const { owner, teamId } = await shareTeam(api.url);
  const first = await owner.push(teamId, [large("a"), large("b"), large("c"), large("d"), record("small")]);
  expect(resultsOf(first)).toEqual(["applied", "applied", "applied", "quota_exceeded", "applied"]);
  const again = await owner.push(teamId, [large("a"), large("b", 0), large("d", 2), large("d")]);
  expect(resultsOf(again)).toEqual(["duplicate", "stale", "quota_exceeded", "quota_exceeded"]);

  const removal = record("a", { updatedAt: stamp(2), deletedAt: stamp(2) });
  expect(resultsOf(await owner.push(teamId, [removal, large("d")]))).toEqual(["applied", "applied"]);
  expect((await pullAll(owner, teamId)).records.map(({ id }) => id)).toEqual(["b", "c", "small", "a", "d"]);
});

test("editing one record for ever uses up nothing", async () => {
  const { owner, teamId } = await shareTeam(api.url);
  for (let second = 1; second < 12; second++) {
    expect(resultsOf(await owner.push(teamId, [large("a", second)]))).toEqual(["applied"]);
  }
});

test("an account shares a limited number of teams, and may still repeat one", async () => {
  const { owner, teamId, path } = await shareTeam(api.url);
  const share = async (id) => outcome(await owner.post("/sync/teams", { teamId: id }));
  for (let count = 1; count < LIMITS.ownedTeams; count++) expect(await share(`${teamId}-${count}`)).toBe("201");
  expect([await share("one-more"), await share(teamId)]).toEqual(["409 too_many_teams", "200"]);
  await owner.call("delete", path);
  expect(await share("one-more")).toBe("201");
});

test("a refused edit can be traded for the server's version, as far as the role may see it", async () => {
  const { owner, viewer, teamId } = await staffedTeam(api.url);
  const [player, note] = [record("p"), record("n", { type: "note" })];
  await owner.push(teamId, [player, note]);
  const keys = [player, player, note, record("none"), { type: "\0\n", id: "\0" }];
  const read = async (user, standing?) => (await user.post("/sync/records", { teamId, keys, ...standing })).body;
  expect(await read(owner)).toEqual({ records: [player, note] });
  expect(await read(viewer)).toEqual({ records: [player] });
  expect((await read(owner, { mark: "7.unknown" })).code).toBe("reset");
});

test("members are listed with the last devices that they pushed from", async () => {
  const { owner, staff, teamId, path } = await staffedTeam(api.url);
  for (const device of [..."abcdefghijkk"]) await staff.push(teamId, [record("p")], { device });
  const { members } = (await owner.get(`${path}/members`)).body;
  expect(members.map(({ devices }) => devices?.join(""))).toEqual([undefined, "kjihgfedcb", undefined]);
});
