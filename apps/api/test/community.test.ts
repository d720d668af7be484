import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { builtinDrills } from "@coach/content/drills";
import { COMMUNITY_LIMITS, drillContentSchema, drillPageSchema } from "@coach/domain/api";
import { drills } from "../src/db/schema";
import { termsOf } from "../src/lib/drillTerms";
import { dismissReports, removeDrill, reports } from "../src/scripts/commands/moderation";
import { writeBackup } from "../src/services/backup.service";
import { restoreBackup } from "../src/services/restore.service";
import { clientOf, outcome, PASSWORD, signUp } from "./support/client";
import { startServer, tempFolder } from "./support/servers";

const api = await startServer();
const { db } = api.context;
const [ann, ben, cem] = await Promise.all(["Ann", "Ben", "Cem"].map((name) => signUp(api.url, name)));

const RONDO = {
  title: "Rondo",
  description: "Keep the ball.",
  focus: "circulation",
  minPlayers: 6,
  maxPlayers: 10,
  durationMin: 15,
  diagram: { pitch: "grid", items: [{ kind: "player", side: "us", label: "1", x: 20, y: 20 }] },
};

const publish = async (author, fields?) => (await author.post("/drills", { ...RONDO, ...fields })).body;
const page = async (reader, query?) => (await reader.open("get", "/drills").query(query ?? {})).body;
const titles = async (reader, query?) => (await page(reader, query)).drills.map(({ title }) => title);
const likesOf = async ({ id }) => (await cem.get(`/drills/${id}`)).body.likes;

/** Rows straight into the table, two to a millisecond, the last one newest. */
function seed(author, count, fieldsOf = (_index) => ({})) {
  const rows = Array.from({ length: count }, (_, index) => {
    const content = drillContentSchema.parse({ ...RONDO, title: `Drill ${index}`, ...fieldsOf(index) });
    const publishedAt = new Date(Date.UTC(2020, 0, 1) + Math.floor(index / 2));
    const row = { authorId: author.id, key: `${index}`, author: "", likes: index % 3, publishedAt };
    return { ...row, content, terms: termsOf(content) };
  });
  return db.insert(drills).values(rows);
}

beforeEach(() => db.delete(drills));

test("a published drill shows its content and chosen name, and nothing of the account or a team", async () => {
  const extras = { teamId: "t", source: "mine", likes: 99, email: ann.email };
  const response = await ann.post("/drills", { ...RONDO, ...extras, key: "own-id", author: " Coach\nA " });
  expect([response.status, response.body.key]).toEqual([201, "own-id"]);
  const { id } = response.body;
  const seen = { ...RONDO, id, role: "main", minAge: 6, maxAge: 20, author: "Coach A", likes: 0, liked: false };
  expect(await page(ben)).toEqual({ drills: [seen] });
  expect((await ben.get(`/drills/${id}`)).body).toEqual(seen);
  expect((await publish(ann)).author).toBe("");
});

test("every route needs an account", async () => {
  const drill = `/drills/${(await publish(ann)).id}`;
  const routes = {
    get: ["/drills", "/drills/mine", drill],
    post: ["/drills", `${drill}/like`, `${drill}/report`, `${drill}/hide-author`],
    delete: ["/drills/mine/key", "/drills/hidden-authors"],
  };
  for (const [method, paths] of Object.entries(routes)) {
    for (const path of paths) expect(outcome(await clientOf(api.url).call(method, path))).toBe("401 unauthorized");
  }
});

test("bad input is refused at its field", async () => {
  const drawing = (...items) => ({ diagram: { pitch: "grid", items } });
  const zigzag = (count) => ({
    kind: "dribble",
    points: Array.from({ length: count }, (_, at) => [(at % 2) * 100, 0]),
  });
  for (const [field, fields] of [
    ["title", { title: "x".repeat(61) }],
    ["title", { title: "  " }],
    ["title", { title: "nul\0" }],
    ["title", { title: "half \ud83d" }],
    ["description", { description: "Write to ann@example.org" }],
    ["description", { description: "x".repeat(4001) }],
    ["author", { author: ann.email.slice(-20) }],
    ["maxPlayers", { maxPlayers: 5 }],
    ["maxPlayers", { maxPlayers: 1e9 }],
    ["key", { key: "a/b" }],
    ["diagram", drawing(zigzag(33))],
    ["diagram", drawing(zigzag(32), zigzag(32))],
    ["diagram", drawing(...Array(121).fill({ kind: "cone", x: 1, y: 1 }))],
    ["diagram", drawing({ kind: "player", side: "us", label: "\0", x: 1, y: 1 })],
    ["diagram.items.0.x", drawing({ kind: "cone", x: 101, y: 1 })],
  ]) {
    const { status, body } = await ann.post("/drills", { ...RONDO, ...fields });
    expect([status, body.field]).toEqual([400, field]);
  }
  expect(outcome(await ann.post("/drills", { ...RONDO, padding: "x".repeat(70_000) }))).toBe("413 too_large");
  for (const query of ["age=x", "focus=y", "view=z", "after=1", `after=9999999999_2020-01-01T00:00:00Z_${ann.id}`]) {
    expect(outcome(await ann.get(`/drills?${query}`))).toBe("400 invalid");
  }
  for (const id of ["nonsense", randomUUID()])
    expect(outcome(await ann.post(`/drills/${id}/like`))).toBe("404 not_found");
  expect(await titles(ann)).toEqual([]);
  expect((await publish(ann, { title: "⚽".repeat(60) })).title).toHaveLength(60);
});

test("a copy of any built-in drill can be published, and an unreadable drill does not spoil its page", async () => {
  const copies = builtinDrills().map((drill) => ({ ...drill, title: "Copy", description: drill.description.de }));
  expect(copies.filter((copy) => !drillContentSchema.safeParse(copy).success)).toEqual([]);
  const good = await publish(ann);
  expect(drillPageSchema.parse({ drills: [null, { ...good, diagram: { pitch: "moon" } }, good] }).drills).toEqual([
    good,
  ]);
});

test("publishing under one key lands once, also in a race, and an update keeps the likes", async () => {
  const replies = await Promise.all(Array.from({ length: 6 }, () => ann.post("/drills", { ...RONDO, key: "k" })));
  expect(replies.map(outcome).sort()).toEqual(["200", "200", "200", "200", "200", "201"]);
  const { id } = replies[0].body;
  await ben.post(`/drills/${id}/like`);
  expect(await publish(ann, { key: "k", title: "Box" })).toMatchObject({ id, title: "Box", likes: 1 });
  expect((await ann.get("/drills/mine")).body.published).toEqual([{ key: "k", likes: 1 }]);

  await publish(ben, { key: "k", title: "Ben's" });
  for (const _repeat of [1, 2]) expect(outcome(await ben.call("delete", "/drills/mine/k"))).toBe("200");
  expect(await titles(cem, { search: "box" })).toEqual(["Box"]);
  await ann.call("delete", "/drills/mine/k");
  expect(await titles(cem)).toEqual([]);
});

test("an author cannot pass the limit of drills, but can still update one", async () => {
  await seed(ann, COMMUNITY_LIMITS.drillsOfAnAuthor - 1);
  const replies = await Promise.all([1, 2, 3].map(() => ann.post("/drills", RONDO)));
  expect(replies.map(outcome).sort()).toEqual(["201", "413 quota_exceeded", "413 quota_exceeded"]);
  expect(outcome(await ann.post("/drills", { ...RONDO, key: "0" }))).toBe("200");
});

test("each account likes a drill once, also in a race, and never its own", async () => {
  const drill = await publish(ann);
  const like = async (fan) => outcome(await fan.post(`/drills/${drill.id}/like`));
  expect(await like(ann)).toBe("409 own_drill");
  const outcomes = await Promise.all([ben, cem, ben, cem, ben, cem].map(like));
  expect(outcomes.sort()).toEqual(["200", "200", ...Array(4).fill("409 already_liked")]);
  expect((await page(ben)).drills).toMatchObject([{ likes: 2, liked: true }]);
  expect((await page(ann)).drills).toMatchObject([{ likes: 2, liked: false }]);
});

test("filters and search narrow the list as in the library", async () => {
  await publish(ann, { title: "Übersteiger", focus: "oneVsOne", minAge: 9, maxAge: 11 });
  await publish(ben, { title: "Big game", description: "It's 100% fun\\", minPlayers: 12, maxPlayers: 22 });
  expect(await titles(cem, { focus: "oneVsOne", age: 11, players: 10 })).toEqual(["Übersteiger"]);
  expect(await titles(cem, { age: 12 })).toEqual(["Big game"]);
  expect(await titles(cem, { players: 11 })).toEqual([]);
  expect(await titles(cem, { search: "ball U\u0308BER" })).toEqual(["Übersteiger"]);
  expect(await titles(cem, { search: "it's 100% \\ ' & | ! :* \0" })).toEqual(["Big game"]);
  expect(await titles(cem, { search: "#age9" })).toEqual([]);
  expect(await titles(ann, { view: "own" })).toEqual(["Übersteiger"]);
});

test("pages hold every match once and in order, whether matches are common or rare", async () => {
  await seed(ann, 900, (index) => ({
    focus: index % 10 ? "circulation" : "goals",
    description: index % 36 ? "" : "rare",
  }));
  for (const [reader, query, count] of [
    [ben, { focus: "goals" }, 90],
    [ben, { focus: "goals", view: "popular" }, 90],
    [ben, { search: "rare" }, 25],
    [ann, { search: "rare", view: "own" }, 25],
  ]) {
    const all = [];
    let after: string | undefined;
    do {
      const { drills, next } = await page(reader, { ...query, after });
      all.push(...drills);
      after = next;
    } while (after);
    const ranks = all.map(({ title, likes }) => (query.view === "popular" ? likes * 1000 : 0) + Number(title.slice(6)));
    expect([ranks.length, new Set(ranks).size]).toEqual([count, count]);
    expect(ranks).toEqual([...ranks].sort((a, b) => b - a));
  }
  const first = await page(ben);
  const second = await page(ben, { after: first.next });
  expect(new Set([...first.drills, ...second.drills].map(({ id }) => id)).size).toBe(40);
});

test("a hidden author is hidden from that reader alone, until shown again", async () => {
  const [{ id }] = [await publish(ann), await publish(ann)];
  expect(outcome(await ann.post(`/drills/${id}/hide-author`))).toBe("409 own_drill");
  await ben.post(`/drills/${id}/hide-author`);
  expect([await titles(ben), await titles(ben, { search: "rondo" })]).toEqual([[], []]);
  expect((await ben.get("/drills/mine")).body.hiddenAuthors).toBe(1);
  expect(await titles(cem)).toHaveLength(2);
  await ben.call("delete", "/drills/hidden-authors");
  expect(await titles(ben)).toHaveLength(2);
});

test("the operator sees reports, and removes a drill or keeps it", async () => {
  const operate = (command, ...args) => command.run(api.context, args, new Set());
  const [fine, bad] = [await publish(ann), await publish(ann, { title: "Buy boots", description: "Cheap\nboots" })];
  for (const reader of [ben, ben, cem]) await reader.post(`/drills/${bad.id}/report`, { reason: "spam" });
  await ben.post(`/drills/${fine.id}/report`, { reason: "unsafe" });
  expect(outcome(await cem.post(`/drills/${fine.id}/report`, { reason: "dull" }))).toBe("400 invalid");
  expect([await titles(ben), await titles(cem)]).toEqual([[], ["Rondo"]]);
  expect(await operate(reports)).toBe(
    `${bad.id}  2 spam\n  "Buy boots" by "" (${ann.email})\n  "Cheap\\nboots"\n\n` +
      `${fine.id}  1 unsafe\n  "Rondo" by "" (${ann.email})\n  "Keep the ball."`,
  );

  await operate(removeDrill, bad.id);
  await operate(dismissReports, fine.id);
  expect([await operate(reports), await titles(ann)]).toEqual(["No drill is reported.", ["Rondo"]]);
  await expect(operate(removeDrill, "typo")).rejects.toThrow("There is no published drill typo.");
  await expect(operate(dismissReports, fine.id)).rejects.toThrow("There are no reports");
});

test("a backup holds the community, and a deleted account takes its drills, likes and reports along", async () => {
  const leaver = await signUp(api.url);
  const [kept, own] = [await publish(ann, { title: "Grün ⚽" }), await publish(leaver)];
  for (const fan of [leaver, ben]) await fan.post(`/drills/${kept.id}/like`);
  await leaver.post(`/drills/${kept.id}/report`, { reason: "spam" });
  await ben.post(`/drills/${own.id}/hide-author`);
  const before = await page(ben, { search: "grün" });
  const file = join(tempFolder(), "backup.gz");
  await writeBackup(db, file);
  await db.delete(drills);
  await restoreBackup(db, file);
  expect([await page(ben), await page(ben, { search: "grün" }), await likesOf(kept)]).toEqual([before, before, 2]);

  expect(outcome(await leaver.call("delete", "/auth/account", { password: PASSWORD }))).toBe("200");
  expect([await titles(cem), await likesOf(kept)]).toEqual([["Grün ⚽"], 1]);
  expect(await reports.run(api.context, [], new Set())).toBe("No drill is reported.");
  expect((await ben.get("/drills/mine")).body.hiddenAuthors).toBe(0);
});

test("publishing is rate-limited for each account", async () => {
  const { url } = await startServer({ RATE_LIMITS: "on" });
  const [eager, calm] = [await signUp(url), await signUp(url)];
  for (let count = 0; count < 30; count++) await publish(eager);
  expect([(await publish(eager)).code, (await publish(calm)).title]).toEqual(["rate_limited", "Rondo"]);
});
