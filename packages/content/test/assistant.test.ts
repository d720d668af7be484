import { adviceRequestSchema } from "@coach/domain/api";
import { formationsFor } from "@coach/domain/formations";
import fc from "fast-check";
import { advise } from "../src/assistant";
import { readNotes } from "../src/assistant/notes";

const ask = (request) => advise(adviceRequestSchema.parse({ kind: "tactics", ...request }));
const section = (text, title) => text.split("\n\n").find((block) => block.startsWith(title)) ?? "";
const points = (text) => text.split("\n").filter((line) => line.startsWith("• "));
const [HURT, WATCH] = ["Where to hurt them", "What to watch"];
const UNKNOWN = "Not understood";

test.each([
  ["strengths", "fast wingers", WATCH, "quick wingers"],
  ["strengths", "Schneller Stürmer, kaum zu stoppen", WATCH, "quick forwards"],
  ["strengths", "small quick forwards", WATCH, "quick forwards"],
  ["strengths", "not fast", HURT, "Raise the tempo"],
  ["strengths", "nicht schnell, aber kopfballstark", HURT, "Raise the tempo"],
  ["strengths", "nicht schnell, aber kopfballstark", WATCH, "on the ground"],
  ["strengths", "weder schnell noch groß", HURT, "high balls"],
  ["strengths", "not fast or tall", HURT, "high balls"],
  ["strengths", "not only fast", WATCH, "their pace"],
  ["strengths", "never give up", WATCH, "final whistle"],
  ["strengths", "fast nie müde", WATCH, "last the whole match"],
  ["strengths", "don’t concede from corners", WATCH, "cheap fouls"],
  ["strengths", "give you no time on the ball", WATCH, "Beat their press"],
  ["strengths", "their No. 10", WATCH, "key player"],
  ["strengths", "fast but poor keeper", HURT, "Shoot early"],
  ["strengths", "KURZE PAESSE", WATCH, "Stay compact"],
  ["weaknesses", "not fast", HURT, "Raise the tempo"],
  ["weaknesses", "Langsame Innenverteidiger", HURT, "slow defenders"],
  ["weaknesses", "weak left back", HURT, "down our right"],
  ["weaknesses", "rechte Seite", HURT, "down our left"],
  ["weaknesses", "kein Pressing", HURT, "time on the ball"],
  ["weaknesses", "nervös unter Druck", HURT, "Press high"],
  ["weaknesses", "can't defend crosses", HURT, "Cross early"],
  ["weaknesses", "slow but strong in the air", WATCH, "on the ground"],
  ["weaknesses", "bauen in der zweiten Halbzeit ab", HURT, "Keep them running"],
])("%s: %s", (field, typed, title, advice) => {
  expect(section(ask({ [field]: typed }), title)).toContain(advice);
});

test("a denied quality gives no warning, and a denied weakness no plan", () => {
  expect(ask({ strengths: "not fast" })).not.toContain(WATCH);
  expect(ask({ weaknesses: "not slow" })).not.toContain(HURT);
});

test("it lists what it did not understand, as typed", () => {
  const text = ask({ formation: "6-6-6", strengths: "Purple socks and corners; фланги", weaknesses: "none" });
  expect(section(text, UNKNOWN)).toBe("Not understood, so left out: 6-6-6, Purple socks, фланги");
  expect(ask({ strengths: "purple socks" })).toContain("This is general advice");
  expect(ask({ strengths: "corners" })).not.toMatch(/general advice|Not understood/);
});

test.each([3, 4, 5, 6, 7, 8, 9, 10, 11])("every usual formation at %i a side has advice", (playersASide) => {
  const formations = formationsFor(playersASide).map(({ name }) => name);
  const answers = formations.map((formation) => ask({ formation, playersASide }));
  for (const answer of answers) expect(answer).not.toMatch(/general advice|Not understood/);
  // 4-5-1 is a 4-1-4-1 by another name.
  expect(new Set(answers).size).toBeGreaterThanOrEqual(formations.length - 1);
});

test.each([
  ["4231", "4-2-3-1", 11],
  ["1:4:4:2", "4-4-2", 11],
  ["4–4–2 mit Raute", "4-1-2-1-2", 11],
  ["U11, 1-2-3-1", "2-3-1", 7],
  ["1-2-1", "1-2-1", 5],
  ["1-2-2", "2-2", 5],
  ["diamond", "1-2-1", 5],
])("%s is read as %s", (formation, name, playersASide) => {
  expect(ask({ opponent: "X", formation, playersASide })).toContain(`Against X (${name})`);
});

test("a back line alone is enough", () => {
  expect(ask({ formation: "Dreierkette" })).toContain("beside their back three");
});

test("two formations are compared line by line, unless their sizes differ", () => {
  expect(ask({ formation: "4-3-3", ownFormation: "4-4-2" })).toMatch(/4 against 3.*\n.*2 against 3 in central/);
  expect(ask({ formation: "4-4-2", ownFormation: "4-3-3" })).toMatch(/4 against 2.*\n.*3 against 2 in central/);
  expect(ask({ formation: "3-1-2", ownFormation: "2-3-1" })).toContain("2 against 2. Nobody is spare");
  expect(ask({ formation: "2-3-1", ownFormation: "4-3-3" })).toContain("not compared");
});

test("children get a shorter speech of their own, and are not told to head", () => {
  const request = { formation: "2-3-1", strengths: "counters", weaknesses: "small" };
  expect(ask(request)).toContain("headers");
  expect(ask({ ...request, ageGroup: "U11" })).not.toMatch(/head|high balls/);
  expect(ask({ ...request, kind: "speech" })).toMatch(/First: .*\nSecond: .*counters\.\nThird: /);
  expect(ask({ ...request, kind: "speech", ageGroup: "U9" })).toMatch(/Second: .*\n\n.*have fun/);
});

test.each(["en", "de"])("punk changes the wording in %s, and not the advice", (language) => {
  const request = { language, opponent: "SV Ost", formation: "3-5-2", strengths: "Ecken", weaknesses: "Torwart" };
  const [normal, punk] = [ask(request), ask({ ...request, tone: "punk" })];
  expect(punk).not.toBe(normal);
  expect(points(punk)).toEqual(points(normal));
  const [speech, punkSpeech] = ["normal", "punk"].map((tone) =>
    ask({ ...request, kind: "speech", tone }).split("\n\n"),
  );
  expect(punkSpeech[0]).not.toBe(speech[0]);
  expect(punkSpeech[1]).toBe(speech[1]);
});

test("a German answer has no English in it", () => {
  const request = { language: "de", opponent: "SV Ost", formation: "442", ownFormation: "433", strengths: "tall" };
  for (const kind of ["tactics", "speech"]) expect(ask({ ...request, kind })).not.toMatch(/\b(the|their|and|you)\b/i);
});

test("any text gets an answer", () => {
  const typed = (maxLength) => fc.string({ unit: "binary", maxLength });
  const request = fc.record({
    formation: fc.stringMatching(/^[\d\-: ]{0,12}$/),
    strengths: typed(200),
    weaknesses: typed(200),
  });
  fc.assert(
    fc.property(request, (each) => points(ask(each)).length > 0 && !/undefined|NaN/.test(ask(each))),
    { seed: 1 },
  );
});

test.each([
  [
    "Lost 2-1 there. They play 4-3-3, dangerous corners but slow defenders.",
    "4-3-3",
    "dangerous corners",
    "slow defenders",
  ],
  [
    "Their left back pushes high and is slow to return. Play our fast winger.",
    "",
    "",
    "Their left back pushes high and is slow to return",
  ],
  ["Spielen 3-5-2. In der 2. Halbzeit müde.", "3-5-2", "", "In der 2. Halbzeit müde"],
  ["Nr. 9 ist schnell und der Torwart unsicher", "", "Nr. 9 ist schnell", "der Torwart unsicher"],
  ["Stärken: Konter, Ecken\nSchwächen: linke Seite\nKunstrasen", "", "Konter, Ecken", "linke Seite"],
  ["Not quick; never tire; trouble against fast wingers", "", "never tire", "Not quick, trouble against fast wingers"],
  [`${"very ".repeat(100)}fast. Tall. Tall.`, "", "Tall", ""],
])("notes %# fill the question", (notes, formation, strengths, weaknesses) => {
  expect(readNotes(notes)).toEqual({ formation, strengths, weaknesses });
});
