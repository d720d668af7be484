import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { predictionsSchema } from "@coach/domain/api";
import { fixtures } from "../src/db/schema";
import { loadFixtures } from "../src/scripts/commands/loadFixtures";
import { removeFixtures } from "../src/scripts/commands/removeFixtures";
import { scorePredictions } from "../src/scripts/commands/scorePredictions";
import { writeBackup } from "../src/services/backup.service";
import { restoreBackup } from "../src/services/restore.service";
import { clientOf } from "./support/client";
import { startServer, tempFolder } from "./support/servers";

const { url, context } = await startServer();
const LEAGUE = JSON.parse(readFileSync(new URL("fixtures/made-up-league.json", import.meta.url), "utf8"));
const [ADLER, BORUSSIA] = [LEAGUE.matches[0].team1, LEAGUE.matches[0].team2];
const on = async (day) => predictionsSchema.parse((await clientOf(url).get(`/predictions?day=${day}`)).body);
const run = (command, argument) => command.run(context, [argument], new Set());
const match = (fields?) => ({ date: "2027-08-07", team1: ADLER, team2: BORUSSIA, ...fields });

function load(...contents) {
  const folder = tempFolder();
  for (const [index, content] of contents.entries()) {
    writeFileSync(join(folder, `${index}.json`), content.name ? JSON.stringify(content) : content);
  }
  return run(loadFixtures, contents.length > 1 ? folder : join(folder, "0.json"));
}

beforeEach(() => context.db.delete(fixtures));

test("with no data there is no match day, and a bad day is refused", async () => {
  expect((await clientOf(url).get("/predictions")).body).toEqual({
    fixtures: [],
    credit: expect.stringMatching(/CC0/),
  });
  for (const day of ["2027-02-30", "today", "0000-01-01"]) {
    expect((await clientOf(url).get(`/predictions?day=${day}`)).body).toMatchObject({ code: "invalid", field: "day" });
  }
});

test("today's fixtures have a forecast, a tip and a fact; without any, the next match day has", async () => {
  expect(await load(LEAGUE)).toBe("Made-up League 2026/27: 4 teams, 14 with a result, 4 to play");
  expect(await on("2027-01-13")).toMatchObject({
    day: "2027-01-13",
    fixtures: [
      {
        home: BORUSSIA,
        time: "15:30",
        forecast: { score: [0, 1], tip: { kind: "fewGoals" } },
        headToHead: { record: { home: 0, draw: 0, away: 3 }, fact: { kind: "winningRun", team: ADLER, count: 3 } },
      },
      { headToHead: { fact: { kind: "mostGoals", day: "2026-09-19", score: [3, 4] } } },
    ],
  });
  expect((await on("2027-01-14")).day).toBe("2027-01-23");
  expect((await on("2027-01-24")).fixtures).toEqual([]);
  expect(Object.keys((await on("2026-01-01")).fixtures[0])).toEqual(["competition", "time", "home", "away"]);
});

test("a new season is predicted from the league's last, and a cup only shares its meetings", async () => {
  await load(
    LEAGUE,
    { name: "Made-up League 2027-28", matches: [match()] },
    { name: "A Cup 2027", matches: [match()] },
  );
  const [cup, league] = (await on("2027-08-07")).fixtures;
  expect([cup.forecast, league.forecast.tip.kind]).toEqual([undefined, "home"]);
  expect(cup.headToHead).toEqual(league.headToHead);
});

test("loading again replaces the season, a backup carries it, and it can be removed", async () => {
  await load(LEAGUE);
  const moved = LEAGUE.matches.map((each) => ({ ...each, date: each.date.replace("2027-01-13", "2027-01-15") }));
  await load({ ...LEAGUE, matches: moved });
  const before = await on("2027-01-13");
  expect([before.day, await context.db.$count(fixtures)]).toEqual(["2027-01-15", 18]);

  const file = join(tempFolder(), "backup.gz");
  await writeBackup(context.db, file);
  await expect(run(removeFixtures, "Made-up")).rejects.toThrow(/no competition "Made-up"[\s\S]*League 2026\/27/);
  await run(removeFixtures, LEAGUE.name);
  expect((await on("2027-01-13")).fixtures).toEqual([]);
  await restoreBackup(context.db, file);
  expect(await on("2027-01-13")).toEqual(before);
});

test("a match day is worked out once, and again after each load or removal", async () => {
  const cup = { name: "Cup", matches: [match({ date: "2027-01-13" })] };
  const count = async () => (await on("2027-01-13")).fixtures.length;
  await load(LEAGUE);
  const first = await on("2027-01-13");
  await context.db.update(fixtures).set({ time: "00:00" });
  expect(await on("2027-01-13")).toEqual(first);
  await load(cup, LEAGUE);
  expect(await count()).toBe(3);
  await run(removeFixtures, "Cup");
  expect(await count()).toBe(2);
});

test("files are read as people save them", async () => {
  await load(LEAGUE);
  const expected = await on("2027-01-13");
  const text = JSON.stringify(LEAGUE, null, 2);
  for (const saved of [
    `\ufeff${text.replaceAll("\n", "\r\n")}`,
    Buffer.from(`\ufeff${text}`, "utf16le"),
    Buffer.from(text, "latin1"),
    text.normalize("NFD"),
    text.replace(ADLER, " adler  nordstadt. "),
    JSON.stringify(LEAGUE)
      .replace(/\{"ft":\[(\d),(\d)\]\}/g, '["$1",$2]')
      .replaceAll("{}", "null"),
  ]) {
    await load(saved);
    expect(await on("2027-01-13")).toEqual(expected);
  }
});

test("matches that were not played, are not drawn or come twice are left out and counted", async () => {
  const matches = [
    match({ date: "2027-08-01", score: { ft: [2, 0] }, status: " Awarded." }),
    match({ date: "2027-08-02", status: "postponed" }),
    match({ date: "2027-08-03", team1: "N.N.", team2: "N.N." }),
    match({ time: "9:30" }),
    match({ time: "9:30" }),
  ];
  expect(await load({ name: "Cup", matches })).toMatch(/0 with a result, 1 to play, 4 left out/);
  expect((await on("2027-08-01")).fixtures).toEqual([
    { competition: "Cup", time: "09:30", home: ADLER, away: BORUSSIA },
  ]);
});

test.each([
  ["<html>", "it is not JSON"],
  ["[]", 'the file must be an object with "name" and "matches"'],
  [[], "matches must hold a match"],
  [[match(), match({ date: "07.08.2027" })], 'match 2, date must be a day such as 2026-03-14, but is "07.08.2027"'],
  [[match({ team2: undefined })], "match 1, team2 must be a name, but is missing"],
  [[match({ score: { ft: [1, -1] } })], "match 1, score must be a number of goals, but is -1"],
  [[match({ team2: ADLER })], "plays itself"],
  [[match({ score: [1, 0] }), match({ score: [0, 0] })], "two different scores"],
])("bad file %# names its cause, and nothing of its folder is loaded", async (content, cause) => {
  await expect(load(LEAGUE, Array.isArray(content) ? { name: "Bad", matches: content } : content)).rejects.toThrow(
    cause,
  );
  expect(await context.db.$count(fixtures)).toBe(0);
});

test("score-predictions scores the matches that have enough results before them", async () => {
  await load(LEAGUE, { name: "Cup", matches: [match()] });
  expect(await run(scorePredictions, LEAGUE.name)).toMatch(/of 4 matches.*\n0\.\d{4} +the model.*\n0\.\d{4} +home/);
  await expect(run(scorePredictions, "Cup")).rejects.toThrow("no result with enough earlier ones");
});
