import { setRecord } from "@coach/domain";
import { createClub, playersOf, remove, set, statusOf } from "./support/club";
import { createPhone } from "./support/phone";

/** Ben edits first and offline, Ann later, and then Ben comes back. */
async function benLoses(benEdits, annEdits) {
  const club = await createClub();
  const { ann, ben, settle } = club;
  ben.online = false;
  await benEdits(ben);
  await settle();
  await annEdits(ann);
  ben.online = true;
  await settle();
  const { replaced } = await statusOf(ben);
  const restore = () => ben.engine.restore(replaced.map(({ serial }) => serial)).then(settle);
  return { ...club, replaced, restore };
}

test("an edit reaches the other phone without waiting for the next poll", async () => {
  const { time, ann, ben } = await createClub();
  await set(ann, "p", { number: 2 });
  await time.pass(100);
  expect((await playersOf(ben)).p.number).toBe(2);
});

test("restoring reapplies only the loser's fields", async () => {
  const { ann, ben, replaced, restore } = await benLoses(
    (ben) => set(ben, "p", { number: 9 }),
    (ann) => set(ann, "p", { firstName: "Pia-Marie" }),
  );
  expect(replaced).toMatchObject([{ fields: ["number"], data: { number: 9 }, current: { number: 1 } }]);
  await restore();
  expect(await playersOf(ann)).toEqual({ p: { firstName: "Pia-Marie", number: 9 } });
  expect([(await statusOf(ann)).replaced, (await statusOf(ben)).replaced]).toEqual([[], []]);
});

test("an edit that lost to a delete brings the whole record back", async () => {
  const { ann, restore } = await benLoses(
    (ben) => set(ben, "p", { number: 9 }),
    (ann) => remove(ann, "p"),
  );
  await restore();
  expect(await playersOf(ann)).toEqual({ p: { firstName: "Pia", number: 9 } });
});

test("a delete that lost to an edit can be repeated, and carries no data", async () => {
  const { ann, server, replaced, restore } = await benLoses(
    (ben) => remove(ben, "p"),
    (ann) => set(ann, "p", { number: 2 }),
  );
  expect(replaced).toMatchObject([{ deleted: true }]);
  await restore();
  expect(await playersOf(ann)).toEqual({});
  expect(server.records("a").find(({ id }) => id === "p").data).toEqual({});
});

test("two coaches who made the same change are not told of a conflict", async () => {
  const change = (phone) => set(phone, "p", { number: 5 });
  expect((await benLoses(change, change)).replaced).toEqual([]);
});

test("an earlier hand edit beats a later generated write", async () => {
  const { ann } = await benLoses(
    (ben) => set(ben, "p", { number: 9 }),
    (ann) => set(ann, "p", { number: 2 }, { generated: true }),
  );
  expect((await playersOf(ann)).p.number).toBe(9);
});

test("an edit that a colleague built upon is offered back when a third version replaces both", async () => {
  const { time, server, ann, ben, settle } = await createClub();
  const cem = await createPhone("cem", time, server);
  await time.until(cem.engine.join({ syncId: "a" })).then(settle);
  cem.online = false;
  await set(ann, "p", { number: 7 }).then(settle);
  await set(ben, "p", { lastName: "Berg" }).then(settle);
  await set(cem, "p", { skill: 5 });
  cem.online = true;
  await settle();
  expect((await statusOf(ann)).replaced).toMatchObject([{ fields: ["number"] }]);
  expect((await statusOf(ben)).replaced).toMatchObject([{ fields: ["lastName"] }]);
});

test("a stamp from a clock a year ahead is mended, so later edits by others still win", async () => {
  const { time, server, ann, ben, settle } = await createClub();
  ben.skewMs = 365 * 86_400_000;
  const editedAt = time.now;
  await set(ben, "p", { number: 9 }).then(settle);
  const { updatedAt } = server.records("a").find(({ id }) => id === "p");
  expect(Math.abs(Date.parse(updatedAt) - editedAt)).toBeLessThan(1000);
  await set(ann, "p", { number: 2 }).then(settle);
  expect((await playersOf(ben)).p.number).toBe(2);
  expect((await statusOf(ben)).replaced).toEqual([]);
});

test("a bad record is rejected alone, stays visible, and goes once it is mended", async () => {
  const { ann, ben, settle } = await createClub();
  await set(ben, "huge", { lastName: "x".repeat(3_000_000) });
  await set(ben, "i".repeat(500), { number: 1 });
  await set(ben, "fine", { number: 3 }).then(settle);
  expect(Object.keys(await playersOf(ann))).toEqual(["fine", "p"]);
  const { waiting, rejected } = await statusOf(ben);
  expect([waiting, rejected.map(({ code }) => code).sort()]).toEqual([0, ["invalid", "too_large"]]);
  await set(ben, "huge", { lastName: "Kurz" }).then(settle);
  expect((await playersOf(ann)).huge).toEqual({ lastName: "Kurz" });
});

test("the undo copy of a delete is erased after 30 days", async () => {
  const { ann, settle } = await createClub();
  await remove(ann, "p").then(settle);
  expect(await ann.store.load({ deleted: true })).toMatchObject([{ id: "p", data: { firstName: "Pia" } }]);
  ann.engine.close();
  ann.skewMs = 31 * 86_400_000;
  await ann.launch().then(settle);
  await set(ann, "p", { number: 2 });
  expect(await playersOf(ann)).toEqual({ p: { number: 2 } });
});

test("a mended stamp stays above an earlier edit whose request arrives late", async () => {
  const { time, server, ann, ben, settle } = await createClub();
  ben.online = false;
  await set(ben, "p", { number: 2 }).then(settle);
  const late = ben.requests.findLast(({ path }) => path === "/sync/push");
  ben.skewMs = 3_600_000;
  await set(ben, "p", { number: 3 });
  ben.skewMs = 7_200_000;
  ben.online = true;
  await settle();
  await time.until(server.handle("ben", late)).then(settle);
  expect((await playersOf(ann)).p.number).toBe(3);
});

test("a discarded edit gives way to the server's version, one that came in meanwhile included", async () => {
  const { time, ann, ben, settle } = await createClub();
  ben.online = false;
  await set(ann, "p", { number: 4 }).then(settle);
  await set(ben, "p", { lastName: "x".repeat(70_000) });
  await set(ben, "huge", { lastName: "x".repeat(70_000) });
  ben.online = true;
  await settle();
  await time.until(ben.engine.discardRejected("a", (await statusOf(ben)).rejected));
  expect(await playersOf(ben)).toEqual({ p: { firstName: "Pia", number: 4 } });
  expect(await statusOf(ben)).toMatchObject({ rejected: [], replaced: [], unsentEdits: 0 });
});

test("a copied phone and its original do not hide each other's edits", async () => {
  const { time, server, ben, settle } = await createClub();
  const copy = await createPhone("copy", time, server, ben);
  copy.online = false;
  await set(copy, "p", { number: 9 }).then(settle);
  await set(ben, "p", { skill: 1 }).then(settle);
  await set(ben, "p", { skill: 2 }).then(settle);
  copy.online = true;
  await settle();
  expect((await statusOf(copy)).replaced).toMatchObject([{ fields: ["number"], by: ben.store.database.device }]);
});

test("a copied phone is not told of a conflict when a colleague builds on the original's edits", async () => {
  const { time, server, ann, ben, settle } = await createClub();
  await ann.signIn("eve");
  const copy = await createPhone("copy", time, server, ann);
  await settle();
  await set(ben, "p", { number: 2 }).then(settle);
  expect([(await playersOf(copy)).p.number, (await statusOf(copy)).replaced]).toEqual([2, []]);
});

test("a restore between two parcels of one long push is noticed, and nothing is lost", async () => {
  const { server, ann, ben, settle } = await createClub();
  ben.engine.setForeground(false);
  const backup = server.backup();
  const { handle } = server;
  let pushes = 0;
  server.handle = (userId, request) => {
    if (request.path === "/sync/push" && ++pushes === 2) server.restore(backup);
    return handle(userId, request);
  };
  await ben.store.write(Array.from({ length: 1200 }, (_, id) => setRecord("a", "player", `n${id}`, { number: id })));
  await settle();
  ben.engine.setForeground(true);
  await settle();
  expect(Object.keys(await playersOf(ann))).toHaveLength(1201);
  expect((await statusOf(ben)).waiting).toBe(0);
});

test("an unsent stamp from the future, copied to another phone, hides no later edit of the original", async () => {
  const { time, server, ben, settle } = await createClub();
  Object.assign(ben, { online: false, skewMs: 3_600_000 });
  await set(ben, "p", { skill: 1 }).then(settle);
  const copy = await createPhone("copy", time, server, ben);
  copy.online = false;
  await set(ben, "p", { number: 9 });
  ben.online = true;
  await settle();
  await set(copy, "p", { lastName: "Berg" });
  copy.online = true;
  await settle();
  expect((await statusOf(ben)).replaced).toMatchObject([{ fields: ["number"] }]);
});
