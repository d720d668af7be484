import { readFileSync } from "node:fs";
import { formationsFor } from "@coach/domain/formations";
import { FORMATS, layoutProblems, TEMPLATES } from "../src";
import { sampleBrand, sampleFacts } from "../src/samples";
import { bareFacts, linesOf, longBrand, longFacts } from "./cases";
import { draw, VOICES, wordsOn } from "./support";

const formats = Object.keys(FORMATS);
const forPurpose = (purpose) => TEMPLATES.filter((template) => template.purpose === purpose);

function problemsOf(template, request) {
  return formats.flatMap((format) => {
    const drawing = draw(template, { ...request, format });
    const debris = `${wordsOn(drawing)} ${drawing.svg}`.match(/undefined|NaN|Infinity|\[object|graphics\.\w|{{/i) ?? [];
    return [...layoutProblems(drawing, format), ...debris].map((problem) => `${template.id} ${format}: ${problem}`);
  });
}

describe.each(TEMPLATES)("$id", (template) => {
  test("holds ordinary facts in every language and tone", () => {
    expect(VOICES.flatMap((voice) => problemsOf(template, { voice }))).toEqual([]);
  });

  test("holds long and accented names, 12:10, twelve scorers and sponsors", () => {
    const request = { facts: longFacts(template.purpose), brand: { ...longBrand, sponsors: ["data:,"] } };
    expect(["en", "de"].flatMap((voice) => problemsOf(template, { ...request, voice }))).toEqual([]);
  });

  test("closes up around missing facts", () => {
    const request = { facts: bareFacts(template.purpose), brand: { name: "Kickers", colors: sampleBrand.colors } };
    expect(["en", "de"].flatMap((voice) => problemsOf(template, { ...request, voice }))).toEqual([]);
  });
});

test.each([3, 4, 5, 6, 7, 8, 9, 10, 11])("every formation of %i a side shows all its players", (size) => {
  for (const { name, places } of formationsFor(size)) {
    const heights = [...new Set(places.map(({ y }) => y))];
    const lines = linesOf(heights.map((y) => places.filter((place) => place.y === y).length));
    const facts = { ...sampleFacts("lineup"), formation: name, lines, noKeeper: places[0].position !== "GK" };
    for (const template of forPurpose("lineup")) {
      const drawing = draw(template, { facts, format: "square" });
      const drawn = wordsOn(drawing).toUpperCase().replace(/\s/g, "");
      expect(layoutProblems(drawing, "square").map((problem) => `${template.id} ${name}: ${problem}`)).toEqual([]);
      for (const { shortName } of lines.flat()) expect(drawn).toContain(shortName.toUpperCase().replace(/\s/g, ""));
    }
  }
});

test.each([0, 2, 3, 4])("a schedule holds %i entries", (count) => {
  const facts = { type: "schedule", entries: longFacts("schedule").entries.slice(0, count) };
  expect(forPurpose("schedule").flatMap((template) => problemsOf(template, { facts }))).toEqual([]);
});

test.each(["kickOff", "live", "goal", "halfTime", "fullTime"])("the moment %s fits in both languages", (moment) => {
  const facts = { ...sampleFacts("score"), moment, minute: 118 };
  const problems = forPurpose("score").flatMap((template) =>
    ["en", "de"].flatMap((voice) => problemsOf(template, { facts, voice })),
  );
  expect(problems).toEqual([]);
});

// CLUB_NAMES may name a file of more names, one a line, for a longer run.
const clubNames = process.env.CLUB_NAMES
  ? readFileSync(process.env.CLUB_NAMES, "utf8")
      .split("\n")
      .filter((line) => line.trim() && !line.startsWith("#"))
  : ["Íþróttabandalag Vestmannaeyja II", "SG Rhode/\u200bOlpe/\u200bDahl-Friedrichsthal U13", "Ολυμπιακός ⚽ <&> 東京"];

test.each(clubNames)("%s fits as an opponent, and keeps its last word", (name) => {
  const lastWord = name
    .trim()
    .split(/[\s/\u200b-]/)
    .at(-1)
    .normalize("NFC")
    .toUpperCase();
  for (const template of TEMPLATES.filter(({ purpose }) => ["announcement", "score", "result"].includes(purpose))) {
    const request = { facts: sampleFacts(template.purpose, name) };
    expect(problemsOf(template, request)).toEqual([]);
    expect(wordsOn(draw(template, request)).toUpperCase()).toContain(lastWord);
  }
});

test("the check itself sees text that collides, overflows or leaves a story's safe area", () => {
  const at = (text, y, size) => ({
    text,
    size,
    corners: [
      [0, y],
      [90, y],
      [90, y + 20],
      [0, y + 20],
    ],
  });
  expect(
    layoutProblems({ texts: [at("a", 300, 20), at("b", 310, 20), at("c", 400, 9), at("d", 260, 20)] }, "story"),
  ).toEqual(['"b" meets "a"', '"c" overflows: it fits only at 9 px', '"d" leaves the safe area']);
});
