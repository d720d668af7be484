import { GRAPHIC_STYLES, GRAPHIC_TYPES, TEMPLATES, templatesFor } from "../src";
import { sampleBrand, sampleFacts } from "../src/samples";
import { draw, flatImage, rasterize, templateById, translator, wordsOn } from "./support";

const poster = templateById("floodlight-announcement-poster");
const withoutIds = (svg) => svg.replace(/g\w+-\d+/g, "");

test("every style has at least four compositions of every type, each with a name", () => {
  for (const style of GRAPHIC_STYLES) {
    for (const type of GRAPHIC_TYPES) {
      expect(TEMPLATES.filter((each) => each.style === style && each.type === type).length).toBeGreaterThanOrEqual(4);
    }
  }
  expect(new Set(TEMPLATES.map(({ id }) => id)).size).toBe(TEMPLATES.length);
  expect(new Set(TEMPLATES.map((template) => withoutIds(draw(template).svg))).size).toBe(TEMPLATES.length);
  for (const { name } of TEMPLATES) expect(translator("de")(`graphics.templates.${name}`)).not.toContain("graphics.");
});

test("ten templates are free: one for whatever there is to say", () => {
  expect(TEMPLATES.filter(({ free }) => free)).toHaveLength(10);
  for (const { purpose } of TEMPLATES)
    expect(templatesFor(sampleFacts(purpose)).filter(({ free }) => free)).toHaveLength(1);
});

test("a template refuses facts that are not for it", () => {
  expect(() => draw(poster, { facts: sampleFacts("cancellation") })).toThrow("cannot draw cancellation facts");
});

test.each(TEMPLATES)("$id is plain, compact SVG with a place for a photo, a sponsor and edits", (template) => {
  const brand = { ...sampleBrand, sponsors: ["data:sponsor"] };
  const { svg, editable, photoTravel } = draw(template, { brand, photo: { href: "data:photo", width: 4, height: 3 } });
  const allowed = ["svg", "defs", "g", "path", "image", "clipPath", "linearGradient", "radialGradient", "stop"];
  expect(allowed).toEqual(expect.arrayContaining([...new Set(svg.match(/(?<=<)\w+/g))]));
  expect(svg.length).toBeLessThan(160_000);
  expect(svg.match(/data:\w+/g)).toEqual(["data:photo", "data:sponsor"]);
  expect(photoTravel).toBeDefined();
  expect(editable.length).toBeGreaterThan(0);
  for (const { key } of editable) {
    expect(translator("en")(`graphics.fields.${key}`)).not.toContain("graphics.");
    expect(wordsOn(draw(template, { edits: { [key]: "Xyzzy" } }))).toMatch(/xyzzy/i);
  }
});

test("an emptied text is hidden, and can still be edited", () => {
  const drawing = draw(poster, { edits: { headline: "" } });
  expect(wordsOn(drawing)).not.toContain("MATCH");
  expect(drawing.editable).toContainEqual({ key: "headline", text: "" });
});

test("two drawings share no id, and are otherwise the same", () => {
  const [first, second] = [draw(poster).svg, draw(poster).svg];
  for (const id of first.match(/id="[^"]+"/g)) expect(second).not.toContain(id);
  expect(withoutIds(first)).toBe(withoutIds(second));
});

test("markup, emoji and other scripts come out as typed, and stay text", () => {
  const brand = { ...sampleBrand, crest: 'x"/><script>' };
  const drawing = draw(poster, { brand, facts: sampleFacts("announcement", "<b>&\u0000 نادي الهلال 👨‍👩‍👧") });
  expect(wordsOn(drawing)).toContain("<B>& نادي الهلال 👨‍👩‍👧");
  expect(drawing.svg).toContain(">\u200fنادي الهلال\u200f</text>");
  expect(drawing.svg).not.toMatch(/<b>|<script/i);
  expect(rasterize(drawing.svg, 54).width).toBe(54);
});

test("numbers and brackets stay with a name in another script, and the next name stands apart", () => {
  const { svg } = draw(poster, { edits: { place: "ملعب 3 (ب) · Щёлково-2" } });
  expect(svg.match(/[^>]+(?=<\/text>)/g)).toEqual(["\u200fملعب 3 (ب)\u200f", "ЩЁЛКОВО-2"]);
});

test("each emoji stands whole in a place of its own", () => {
  const emoji = ["👨‍👩‍👧", "🇩🇪", "1️⃣", "👍🏽", "❤️", "⚽"];
  const { svg } = draw(poster, { edits: { place: `${emoji.join("")} Park™` } });
  const runs = [...svg.matchAll(/<text x="([\d.]+)"[^>]*>([^<]*)/g)];
  expect(runs.map(([, , text]) => text)).toEqual(emoji);
  const steps = runs.slice(1).map(([, x], index) => x - runs[index][1]);
  for (const step of steps) expect(step).toBeCloseTo(steps[0], 0);
});

test("a youth team's silhouettes are children up to U15", () => {
  const shield = templateById("floodlight-player-card-shield");
  const drawn = (ageGroup) => withoutIds(draw(shield, { brand: { ...sampleBrand, ageGroup } }).svg);
  expect(drawn("U15")).toBe(drawn("U9"));
  expect(drawn("U16")).toBe(drawn(undefined));
  expect(drawn("U15")).not.toBe(drawn("U16"));
});

test("a Greek name stays in one piece, and a Vietnamese one needs no system font", () => {
  const cover = templateById("programme-announcement-cover");
  expect(draw(cover, { facts: sampleFacts("announcement", "Ολυμπιακός") }).svg).toContain(">Ολυμπιακός</text>");
  expect(draw(cover, { facts: sampleFacts("announcement", "Nguyễn Việt") }).svg).not.toContain("<text");
});

test("a photo covers its frame however it is moved and zoomed", () => {
  const href = flatImage("#00ff00");
  const greenPixels = (placing) => {
    const { svg } = draw(templateById("programme-announcement-cover"), {
      photo: { href, width: 8, height: 8, ...placing },
    });
    const { pixels } = rasterize(svg, 108);
    return pixels.filter((value, at) => at % 4 === 1 && value > 250 && pixels[at - 1] < 5).length;
  };
  expect(greenPixels({})).toBeGreaterThan(3000);
  for (const placing of [{ offsetY: 1 }, { zoom: 3, offsetX: -9, offsetY: 9 }, { zoom: 0.1 }]) {
    expect(greenPixels(placing) / greenPixels({})).toBeCloseTo(1, 1);
  }
});

test.each([
  ["1. FC Köln II", "KÖL"],
  ["SpVgg Greuther Fürth", "GF"],
  ["Sportfreunde Siegen", "S"],
  ["PSV", "PSV"],
])("%s gets the monogram %s", (name, monogram) => {
  const { texts } = draw(poster, { facts: sampleFacts("announcement", name) });
  expect(texts.filter(({ ornament }) => ornament).map(({ text }) => text)).toEqual(["GRÜ", monogram]);
});
