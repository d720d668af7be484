import { diagramSchema } from "@coach/domain";
import { LIMITS } from "@coach/domain/api";
import fc from "fast-check";
import { changeFor, diagramToSvg, itemAt, MOST_ITEMS, PITCH_TOOLS, planToHtml, pointOnPitch } from "../../src/pitch";

const empty = { pitch: "full", items: [] };
const apply = (diagram, tool, ...path) => {
  const change = changeFor(diagram, tool, path);
  return change ? { ...diagram, items: [...change.kept, ...(change.touched ? [change.touched] : [])] } : diagram;
};

describe("editing", () => {
  test("numbers each side's players, and reuses an erased number", () => {
    let diagram = apply(apply(apply(empty, "us", [10, 10]), "us", [50, 50]), "them", [80, 80]);
    diagram = apply(apply(diagram, "erase", [11, 11]), "us", [30, 30]);
    expect(diagram.items.map(({ side, label }) => side + label)).toEqual(["us2", "them1", "us1"]);
  });

  test("a finger finds the player before the run that starts there, and the run before its zone", () => {
    const diagram = apply(apply(apply(empty, "us", [20, 20]), "run", [20, 20], [20, 70]), "zone", [90, 90], [5, 5]);
    const kindAt = (point) => itemAt(diagram, point)?.kind;
    expect(
      [
        [21, 21],
        [21, 50],
        [70, 50],
        [99, 99],
      ].map(kindAt),
    ).toEqual(["player", "run", "zone", undefined]);
  });

  test("dragging a piece moves it, also while a piece tool is chosen", () => {
    const diagram = apply(apply(empty, "ball", [20, 20]), "cone", [20, 20], [60, 70]);
    expect(diagram.items).toEqual([{ kind: "ball", x: 60, y: 70 }]);
  });

  test("the middle of the picture is the middle of the pitch, and its corner the corner flag", () => {
    expect(pointOnPitch("grid", 222, [111, 86])).toEqual([50, 50]);
    expect(pointOnPitch("grid", 222, [-40, 900])).toEqual([0, 100]);
  });

  test("any gestures leave a valid drawing that renders", () => {
    const percent = fc.integer({ min: 0, max: 100 });
    const gesture = fc.tuple(fc.constantFrom(...PITCH_TOOLS), fc.array(fc.tuple(percent, percent), { minLength: 1 }));
    fc.assert(
      fc.property(fc.array(gesture, { maxLength: 30, size: "max" }), (gestures) => {
        const diagram = gestures.reduce((drawing, [tool, path]) => apply(drawing, tool, ...path), empty);
        expect(diagramSchema.safeParse(diagram).error).toBeUndefined();
        expect(diagramToSvg(diagram)).not.toMatch(/NaN|Infinity|undefined/);
      }),
      { seed: 7 },
    );
  });

  test("the fullest drawing fits in one synced record", () => {
    const scribble = Array.from({ length: 500 }, (_, index) => [
      11.1 + ((index * 7.3) % 80),
      11.1 + ((index * 3.1) % 80),
    ]);
    const [stroke] = apply(empty, "dribble", ...scribble).items;
    expect(JSON.stringify(Array(MOST_ITEMS).fill(stroke)).length).toBeLessThan(LIMITS.recordBytes - 12_000);
  });
});

test("a player's label stays text", () => {
  const svg = diagramToSvg({ pitch: "grid", items: [{ kind: "player", side: "us", label: "<&>", x: 5, y: 5 }] });
  expect(svg).toContain(">&lt;&amp;&gt;</text>");
});

test("whatever the coach typed stays text in the printed plan", () => {
  const typed = '<script src="x">';
  const html = planToHtml({
    language: "en",
    title: typed,
    teamName: typed,
    facts: [typed],
    legend: typed,
    drills: [{ eyebrow: typed, title: typed, minutes: typed, note: typed, description: typed, diagram: empty }],
    rules: { heading: typed, text: typed },
    attendance: { heading: typed, summary: typed, rows: [{ name: typed, present: false, state: typed }] },
  });
  expect(html).not.toContain("<script");
  expect(html.match(/&lt;script src=&quot;x&quot;&gt;/g)).toHaveLength(16);
});
