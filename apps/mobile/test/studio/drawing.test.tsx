import { FORMATS, TEMPLATES } from "@coach/graphics";
import { sampleBrand, sampleFacts } from "@coach/graphics/samples";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { GraphicView } from "@/components/studio/GraphicView";
import { loadEngine } from "@/services/studio/engine";
import { draw } from "@/services/studio/publish";
import { PICTURE, render as paint } from "./pictures";
import { repaint } from "./repaint";

const href = `data:image/png;base64,${PICTURE}`;
const formats = Object.keys(FORMATS);
const nativeViews = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);

async function show(template, request) {
  const graphic = { template, format: "post", facts: sampleFacts(template.purpose), brand: sampleBrand, ...request };
  const { svg } = draw(await loadEngine(), graphic);
  render(<GraphicView svg={svg} />);
  return svg;
}

/** Android's parser throws on a path that strays from this, which closes the app. */
function isWellFormed(path) {
  const takes = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7, z: 0 };
  const isComplete = (segment) => {
    const [wanted, given] = [takes[segment[0].toLowerCase()], segment.match(/\d*\.?\d+/g)?.length ?? 0];
    return wanted ? given > 0 && given % wanted === 0 : wanted === 0 && given === 0;
  };
  return /^m[\w .,-]+$/i.test(path) && path.match(/[a-z][^a-z]*/gi).every(isComplete);
}

// The two platforms take turns at drawing a template with its pictures, and at its formats.
test.each(TEMPLATES.map((template, index) => [template.id, template, index + Number(Platform.OS === "ios")]))(
  "%s reaches the native views whole",
  async (_, template, turn) => {
    const warn = jest.spyOn(console, "warn");
    const pictures = { brand: { ...sampleBrand, crest: href, sponsors: [href] }, photo: { href, width: 4, height: 3 } };
    const svg = await show(template, { format: formats[turn % formats.length], ...(turn % 2 && pictures) });

    const [wanted, drawn] = [svg, repaint(screen.toJSON())].map((each) => paint(each, 108).pixels);
    expect(drawn.length).toBe(wanted.length);
    expect(wanted.filter((value, at) => Math.abs(value - drawn[at]) > 3).length).toBe(0);
    const paths = nativeViews("RNSVGPath").map(({ props }) => props.d);
    expect(paths).toHaveLength(svg.match(/<path /g).length);
    expect(paths.filter((path) => !isWellFormed(path))).toEqual([]);
    const clipping = nativeViews("RNSVGGroup").filter(({ props }) => props.clipPath);
    expect(clipping.filter(({ props }) => props.clipRule !== 1)).toEqual([]);
    expect(warn).not.toHaveBeenCalled();
  },
);

test("emoji and other scripts reach the system's font as typed, and Android lays Arabic out as a whole", async () => {
  await show(TEMPLATES[0], { facts: sampleFacts("announcement", "⚽ <&> 東京 & الهلال") });
  const spans = nativeViews("RNSVGTSpan").map(({ props }) => [props.content.trim(), props.inlineSize !== undefined]);
  expect(spans).toEqual(
    expect.arrayContaining([
      ["⚽", false],
      ["東京", false],
      ["\u200fالهلال\u200f", Platform.OS === "android"],
    ]),
  );
  // react-native-svg would draw an entity letter by letter.
  expect(spans.join()).not.toContain("&");
});
