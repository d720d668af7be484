import { isSyncId, sharedTeamSchema } from "@coach/domain/api";
import { sql } from "drizzle-orm";
import { outcome, PNG, pullAll, record, shareTeam, signUp, staffedTeam } from "./support/client";
import { startServer } from "./support/servers";

const api = await startServer();
const rolesIn = ({ body }) => body.members.map(({ name, role }) => `${name} ${role}`);

test("the owner may repeat sharing, and anyone else is refused", async () => {
  const { owner, staff, teamId, syncId, viewId } = await staffedTeam(api.url);
  expect([syncId, viewId].every(isSyncId)).toBe(true);
  const again = await owner.post("/sync/teams", { teamId });
  expect([again.status, sharedTeamSchema.parse(again.body)]).toEqual([200, { teamId, role: "owner", syncId, viewId }]);
  expect(outcome(await staff.post("/sync/teams", { teamId }))).toBe("409 team_taken");
  expect(outcome(await owner.post("/sync/teams", { teamId: "no spaces" }))).toBe("400 invalid");
});

test("of two who share one team at once, one becomes its owner", async () => {
  const rivals = [await signUp(api.url), await signUp(api.url)];
  const replies = await Promise.all(rivals.map((rival) => rival.post("/sync/teams", { teamId: "contested" })));
  expect(replies.map(outcome).sort()).toEqual(["201", "409 team_taken"]);
});

test("joining ignores case, spaces and dashes, and names the team", async () => {
  const { owner, teamId, syncId } = await shareTeam(api.url);
  await owner.push(teamId, [record(teamId, { type: "team", data: { name: "SV Grün-Weiß" } })]);
  const coach = await signUp(api.url);
  const typed = ` ${syncId.slice(0, 4).toLowerCase()} – ${syncId.slice(4)}`;
  expect((await coach.post("/sync/join", { syncId: typed })).body).toEqual({
    team: { id: teamId, name: "SV Grün-Weiß" },
    role: "staff",
  });
  for (const wrong of ["22222222", "", "short\0"]) {
    const { status, body } = await coach.post("/sync/join", { syncId: wrong });
    expect([status, body]).toEqual([404, { error: "Team not found", code: "not_found" }]);
  }
});

test("a view ID always gives viewer, and joining again never lowers a role", async () => {
  const { owner, syncId, viewId } = await shareTeam(api.url);
  const coach = await signUp(api.url);
  const roleAfter = async (user, request) => (await user.post("/sync/join", request)).body.role;
  expect(await roleAfter(coach, { syncId: viewId, role: "staff" })).toBe("viewer");
  expect(await roleAfter(coach, { syncId, role: "viewer" })).toBe("viewer");
  expect(await roleAfter(coach, { syncId })).toBe("staff");
  expect(await roleAfter(coach, { syncId: viewId })).toBe("staff");
  expect(await roleAfter(owner, { syncId: viewId })).toBe("owner");
  expect(outcome(await coach.post("/sync/join", { syncId, role: "owner" }))).toBe("400 invalid");
});

test("a member made view-only stays so with the old sync ID, until the owner decides otherwise", async () => {
  const { owner, staff, teamId, syncId } = await staffedTeam(api.url);
  const seat = `/sync/teams/${teamId}/members/${staff.user.id}`;
  const rejoin = async (id) => {
    expect(outcome(await staff.call("delete", seat))).toBe("200");
    return (await staff.post("/sync/join", { syncId: id })).body.role;
  };
  await owner.call("patch", seat, { role: "viewer" });
  expect((await staff.post("/sync/join", { syncId })).body.role).toBe("viewer");
  expect(await rejoin(syncId)).toBe("viewer");
  await owner.call("patch", seat, { role: "staff" });
  expect(await rejoin(syncId)).toBe("staff");
  await owner.call("patch", seat, { role: "viewer" });
  expect(await rejoin((await owner.post(`/sync/teams/${teamId}/rotate`)).body.syncId)).toBe("staff");
});

test("a viewer is never sent the sync ID", async () => {
  const { staff, viewer, teamId: id, syncId, viewId } = await staffedTeam(api.url);
  expect((await staff.get("/sync/teams")).body.teams).toEqual([{ id, name: "", role: "staff", syncId, viewId }]);
  expect((await viewer.get("/sync/teams")).body.teams).toEqual([{ id, name: "", role: "viewer", viewId }]);
});

test("rotating ends both IDs and keeps the members", async () => {
  const { owner, staff, syncId, viewId, path } = await staffedTeam(api.url);
  const rotated = (await owner.post(`${path}/rotate`)).body;
  const late = await signUp(api.url, "Late");
  for (const old of [syncId, viewId]) expect((await late.post("/sync/join", { syncId: old })).status).toBe(404);
  await late.post("/sync/join", { syncId: rotated.viewId });
  expect(rolesIn(await staff.get(`${path}/members`))).toEqual([
    "Olga owner",
    "Sam staff",
    "Vera viewer",
    "Late viewer",
  ]);
});

test("an owner hands over before stepping down or leaving", async () => {
  const { owner, staff, teamId, path } = await staffedTeam(api.url);
  const own = `${path}/members/${owner.id}`;
  expect(outcome(await owner.call("delete", own))).toBe("409 owner_must_hand_over");
  expect(outcome(await owner.call("patch", own, { role: "staff" }))).toBe("409 owner_must_hand_over");
  expect(outcome(await owner.call("patch", `${path}/members/nobody`, { role: "owner" }))).toBe("404 not_found");
  const handed = await owner.call("patch", `${path}/members/${staff.id}`, { role: "owner" });
  expect(rolesIn(handed)).toEqual(["Olga staff", "Sam owner", "Vera viewer"]);
  expect(outcome(await owner.call("delete", own))).toBe("200");
  expect(outcome(await owner.changes(teamId))).toBe("404 removed");
});

test("two handovers at once leave one owner", async () => {
  const { owner, staff, viewer, path } = await staffedTeam(api.url);
  const handOver = ({ id }) => owner.call("patch", `${path}/members/${id}`, { role: "owner" });
  expect((await Promise.all([staff, viewer].map(handOver))).map(outcome).sort()).toEqual(["200", "403 forbidden"]);
});

test("someone who is removed cannot walk back in, but can be invited again", async () => {
  const { owner, staff, teamId, syncId, path } = await staffedTeam(api.url);
  const renewed = (await owner.call("delete", `${path}/members/${staff.id}`)).body;
  expect(outcome(await staff.post("/sync/join", { syncId }))).toBe("404 not_found");
  expect((await staff.get("/sync/teams")).body.teams).toEqual([]);
  await staff.post("/sync/join", { syncId: renewed.syncId });
  expect(outcome(await staff.push(teamId, [record("p")]))).toBe("200");
  expect(outcome(await owner.call("delete", `${path}/members/${staff.id}`))).toBe("200");
});

test("stopping sharing erases the team, tells its members, and never tells the owner's devices to clear it", async () => {
  const { owner, staff, teamId, path } = await staffedTeam(api.url);
  await owner.upload({ teamId }, PNG);
  await owner.push(teamId, [record("p")]);
  const { cursor } = await pullAll(owner, teamId);
  expect(outcome(await owner.call("delete", path))).toBe("200");
  expect(outcome(await staff.changes(teamId))).toBe("404 removed");
  expect(outcome(await owner.changes(teamId))).toBe("404 not_found");
  for (const table of ["records", "pushes", "media", "members"]) {
    const { rows } = await api.context.db.execute(sql`select from ${sql.identifier(table)} where team_id = ${teamId}`);
    expect(rows).toEqual([]);
  }
  await owner.post("/sync/teams", { teamId });
  await owner.push(teamId, [record("p")]);
  expect(outcome(await owner.changes(teamId, { since: cursor }))).toBe("409 reset");
});
