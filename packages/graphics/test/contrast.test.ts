import fc from "fast-check";
import { brandPalette, FORMATS, suggestColors, TEMPLATES } from "../src";
import { contrast, toHex } from "../src/color/rgb";
import { sampleBrand } from "../src/samples";
import { draw, flatImage, rasterize, VOICES } from "./support";

const color = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)).map(toHex);
const pair = fc.tuple(color, color);
const HARD_PAIRS = [
  ["#d0102b", "#ffffff"],
  ["#ffdd00", "#111111"],
  ["#ffffff", "#ffffff"],
  ["#000000", "#000000"],
  ["#a50044", "#004d98"],
  ["#6cabdd", "#ffffff"],
  ["#ff7f00", "#00a650"],
  ["#d0102b", "#000000"],
];

const SHRINK = 5;
/** WCAG's large text, 18.7 bold points, on a phone that shows 1080 pixels as 390 points. */
const LARGE = 52;

/** The mean colour behind each stretch of a line, which is about as long as the line is high. */
function groundsBehind({ corners: [topLeft, topRight, , bottomLeft], size }, pixels, width) {
  const stretches = Math.ceil(Math.hypot(topRight[0] - topLeft[0], topRight[1] - topLeft[1]) / size / 1.5);
  const shares = [0.2, 0.35, 0.5, 0.65, 0.8];
  return Array.from({ length: stretches }, (_, stretch) => {
    const samples = shares.flatMap((along) =>
      shares.map((down) => {
        const [x, y] = topLeft.map(
          (start, axis) =>
            start + ((topRight[axis] - start) * (stretch + along)) / stretches + (bottomLeft[axis] - start) * down,
        );
        return (Math.floor(y / SHRINK) * width + Math.floor(x / SHRINK)) * 4;
      }),
    );
    return toHex(
      [0, 1, 2].map((channel) => samples.reduce((sum, at) => sum + pixels[at + channel], 0) / samples.length),
    );
  });
}

/** Draws the picture without its text, and compares each line's colour with the pixels where it stands. */
function faintTexts(template, request) {
  const { svg, texts } = draw(template, request);
  const { pixels, width } = rasterize(svg.replace(/<path transform=[^>]*>/g, ""), 1080 / SHRINK);
  return texts
    .filter((line) => !line.ornament)
    .flatMap((line) => {
      const worst = Math.min(...groundsBehind(line, pixels, width).map((ground) => contrast(line.color, ground)));
      return worst < (line.size < LARGE ? 4.5 : 3)
        ? [`${template.id} ${request.format} ${request.brand.colors}: "${line.text}" has ${worst.toFixed(1)}`]
        : [];
    });
}

// CONTRAST_RUNS tries more colours on each template.
const runs = Number(process.env.CONTRAST_RUNS ?? 3);
const formats = Object.keys(FORMATS);
const photos = ["#ffffff", "#000000"].map((shade) => ({ href: flatImage(shade), width: 8, height: 8 }));

test.each(TEMPLATES.map((template, index) => [template.id, template, index]))(
  "%s is readable in any colours and over any photo",
  (_, template, index) => {
    const random = fc.sample(pair, { seed: index, numRuns: runs, unbiased: true });
    const faint = random.flatMap((colors, run) => {
      const format = formats[(index + run) % formats.length];
      const hard = HARD_PAIRS[(index + run) % HARD_PAIRS.length];
      return [
        ...faintTexts(template, {
          format,
          voice: VOICES[run % VOICES.length],
          brand: { ...sampleBrand, colors: hard },
        }),
        ...faintTexts(template, { format, brand: { ...sampleBrand, colors }, photo: [...photos, undefined][run % 3] }),
      ];
    });
    expect(faint).toEqual([]);
  },
);

test("any two colours give a readable palette", () => {
  const readable = (colors, overPhoto) => {
    const { dark, light, tape, onTape, night, accent, paper, ink, spot, onSpot, lightDots, darkDots } = brandPalette(
      colors,
      overPhoto,
    );
    const pairs = [
      [dark, light],
      [tape, onTape],
      [spot, onSpot],
      [dark, lightDots],
      [light, darkDots],
    ];
    for (const [first, second] of pairs) expect(contrast(first, second)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(night, accent)).toBeGreaterThanOrEqual(7);
    expect(contrast(paper, ink)).toBeGreaterThanOrEqual(9);
  };
  fc.assert(fc.property(pair, fc.boolean(), readable), {
    seed: 1,
    numRuns: 500,
    examples: HARD_PAIRS.map((colors) => [colors, false]),
  });
});

test("colours that are readable already stay as they are, in either order", () => {
  expect(brandPalette(["#F5B700", "#12305F"])).toMatchObject({ dark: "#12305f", light: "#f5b700" });
  expect(brandPalette(["#d0102b", "#ffffff"])).toMatchObject({ dark: "#d0102b", light: "#ffffff" });
});

test("a colour is never lightened into another: claret stays claret, and sky blue stays sky blue", () => {
  expect(brandPalette(["#a50044", "#004d98"])).toMatchObject({
    dark: "#004d98",
    light: "#ffffff",
    tape: "#a50044",
    accent: "#ffffff",
  });
  expect(brandPalette(["#6cabdd", "#ffffff"])).toMatchObject({ light: "#6cabdd", tape: "#ffffff" });
});

describe("colours from a crest", () => {
  const pixelsOf = (...areas) => areas.flatMap(([rgba, count]) => Array(count).fill(rgba).flat());
  const [white, red, gold, clear] = [
    [255, 255, 255, 255],
    [200, 16, 32, 255],
    [240, 180, 0, 255],
    [0, 0, 255, 0],
  ];

  test("pass over a white page and transparency", () => {
    expect(suggestColors(pixelsOf([white, 900], [clear, 900], [red, 300], [gold, 90]))).toEqual(["#c81020", "#f0b400"]);
  });

  test("give a crest of one colour a partner", () => {
    expect(suggestColors(pixelsOf([red, 50]))).toEqual(["#c81020", "#ffffff"]);
    expect(suggestColors(pixelsOf([gold, 50]))).toEqual(["#f0b400", "#111111"]);
  });

  test("are none for an empty picture", () => {
    expect(suggestColors(pixelsOf([clear, 50]))).toBeUndefined();
  });
});
