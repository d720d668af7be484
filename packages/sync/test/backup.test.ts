import { readFileSync } from "node:fs";
import { readEntity } from "@coach/domain";
import fc from "fast-check";
import {
  BackupError,
  createSyncEngine,
  exportRecords,
  importRecords,
  NewerFormatError,
  neededMediaIds,
  openLocalStore,
  readBackupFile,
  sharedMediaIds,
  writeBackupFile,
} from "../src";
import { createClub, playersOf, remove, set, statusOf } from "./support/club";
import { createMemoryDriver } from "./support/memoryDriver";
import { createPhone } from "./support/phone";
import { createVirtualTime } from "./support/virtualTime";

const fixture = (name) => readFileSync(`${__dirname}/fixtures/${name}`, "utf8");
const BACKUP = fixture("backup-format-1.json");
const open = async (driver?) => openLocalStore({ driver: driver ?? (await createMemoryDriver()), newId: () => "new" });

async function expectWholeTeam(store) {
  const entities = (await store.load()).map(readEntity);
  expect(entities).toHaveLength(20);
  expect(entities).not.toContain(undefined);
  expect(await playersOf({ store })).toMatchObject({ p: { firstName: "Zoë", number: 8 } });
  expect(await store.load({ teamId: "a", deleted: true })).toMatchObject([{ id: "gone" }]);
}

test("a backup of format 1 opens whole, and importing it twice changes nothing", async () => {
  const store = await open();
  const backup = readBackupFile(BACKUP);
  expect(await importRecords(store, backup.teams)).toBe(20);
  await expectWholeTeam(store);
  expect([Object.keys(backup.media), backup.settings.language]).toEqual([["crest-0001"], "de"]);
  expect(await importRecords(store, backup.teams)).toBe(0);
  expect(readBackupFile(writeBackupFile({ ...backup, teams: await exportRecords(store) }))).toEqual(backup);
});

test.each([1, 2])(
  "a phone database of format %i opens whole: queue, losers, another account's team",
  async (format) => {
    const driver = await createMemoryDriver();
    await driver.exec(fixture(`database-format-${format}.sql`));
    const store = await open(driver);
    await expectWholeTeam(store);
    expect([...(await sharedMediaIds(store))]).toEqual(["crest-0001"]);
    expect([...(await neededMediaIds(store, { undoable: false }))]).toEqual(["crest-0001"]);
    const engine = createSyncEngine({ store, timers: createVirtualTime(1) });
    expect((await engine.status()).teams.a).toMatchObject({ role: "staff", waiting: 1, replaced: [{ id: "p" }] });
    await engine.signIn({ id: "eve", email: "eve@example.org" }, () => new Promise(() => undefined));
    expect(await store.load({ types: ["team"] })).toMatchObject([{ data: { name: "Second team" } }]);
  },
);

test("a file that is cut short or has one character changed is refused", () => {
  const position = fc.nat(BACKUP.length - 2);
  fc.assert(
    fc.property(position, fc.boolean(), (at, cut) => {
      const damaged = BACKUP.slice(0, at) + (cut ? "" : (BACKUP[at] === "x" ? "y" : "x") + BACKUP.slice(at + 1));
      // The name of the first key is the one thing that nothing depends on.
      fc.pre(at > '{"kind'.length);
      expect(() => readBackupFile(damaged)).toThrow(BackupError);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("another kind of file, and a backup of a newer app, are told apart", () => {
  expect(() => readBackupFile("name;number\nZoë;7")).toThrow("notABackup");
  expect(() => readBackupFile(BACKUP.replace('"format":1', '"format":2'))).toThrow(NewerFormatError);
});

test("an old backup undoes no newer edit, and revives what was deleted only in a team that is not shared", async () => {
  const { time, ann, ben, settle } = await createClub();
  await set(ann, "q", { number: 2 }).then(settle);
  const teams = await exportRecords(ann.store);
  await set(ann, "p", { number: 5 });
  await remove(ann, "q").then(settle);
  expect(await importRecords(ben.store, teams)).toBe(0);
  await time.until(ann.engine.stopSharing("a"));
  await importRecords(ann.store, teams);
  expect(await playersOf(ann)).toEqual({ p: { firstName: "Pia", number: 5 }, q: { number: 2 } });
});

test("a viewer who restores a backup on a new phone and signs in has nothing unsent, pictures included", async () => {
  const { time, server, ann, ben, settle } = await createClub();
  await set(ann, "p", { photoUri: "/media/photo-0001" }).then(settle);
  server.setRole("a", "ben", "viewer");
  const newPhone = await createPhone("new", time, server);
  await importRecords(newPhone.store, await exportRecords(ben.store));
  await newPhone.signIn("ben").then(settle);
  expect(await statusOf(newPhone)).toMatchObject({ role: "viewer", unsentEdits: 0, rejected: [] });
});
