import { removeRecord, setRecord } from "@coach/domain";
import { NewerFormatError, openLocalStore } from "../src";
import { createMemoryDriver } from "./support/memoryDriver";

const NOON = Date.parse("2027-03-01T12:00:00Z");

async function open() {
  const driver = await createMemoryDriver();
  const clock = { time: NOON };
  const store = await openLocalStore({ driver, newId: () => "phone", now: () => clock.time });
  const changes = [];
  store.subscribe((change) => changes.push(change));
  return { driver, clock, store, changes };
}
const player = (id, fields, options?) => setRecord("team", "player", id, fields, options);
const dataOf = async (store, filter?) => Object.fromEntries((await store.load(filter)).map((r) => [r.id, r.data]));

test("an edit merges onto the stored fields, clears undefined ones and keeps unknown ones", async () => {
  const { store } = await open();
  await store.write([player("a", { firstName: "Ada", number: 4, fromNewerApp: { x: [1] } })]);
  await store.write([player("a", { lastName: "Berg", number: undefined })]);
  expect(await dataOf(store)).toEqual({ a: { firstName: "Ada", lastName: "Berg", fromNewerApp: { x: [1] } } });
});

test("an edit that changes nothing writes nothing", async () => {
  const { store, changes } = await open();
  await store.write([player("a", { firstName: "Ada" })]);
  const undo = await store.write([
    player("a", { firstName: "Ada", number: undefined }),
    player("a", { firstName: "Eve" }, { ifAbsent: true }),
    removeRecord("team", "player", "never"),
  ]);
  expect(undo).toEqual([]);
  expect(changes).toHaveLength(1);
});

test("the returned edits undo a change, a creation and a delete", async () => {
  const { store } = await open();
  await store.write([player("a", { firstName: "Ada" }), player("b", { firstName: "Bo" })]);
  const before = await dataOf(store);
  const undo = await store.write([
    player("a", { number: 1 }),
    player("a", { number: 2, firstName: "A" }),
    removeRecord("team", "player", "b"),
    player("c", { firstName: "Cy" }),
  ]);
  expect(Object.keys(await dataOf(store))).toEqual(["a", "c"]);
  await store.write(undo);
  expect(await dataOf(store)).toEqual(before);
});

test("a later edit revives a deleted record, and ifAbsent starts it afresh", async () => {
  const { store } = await open();
  await store.write(["a", "b"].flatMap((id) => [player(id, { firstName: id }), removeRecord("team", "player", id)]));
  await store.write([player("a", { number: 1 }), player("b", { number: 2 }, { ifAbsent: true })]);
  expect(await dataOf(store)).toEqual({ a: { firstName: "a", number: 1 }, b: { number: 2 } });
});

test("stamps rise when the clock goes back, and generated writes take the earliest one", async () => {
  const { store, clock, changes } = await open();
  await store.write([player("a", { number: 1 }, { generated: true })]);
  await store.write([player("a", { number: 2 })]);
  clock.time -= 3_600_000;
  await store.write([player("a", { number: 3 })]);
  clock.time += 7_200_000;
  await store.write([player("a", { number: 4 }, { generated: true })]);
  expect(changes.map(({ records }) => Date.parse(records[0].updatedAt))).toEqual([0, NOON, NOON + 1, NOON + 2]);
});

test("a failed write changes nothing, tells no listener and does not block the queue", async () => {
  const { store, driver, changes } = await open();
  const { exec } = driver;
  driver.exec = (sql) => (sql === "COMMIT" ? Promise.reject(new Error("disk full")) : exec(sql));
  await expect(store.write([player("a", { firstName: "Ada" })])).rejects.toThrow("disk full");
  driver.exec = exec;
  await Promise.all(["b", "c"].map((id) => store.write([player(id, { firstName: id })])));
  expect(Object.keys(await dataOf(store))).toEqual(["b", "c"]);
  expect(changes).toHaveLength(2);
});

test("any text survives, with NUL, half an emoji and SQL in it", async () => {
  const { store } = await open();
  const firstName = "\0\ud83d'); DROP TABLE records; -- ⚽😀\\\"";
  await store.write([player(firstName, { firstName })]);
  await store.write([player(firstName, { number: 1 })]);
  expect((await store.load()).map(({ data }) => data)).toEqual([{ firstName, number: 1 }]);
});

test("filters by team, type and id prefix, the prefixes through the index", async () => {
  const { store, driver } = await open();
  await store.write([
    ...["e1:a", "e1:b", "e10:a", "e2:😀"].map((id) => setRecord("team", "attendance", id, {})),
    player("e1:p", {}),
    setRecord("other", "attendance", "e1:z", {}),
  ]);
  const ids = async (filter) => (await store.load(filter)).map(({ id }) => id);
  expect(await ids({ types: ["player"] })).toEqual(["e1:p"]);
  expect(await ids({ teamId: "other" })).toEqual(["e1:z"]);
  expect(await ids({ idPrefixes: [] })).toEqual([]);
  const all = jest.spyOn(driver, "all");
  const filter = { teamId: "team", types: ["attendance"], idPrefixes: ["e2:", "e1:", "e1:a"] };
  expect(await ids(filter)).toEqual(["e1:a", "e1:b", "e2:😀"]);
  const [sql, params] = all.mock.calls[0];
  expect(JSON.stringify(await driver.all(`EXPLAIN QUERY PLAN ${sql}`, params))).toContain("id>? AND id<?");

  all.mockClear();
  expect(await ids({ types: ["attendance"] })).toEqual(["e1:z", "e10:a", "e1:a", "e1:b", "e2:😀"]);
  const [byType, types] = all.mock.calls[0];
  expect(JSON.stringify(await driver.all(`EXPLAIN QUERY PLAN ${byType}`, types))).toContain("team_id=? AND type=?");
});

test("forgetting a team drops only its rows", async () => {
  const { store, changes } = await open();
  await store.write([player("a", {}), setRecord("other", "player", "b", {})]);
  await store.forgetTeam("team");
  expect(Object.keys(await dataOf(store))).toEqual(["b"]);
  expect(changes[1]).toEqual({ records: [], forgottenTeamId: "team" });
});

test("keeps its device id, and refuses a database of a newer app", async () => {
  const { driver } = await open();
  expect((await openLocalStore({ driver, newId: () => "other" })).database.device).toBe("phone");
  await driver.exec("PRAGMA user_version = 99");
  await expect(openLocalStore({ driver, newId: () => "other" })).rejects.toBeInstanceOf(NewerFormatError);
});
