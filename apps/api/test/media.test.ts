import { randomUUID } from "node:crypto";
import { LIMITS } from "@coach/domain/api";
import { eq, sql } from "drizzle-orm";
import { media } from "../src/db/schema";
import { runUpkeep } from "../src/services/upkeep.service";
import { outcome, PNG, record, shareTeam, staffedTeam, stamp } from "./support/client";
import { startServer } from "./support/servers";

const api = await startServer({ MEDIA_QUOTA_MB: "6" });
const { db } = api.context;
const MB = 1024 * 1024;
const pngOf = (size) => Buffer.concat([PNG, Buffer.alloc(size - PNG.length, 0xfe)]);
const playerWith = (photoUri, second = 1) => record("p", { updatedAt: stamp(second), data: { photoUri } });
const deletedPlayer = (second) => record("p", { updatedAt: stamp(second), deletedAt: stamp(second) });
const storedIn = (teamId) => db.$count(media, eq(media.teamId, teamId));

async function letDaysPass(days) {
  await runUpkeep(api.context);
  await db.update(media).set({ unusedSince: sql`unused_since - make_interval(days => ${days})` });
  await runUpkeep(api.context);
}

test("an upload keeps the device's id, may be repeated, and cannot be overwritten", async () => {
  const { owner, staff, teamId } = await staffedTeam(api.url);
  const id = randomUUID();
  const first = await owner.upload({ teamId, id }, PNG);
  const second = await staff.upload({ teamId, id }, pngOf(200));
  expect([first.status, second.status, second.body]).toEqual([201, 200, { url: `/media/${id}` }]);
  const { body, headers } = await staff.get(first.body.url);
  expect(body).toEqual(PNG);
  expect(headers).toMatchObject({ "content-type": "image/png", "x-content-type-options": "nosniff" });
});

test("a file is judged by its content, not by its name or stated type", async () => {
  const { owner, teamId } = await shareTeam(api.url);
  for (const text of [
    "",
    "<html><script>1</script>",
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    "%PDF-1.7",
    "PK\x03\x04",
  ]) {
    expect(outcome(await owner.upload({ teamId }, Buffer.from(text)))).toBe("415 not_an_image");
  }
  const { url } = (await owner.upload({ teamId }, Buffer.from("ffd8ffe000104a46494600", "hex"))).body;
  expect((await owner.get(url)).headers["content-type"]).toBe("image/jpeg");
});

test("a form that is not an upload is refused", async () => {
  const { owner, teamId } = await shareTeam(api.url);
  expect(outcome(await owner.post("/media", { teamId }))).toBe("400 invalid");
  expect(outcome(await owner.upload({ teamId, id: "../../etc" }, PNG))).toBe("400 invalid");
  expect(outcome(await owner.open("post", "/media").attach("photo", PNG, "a.png"))).toBe("400 invalid");
  expect(outcome(await owner.open("post", "/media").type("multipart/form-data; boundary=x").send("--x\r\n"))).toBe(
    "400 invalid",
  );
});

test("5 MB is taken, and one byte more is not", async () => {
  const { owner, teamId } = await shareTeam(api.url);
  expect(outcome(await owner.upload({ teamId }, pngOf(LIMITS.mediaBytes + 1)))).toBe("413 too_large");
  const largest = pngOf(LIMITS.mediaBytes);
  const { url } = (await owner.upload({ teamId }, largest)).body;
  expect(largest.equals((await owner.get(url)).body)).toBe(true);
});

test("the quota holds against parallel uploads, and dropping a picture frees it", async () => {
  const { owner, teamId } = await shareTeam(api.url);
  const upload = () => owner.upload({ teamId }, pngOf(2.5 * MB));
  const replies = await Promise.all([upload(), upload(), upload()]);
  expect(replies.map(outcome).sort()).toEqual(["201", "201", "413 quota_exceeded"]);
  await owner.push(teamId, [playerWith(replies.find(({ ok }) => ok).body.url)]);
  await owner.push(teamId, [deletedPlayer(2)]);
  expect(outcome(await upload())).toBe("201");
});

test("an upload waits for its record, and is erased if none comes", async () => {
  const { owner, teamId } = await shareTeam(api.url);
  const awaited = (await owner.upload({ teamId }, PNG)).body.url;
  const forgotten = (await owner.upload({ teamId }, PNG)).body.url;
  await letDaysPass(6);
  expect((await owner.push(teamId, [playerWith(awaited)])).body.missingMedia).toBeUndefined();
  await letDaysPass(8);
  expect([(await owner.get(awaited)).status, (await owner.get(forgotten)).status]).toEqual([200, 404]);
  expect(await storedIn(teamId)).toBe(1);
});

test("a dropped picture is withheld at once, comes back on undo, and is erased after a week", async () => {
  const { owner, teamId } = await shareTeam(api.url);
  const id = randomUUID();
  const url = `/media/${id}`;
  expect((await owner.push(teamId, [playerWith(url)])).body.missingMedia).toEqual([id]);
  await owner.upload({ teamId, id }, PNG);
  await owner.push(teamId, [deletedPlayer(2)]);
  expect((await owner.get(url)).status).toBe(404);

  await letDaysPass(6);
  await owner.push(teamId, [playerWith(url, 3)]);
  expect((await owner.get(url)).body).toEqual(PNG);

  await owner.push(teamId, [playerWith(undefined, 4)]);
  await letDaysPass(8);
  expect(await storedIn(teamId)).toBe(0);
  expect((await owner.push(teamId, [playerWith(url, 5)])).body.missingMedia).toEqual([id]);
});

test("a picture stays while any record mentions it", async () => {
  const { owner, teamId } = await shareTeam(api.url);
  const { url } = (await owner.upload({ teamId }, PNG)).body;
  await owner.push(teamId, [playerWith(url), record("x", { type: "future", data: { deep: [{ url }] } })]);
  await owner.push(teamId, [deletedPlayer(2)]);
  await letDaysPass(8);
  expect((await owner.get(url)).status).toBe(200);
});

test("mentioning or uploading another team's id gives no access to that picture", async () => {
  const [ours, theirs] = [await shareTeam(api.url), await shareTeam(api.url)];
  const id = randomUUID();
  const { url } = (await ours.owner.upload({ teamId: ours.teamId, id }, PNG)).body;
  expect((await theirs.owner.push(theirs.teamId, [playerWith(url)])).body.missingMedia).toEqual([id]);
  expect((await theirs.owner.get(url)).status).toBe(404);
  await theirs.owner.upload({ teamId: theirs.teamId, id }, pngOf(100));
  expect([(await ours.owner.get(url)).body, (await theirs.owner.get(url)).body]).toEqual([PNG, pngOf(100)]);
});

test("an upload without a team is its uploader's until the uploader's record mentions it", async () => {
  const { owner, staff, teamId } = await staffedTeam(api.url);
  const { url } = (await owner.upload({}, PNG)).body;
  await staff.push(teamId, [playerWith(url)]);
  expect([(await owner.get(url)).status, (await staff.get(url)).status]).toEqual([200, 404]);
  await owner.push(teamId, [playerWith(url, 2)]);
  expect((await staff.get(url)).status).toBe(200);
});
