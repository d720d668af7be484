import { addDays, diagramSchema } from "../../src";
import {
  DRILL_SHAPES,
  drillOfTheDay,
  filterDrills,
  groupByExercise,
  paragraphsOf,
  quickDiagram,
  shapeDiagram,
} from "../../src/training";
import { drill, LIBRARY } from "./drills";

const count = ({ items }, side) =>
  items.filter((item) => item.kind === "player" && (!side || item.side === side)).length;

test("filters combine, and progressions stay under their exercise", () => {
  const drills = [
    drill("a", "main", "goals", { title: "Schüsse aufs Tor", maxAge: 11 }),
    drill("a1", "main", "goals", { exerciseId: "a", description: "Zwei SCHÜSSE, ein Tor", minPlayers: 10 }),
    drill("b", "main", "oneVsOne"),
  ];
  const ids = (filter) => filterDrills(drills, filter).map(({ id }) => id);
  expect(ids({ search: " tor schüsse" })).toEqual(["a", "a1"]);
  expect(ids({ focus: "goals", age: 12 })).toEqual(["a1"]);
  expect(ids({ players: 8 })).toEqual(["a", "b"]);
  expect(groupByExercise(drills).map(({ lead, progressions }) => [lead.id, progressions.length])).toEqual([
    ["a", 1],
    ["b", 0],
  ]);
});

test("a paragraph's label is set apart, and a score or a sentence is not", () => {
  const leads = paragraphsOf("Set-up: two goals\n\nStart at 2:1\n \nPlay on. Then: swap").map(({ lead }) => lead);
  expect(leads).toEqual(["Set-up: ", "", ""]);
});

test("the drill of the day shows every exercise before one returns", () => {
  const days = Array.from({ length: LIBRARY.length }, (_, index) => addDays("2027-01-01", index));
  expect(new Set(days.map((day) => drillOfTheDay(LIBRARY, day, 12).id)).size).toBe(LIBRARY.length);
});

test.each(DRILL_SHAPES)("the %s shape draws every player, on the pitch", (shape) => {
  for (let players = 2; players <= 24; players += 1) {
    const diagram = shapeDiagram(shape, players);
    expect([diagramSchema.safeParse(diagram).error, count(diagram)]).toEqual([undefined, players]);
  }
});

test.each([
  ["Rondo 5v2, two touches", { us: 5, them: 2, neutral: 0, goals: 0 }],
  ["4 gegen 4 + 2 auf Minitore", { us: 4, them: 4, neutral: 2, goals: 4 }],
  ["3 vs. 2 to goal", { us: 3, them: 2, neutral: 0, goals: 2 }],
  ["1-gegen-1 frontal", { us: 5, them: 5, neutral: 0, goals: 1 }],
  ["Torschuss nach Doppelpass", { us: 9, them: 0, neutral: 0, goals: 1 }],
  ["Abschlussspiel", { us: 5, them: 5, neutral: 0, goals: 2 }],
  ["99v99", { us: 10, them: 0, neutral: 0, goals: 0 }],
])("Quick reads %j", (text, expected) => {
  const diagram = quickDiagram(text, 10);
  const goals = diagram.items.filter(({ kind }) => kind === "goal").length;
  expect({ us: count(diagram, "us"), them: count(diagram, "them"), neutral: count(diagram, "neutral"), goals }).toEqual(
    expected,
  );
});

test("Quick keeps any sides on the pitch", () => {
  const sizes = Array.from({ length: 23 }, (_, index) => index + 1);
  const texts = sizes.flatMap((us) =>
    sizes.flatMap((them) => [`rondo ${us}v${them}`, `game ${us}v${them}+9`, `game ${us}v${them}`]),
  );
  expect(texts.filter((text) => !diagramSchema.safeParse(quickDiagram(text, 12)).success)).toEqual([]);
});
