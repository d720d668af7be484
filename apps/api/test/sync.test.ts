import { changesResponseSchema, compareVersions, LIMITS, pushResponseSchema, VIEWER_TYPES } from "@coach/domain/api";
import fc from "fast-check";
import { outcome, pullAll, record, shareTeam, staffedTeam, stamp } from "./support/client";
import { startServer } from "./support/servers";

const api = await startServer();

const statuses = ({ body }) => body.results.map(({ status, code }) => code ?? status);
const many = (count, fields?) => Array.from({ length: count }, (_, index) => record(`r${index}`, fields));

describe("push", () => {
  test("the latest version wins, a replay is harmless, and the loser is sent the winner", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    const newer = record("p", { updatedAt: stamp(2), seen: { b: stamp(0) }, data: { number: 9 } });
    expect(statuses(await owner.push(teamId, [record("p")]))).toEqual(["applied"]);
    expect(statuses(await owner.push(teamId, [newer]))).toEqual(["applied"]);
    const { body } = await owner.push(teamId, [newer, record("p"), record("p", { type: "consent" })]);
    expect(pushResponseSchema.parse(body).results).toEqual([
      { status: "duplicate" },
      { status: "stale", winner: newer },
      { status: "applied" },
    ]);
  });

  test("the database orders versions as the shared function does, in one push or in several", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    const version = fc.record({
      updatedAt: fc.integer({ min: 0, max: 1 }).map(stamp),
      device: fc.string({ unit: fc.constantFrom(..."aAbZ09-_ ~"), minLength: 1, maxLength: 3 }),
    });
    const histories = fc.sample(fc.tuple(version, version, version), { seed: 1, numRuns: 160 });
    const round = (index) => histories.map((versions, id) => record(`apart${id}`, versions[index]));
    for (const index of [0, 1, 2]) await owner.push(teamId, round(index));
    await owner.push(
      teamId,
      histories.flatMap((versions, id) => versions.map((each) => record(`together${id}`, each))),
    );

    const stored = new Map((await pullAll(owner, teamId)).records.map((each) => [each.id, each]));
    histories.forEach((versions, id) => {
      const latest = versions.toSorted(compareVersions).at(-1);
      expect(stored.get(`apart${id}`)).toMatchObject(latest);
      expect(stored.get(`together${id}`)).toMatchObject(latest);
    });
  });

  test("one bad record in 500 lets 499 land", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    const pushed = many(500).with(250, record("bad", { updatedAt: "yesterday" }));
    expect(statuses(await owner.push(teamId, pushed))).toEqual(Array(500).fill("applied").with(250, "invalid"));
    expect((await pullAll(owner, teamId)).records).toEqual(pushed.toSpliced(250, 1));
  });

  test("each kind of bad record is rejected with its code", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    const ahead = (ms) => new Date(Date.now() + ms).toISOString();
    const cases = [
      [null, "invalid"],
      ["text", "invalid"],
      [record(""), "invalid"],
      [record("x", { type: "a b" }), "invalid"],
      [record("x", { device: "a\nb" }), "invalid"],
      [record("x", { data: [] }), "invalid"],
      [record("x", { updatedAt: "2020-02-30T00:00:00.000Z" }), "invalid"],
      [record("x", { updatedAt: "2020-01-01T00:00:00Z" }), "invalid"],
      [record("x", { seen: { b: 1 } }), "invalid"],
      [record("x", { data: { text: "ü".repeat(LIMITS.recordBytes / 2) } }), "too_large"],
      [record("x", { updatedAt: ahead(60 * 60_000) }), "clock"],
      [record("x", { updatedAt: ahead(4 * 60_000), seen: null, deletedAt: null }), "applied"],
    ];
    const reply = await owner.push(
      teamId,
      cases.map(([pushed]) => pushed),
    );
    expect(statuses(reply)).toEqual(cases.map(([, expected]) => expected));
    expect(changesResponseSchema.parse((await owner.changes(teamId)).body).records).toHaveLength(1);
  });

  test("data nested deeper than the stack is rejected alone", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    const deep = `${"[".repeat(30_000)}${"]".repeat(30_000)}`;
    const body = JSON.stringify({ teamId, records: [record("a", { data: { deep: "HERE" } }), record("b")] });
    const reply = await owner.open("post", "/sync/push").type("json").send(body.replace('"HERE"', deep));
    expect(statuses(reply)).toEqual(["invalid", "applied"]);
  });

  test("any text, unknown types and unknown fields come back as they were sent", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    const texts = ["nul\0", "half\ud83d", "⚽ Größe", "line\nbreak", "'); drop table records; --", '{"a",\\}', " "];
    const pushed = texts.map((text) => record(text, { type: "future", extra: text, data: { [text]: text } }));
    expect(statuses(await owner.push(teamId, pushed))).toEqual(texts.map(() => "applied"));
    expect(statuses(await owner.push(teamId, pushed))).toEqual(texts.map(() => "duplicate"));
    expect((await pullAll(owner, teamId)).records).toEqual(pushed);
  });

  test("a delete is a version, and a later edit revives the record", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    const deleted = record("p", { updatedAt: stamp(2), deletedAt: stamp(2) });
    await owner.push(teamId, [deleted]);
    expect(statuses(await owner.push(teamId, [record("p")]))).toEqual(["stale"]);
    expect((await pullAll(owner, teamId)).records).toEqual([deleted]);
    await owner.push(teamId, [record("p", { updatedAt: stamp(3) })]);
    expect((await pullAll(owner, teamId)).records).toEqual([record("p", { updatedAt: stamp(3) })]);
  });

  test("a push beyond the limits is refused whole, and an empty one is fine", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    expect(outcome(await owner.push(teamId, many(501)))).toBe("413 too_large");
    expect(outcome(await owner.push(teamId, many(40, { data: { text: "x".repeat(60_000) } })))).toBe("413 too_large");
    expect((await owner.push(teamId, [])).body.results).toEqual([]);
    expect((await pullAll(owner, teamId)).records).toEqual([]);
  });
});

describe("changes", () => {
  test("pages miss nothing while records change between them", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    await owner.push(teamId, many(5));
    const first = (await owner.changes(teamId, { limit: 2 })).body;
    expect(first).toMatchObject({ records: many(2), more: true });
    await owner.push(teamId, [record("r0", { updatedAt: stamp(2) }), record("r3", { updatedAt: stamp(2) })]);
    const rest = await pullAll(owner, teamId, { since: first.cursor, limit: 2 });
    expect(rest.records.map(({ id }) => id)).toEqual(["r2", "r4", "r0", "r3"]);
    expect((await owner.changes(teamId, { since: rest.cursor })).body).toMatchObject({
      records: [],
      cursor: rest.cursor,
    });
  });

  test("an edit with an old stamp still reaches a device that is up to date", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    await owner.push(teamId, [record("new", { updatedAt: stamp(50) })]);
    const { cursor } = await pullAll(owner, teamId);
    await owner.push(teamId, [record("old")]);
    expect((await pullAll(owner, teamId, { since: cursor })).records).toEqual([record("old")]);
  });

  test("a page of large records ends early, and is compressed", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    const large = many(90, { data: { text: "x".repeat(60_000) } });
    for (const start of [0, 30, 60]) await owner.push(teamId, large.slice(start, start + 30));
    const { body, headers } = await owner.changes(teamId);
    expect([body.records.length, body.more, headers["content-encoding"]]).toEqual([70, true, "gzip"]);
    expect((await pullAll(owner, teamId)).records).toHaveLength(90);
  });

  test("a viewer receives only the types meant for viewers", async () => {
    const { owner, viewer, teamId } = await staffedTeam(api.url);
    const types = ["note", ...VIEWER_TYPES, "matchPlan", "transfer", "playerNote"];
    await owner.push(
      teamId,
      types.map((type) => record("x", { type })),
    );
    expect((await pullAll(viewer, teamId, { limit: 1 })).records.map(({ type }) => type)).toEqual(VIEWER_TYPES);
  });

  test("a position that the log does not hold is answered with reset, and changes nothing", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    const other = await shareTeam(api.url);
    const own = (await owner.push(teamId, [record("a")])).body.mark;
    const foreign = (await other.owner.push(other.teamId, [record("a")])).body.mark;
    const { cursor } = await pullAll(other.owner, other.teamId);
    for (const standing of [{ mark: foreign }, { since: cursor, mark: own }, { since: stamp(1) }, { mark: "\0" }]) {
      expect(outcome(await owner.changes(teamId, standing))).toBe("409 reset");
      expect(outcome(await owner.push(teamId, [record("b")], standing))).toBe("409 reset");
    }
    expect((await pullAll(owner, teamId, { mark: own })).records).toEqual([record("a")]);
  });

  test("a cursor issued under another role is answered with reset", async () => {
    const { owner, viewer, teamId, path } = await staffedTeam(api.url);
    const { cursor } = await pullAll(viewer, teamId);
    await owner.call("patch", `${path}/members/${viewer.id}`, { role: "staff" });
    expect(outcome(await viewer.changes(teamId, { since: cursor }))).toBe("409 reset");
  });
});

describe("waiting", () => {
  test("a poll answers at the first change that its caller may see", async () => {
    const { owner, viewer, teamId } = await staffedTeam(api.url);
    const poll = viewer.changes(teamId, { since: (await pullAll(viewer, teamId)).cursor, wait: 30 });
    await api.untilPolled(teamId);
    await owner.push(teamId, [record("secret", { type: "note" })]);
    await owner.push(teamId, [record("p")]);
    expect((await poll).body.records).toEqual([record("p")]);
  });

  test("a woken poll gives the page that a pull gives, also when the push is more than a page", async () => {
    const { owner, staff, teamId } = await staffedTeam(api.url);
    await owner.push(teamId, [record("r1", { updatedAt: stamp(9) })]);
    for (const [second, limit] of [
      [2, 1000],
      [3, 2],
    ]) {
      const since = (await pullAll(staff, teamId)).cursor;
      const poll = staff.changes(teamId, { since, limit, wait: 30 });
      await api.untilPolled(teamId);
      await owner.push(teamId, many(4, { updatedAt: stamp(second) }));
      const { records, cursor, more } = (await poll).body;
      expect(records).toHaveLength(Math.min(3, limit));
      expect((await staff.changes(teamId, { since, limit })).body).toMatchObject({ records, cursor, more });
    }
  });

  test("a poll without news ends empty", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    expect((await owner.changes(teamId, { wait: 0.05 })).body).toMatchObject({ records: [], more: false });
  });

  test("a member who is removed hears of it on the waiting poll", async () => {
    const { owner, staff, teamId, path } = await staffedTeam(api.url);
    const poll = staff.changes(teamId, { wait: 30 });
    await api.untilPolled(teamId);
    await owner.call("delete", `${path}/members/${staff.id}`);
    expect(outcome(await poll)).toBe("404 removed");
  });

  test("one watch serves many teams, and says of a stranger's team only to ask for it", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    await owner.post("/sync/teams", { teamId: "second" });
    const standingIn = async (id) => ({ teamId: id, since: (await pullAll(owner, id)).cursor });
    const teams = [await standingIn(teamId), await standingIn("second")];
    const watch = owner.post("/sync/watch", { teams, wait: 30 });
    await api.untilPolled("second");
    await owner.push("second", [record("p")]);
    expect((await watch).body).toEqual({ changed: ["second"] });

    const stranger = (await shareTeam(api.url)).owner;
    expect((await stranger.post("/sync/watch", { teams })).body).toEqual({ changed: [teamId, "second"] });
  });

  test("stopping the server answers the waiting polls", async () => {
    const { owner, teamId } = await shareTeam(api.url);
    const poll = owner.changes(teamId, { wait: 30 });
    await api.untilPolled(teamId);
    await api.stop();
    expect(outcome(await poll)).toBe("200");
  });
});
