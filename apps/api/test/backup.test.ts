import { readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { writeBackup } from "../src/services/backup.service";
import { restoreBackup } from "../src/services/restore.service";
import { clientOf, outcome, PNG, pullAll, record, shareTeam, staffedTeam } from "./support/client";
import { startServer, tempFolder } from "./support/servers";

const api = await startServer();
const { db } = api.context;

async function takeBackup() {
  const file = join(tempFolder(), "backup.gz");
  await writeBackup(db, file);
  return file;
}

test("a restore brings back records and pictures, and devices that are ahead of it are told to reset", async () => {
  const { owner, teamId } = await shareTeam(api.url);
  const { url } = (await owner.upload({ teamId }, PNG)).body;
  const kept = record("nul\0\ud83d", { data: { photoUri: url, text: "⚽\n\u2028\\" } });
  await owner.push(teamId, [kept]);
  const before = await pullAll(owner, teamId);
  const file = await takeBackup();
  const { mark } = (await owner.push(teamId, [record("lost")])).body;
  const after = await pullAll(owner, teamId);

  await restoreBackup(db, file);
  expect((await pullAll(owner, teamId)).records).toEqual([kept]);
  expect((await owner.get(url)).body).toEqual(PNG);
  // Another push now draws the number that the lost one had.
  await owner.push(teamId, [record("new")]);
  expect(outcome(await owner.changes(teamId, { since: after.cursor }))).toBe("409 reset");
  expect(outcome(await owner.push(teamId, [], { since: before.cursor, mark }))).toBe("409 reset");
  expect((await pullAll(owner, teamId, { since: before.cursor })).records).toEqual([record("new")]);
});

test("a restore ends every ID and calendar address, and holds members until the owner confirms them", async () => {
  const { owner, staff, viewer, teamId, syncId, path } = await staffedTeam(api.url);
  const calendar = (await owner.post(`${path}/calendar`)).body.url;
  await restoreBackup(db, await takeBackup());

  expect(outcome(await staff.post("/sync/join", { syncId }))).toBe("404 not_found");
  expect(outcome(await clientOf(api.url).get(calendar))).toBe("404 not_found");
  expect((await staff.get("/sync/teams")).body.teams).toEqual([{ id: teamId, name: "", role: "staff", held: true }]);
  expect((await owner.get(`${path}/members`)).body.members.map(({ held }) => held)).toEqual([undefined, true, true]);
  expect((await owner.get("/sync/teams")).body.teams).toMatchObject([{ heldMembers: 2 }]);

  await owner.post(`${path}/members/${viewer.id}/confirm`);
  expect([outcome(await viewer.changes(teamId)), outcome(await staff.changes(teamId))]).toEqual(["200", "403 held"]);
  const [{ viewId }] = (await owner.get("/sync/teams")).body.teams;
  expect((await staff.post("/sync/join", { syncId: viewId })).body.role).toBe("viewer");
  expect(outcome(await staff.changes(teamId))).toBe("200");
});

test("a damaged, foreign or newer backup changes nothing", async () => {
  const file = await takeBackup();
  const bytes = readFileSync(file);
  const text = gunzipSync(bytes).toString();
  const { owner, teamId } = await shareTeam(api.url);
  for (const [content, cause] of [
    [bytes.subarray(0, -20), "unexpected end of file"],
    [Buffer.from("a letter"), "incorrect header check"],
    [gzipSync("{}\n"), "not a backup of this server"],
    [gzipSync(text.replace(/"format":\d+/, '"format":9999')), "newer version"],
    [gzipSync(`${text}["users",{}]\n`), "violates not-null"],
  ]) {
    writeFileSync(file, content);
    await expect(restoreBackup(db, file)).rejects.toThrow(cause);
    expect(outcome(await owner.changes(teamId))).toBe("200");
  }
  await expect(restoreBackup(db, `${file}.missing`)).rejects.toThrow("no such file");
});

test("a backup is private, overwrites no file, and says why it could not be written", async () => {
  const file = await takeBackup();
  expect(statSync(file).mode & 0o077).toBe(0);
  await expect(writeBackup(db, file)).rejects.toThrow("exists already");
  await expect(writeBackup(db, join(tempFolder(), "missing", "backup.gz"))).rejects.toThrow("no such file");
});
