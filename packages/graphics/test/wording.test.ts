import { captionFor, isBadNews, pageCount, TEMPLATES, templatesFor } from "../src";
import { sampleBrand, sampleFacts } from "../src/samples";
import { bareFacts, linesOf, longBrand, longFacts } from "./cases";
import { draw, templateById, translator, VOICES, wordsOn } from "./support";

const caption = (facts, voice = "en") => captionFor(facts, sampleBrand, translator(voice));
const match = (homeAway, competition) => ({ day: "2027-05-09", opponent: { name: "Ajax" }, homeAway, competition });
const result = (where, competition, us, them, penalties) => ({
  type: "result",
  match: match(where, competition),
  score: { us, them },
  penalties,
});
const everyPicture = (facts, request) =>
  templatesFor(facts).map((template) => wordsOn(draw(template, { facts, ...request })));

test.each([
  [result("home", "District League", 3, 1), "Home win", "Three points stay at home.", "Heimsieg"],
  [result("away", "Kreisliga A", 3, 1), "Away win", "Three points on the road.", "Auswärtssieg"],
  [result("home", "Friendly", 3, 1), "Home win", "A win to savour.", "Heimsieg"],
  [result(undefined, undefined, 3, 1), "Victory", "A win to savour.", "Gewonnen"],
  [result("home", "League Cup", 3, 1), "Cup win", "A cup tie to remember.", "Sieg im Pokal"],
  [result("away", "Kreisliga A", 2, 2), "All square", "The points are shared.", "Remis"],
  [result("away", "Kreispokal", 2, 2), "All square", "Honours even at the whistle.", "Remis"],
  [result("home", "Kreisliga A", 0, 1), "Heads high", "Not our day. On we go.", "Kopf hoch"],
  [
    result("home", "Kreispokal", 1, 1, { us: 4, them: 3 }),
    "Shoot-out win",
    "Nerves of steel from the spot.",
    "Sieg vom Punkt",
  ],
  [result("home", "Kreispokal", 1, 1, { us: 3, them: 4 }), "Heads high", "Beaten only from the spot.", "Kopf hoch"],
])("result %# has the words of its outcome", (facts, verdict, story, german) => {
  const frontPage = templateById("programme-result-front-page");
  expect(wordsOn(draw(frontPage, { facts }))).toContain(`${verdict} ${story}`);
  expect(wordsOn(draw(frontPage, { facts, voice: "de" }))).toContain(german);
  expect(caption(facts)).toContain(story);
});

test("away from home, the hosts and their goals come first", () => {
  const facts = {
    ...result("away", "Cup", 7, 7, { us: 5, them: 4 }),
    goals: [{ side: "us", scorer: "Lee", minute: 9, ownGoal: true }],
  };
  expect(caption(facts)).toBe(
    "Nerves of steel from the spot.\nAjax 7–7 SV Grünwald 09 · 4–5 on penalties\nOur goals: Lee (o.g.) 9’\n\n#UpTheGrünwald",
  );
  expect(caption(result("away", "", 7, 4), "de")).toContain("Ajax 4:7 SV Grünwald 09");
  for (const type of ["result", "score"]) {
    for (const words of everyPicture({ ...result("away", "League", 7, 4), type, moment: "live" })) {
      expect(words).toMatch(/Ajax.*Grünwald 09/i);
      expect(words).toMatch(/\b4\b.*\b7\b/);
    }
  }
});

test("a goal against us is not cheered", () => {
  const facts = { ...sampleFacts("score"), goals: [{ side: "them", minute: 3 }] };
  expect(caption(facts)).toMatch(/^Goal against · Minute 3/);
  expect(caption(facts, "de-Punk")).toMatch(/^Gegentor/);
});

test("no flags wave over a cancellation, a goal against us or a defeat", () => {
  const shootOut = (us, them) => result("home", "Cup", 1, 1, { us, them });
  const conceded = { ...sampleFacts("score"), goals: [{ side: "them" }] };
  const bad = [sampleFacts("cancellation"), conceded, result("away", "", 0, 1), shootOut(3, 4)];
  const other = [sampleFacts("score"), sampleFacts("noScore"), result("away", "", 1, 1), shootOut(4, 3)];
  expect([...bad, ...other].filter(isBadNews)).toEqual(bad);
});

test("seven a side is no eleven", () => {
  const facts = { ...sampleFacts("lineup"), lines: linesOf([1, 2, 3, 1]) };
  for (const words of everyPicture(facts)) expect(words).toMatch(/Starting 7/i);
  for (const words of everyPicture(facts, { voice: "de" })) expect(words).toMatch(/Unsere 7/i);
});

test("a result without a score gives away no goal and no outcome", () => {
  const facts = { ...sampleFacts("result"), score: undefined };
  for (const words of [...everyPicture(facts), caption(facts)])
    expect(words).not.toMatch(/Weidner|\bwin\b|points|\d–\d/i);
});

test("a birthday shows an adult's age, and never a child's", () => {
  const facts = { type: "birthday", player: { name: "Mia K." } };
  for (const words of [...everyPicture({ ...facts, age: 17 }), caption({ ...facts, age: 17 })])
    expect(words).not.toContain("17");
  expect(everyPicture({ ...facts, age: 18 }).join()).toContain("18");
});

test("a short name keeps the squad's mark", () => {
  const facts = longFacts("result");
  expect(wordsOn(draw(templateById("terrace-result-curve"), { facts, brand: longBrand }))).toContain("BORUSSIA U13");
});

test("a long schedule is spread evenly over pages, and loses no match", () => {
  const entries = Array.from({ length: 11 }, (_, index) => ({ ...match("home"), team: `U${index + 7}` }));
  const facts = { type: "schedule", entries };
  expect(pageCount(facts)).toBe(3);
  for (const template of templatesFor(facts)) {
    const pages = [0, 1, 2].map((page) => wordsOn(draw(template, { facts, page })).match(/\bU\d+/g));
    expect(pages.map((teams) => teams.length)).toEqual([4, 4, 3]);
    expect(pages.flat()).toEqual(entries.map(({ team }) => team));
  }
});

test("only one weekend's matches are called a weekend", () => {
  const schedule = (...days) => ({ type: "schedule", entries: days.map((day) => ({ ...match("home"), day })) });
  expect(everyPicture(schedule("2027-05-07", "2027-05-09"))[0]).toContain("OUR WEEKEND");
  expect(everyPicture(schedule("2027-05-09", "2027-05-15"))[0]).toContain("NEXT MATCHES");
});

test("captions follow the language and tone", () => {
  const facts = { type: "announcement", match: { ...match("home"), time: "15:00" } };
  expect(caption(facts, "de")).toBe(
    "Spieltag! SV Grünwald 09 – Ajax. Kommt vorbei und feuert uns an!\nSonntag, 9. Mai · 15:00\n\n#UpTheGrünwald",
  );
  expect(caption(facts, "en-Punk")).toContain("Get off the sofa");
});

test.each(VOICES)("no caption in %s shows a gap or a key", (voice) => {
  for (const purpose of new Set(TEMPLATES.map((template) => template.purpose))) {
    expect(caption(bareFacts(purpose), voice)).not.toMatch(/undefined|graphics\.|{{|\u200b| · $|· ·/m);
  }
});
