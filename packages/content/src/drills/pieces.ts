import type { DiagramItem } from "@coach/domain";

type Point = [x: number, y: number];
type Edges = [left: number, top: number, right: number, bottom: number];
type Draw = (places: string[]) => DiagramItem[];
type Player = Extract<DiagramItem, { kind: "player" }>;
type Goal = Extract<DiagramItem, { kind: "goal" }>;

/** `flat()`, several times faster without a JIT. */
export function joined(lists: DiagramItem[][]): DiagramItem[] {
  return ([] as DiagramItem[]).concat(...lists);
}

function pointOf(place: string): Point {
  const comma = place.indexOf(",");
  return [Number.parseFloat(place), Number.parseFloat(place.slice(comma + 1))];
}

function each(draw: (x: number, y: number) => DiagramItem[]): Draw {
  return (places) => joined(places.map((place) => draw(...pointOf(place))));
}

/** Takes its places two at a time, as the top left and bottom right corners of rectangles. */
function rectangles(draw: (...edges: Edges) => DiagramItem[]): Draw {
  return (places) =>
    places.flatMap((place, index) => (index % 2 ? draw(...pointOf(places[index - 1] ?? ""), ...pointOf(place)) : []));
}

function cone(x: number, y: number): DiagramItem {
  return { kind: "cone", x, y };
}

function corners(...[left, top, right, bottom]: Edges): DiagramItem[] {
  return [cone(left, top), cone(right, top), cone(left, bottom), cone(right, bottom)];
}

function zone(...[x, y, right, bottom]: Edges): DiagramItem {
  return { kind: "zone", x, y, width: right - x, height: bottom - y };
}

/** "A@20,80*" is a player with the label A and a ball, which `drawSketch` moves to their feet. */
function players(side: Player["side"]): Draw {
  return (places) =>
    joined(
      places.map((place): DiagramItem[] => {
        const at = place.indexOf("@");
        const [x, y] = pointOf(place.slice(at + 1));
        const player: Player = { kind: "player", side, x, y };
        if (at > 0) player.label = place.slice(0, at);
        return place.endsWith("*") ? [player, { kind: "ball", x, y }] : [player];
      }),
    );
}

/** A goal opens away from the nearest edge, unless its place says otherwise: "up@50,50". */
function goals(size: Goal["size"]): Draw {
  return (places) =>
    places.map((place) => {
      const at = place.indexOf("@");
      const [x, y] = pointOf(place.slice(at + 1));
      const onEndLine = Math.abs(y - 50) >= Math.abs(x - 50);
      const inwards = onEndLine ? (y < 50 ? "down" : "up") : x < 50 ? "right" : "left";
      return { kind: "goal", size, facing: at > 0 ? (place.slice(0, at) as Goal["facing"]) : inwards, x, y };
    });
}

/** One path through all its places. */
function path(kind: "run" | "dribble" | "shot" | "line"): Draw {
  return (places) => [{ kind, points: places.map(pointOf) }];
}

/** A pass from each place to the next. */
function passes(places: string[]): DiagramItem[] {
  return places
    .slice(1)
    .map((place, index) => ({ kind: "pass", points: [pointOf(places[index] ?? ""), pointOf(place)] }));
}

export const PIECES: Record<string, Draw> = {
  us: players("us"),
  them: players("them"),
  neutral: players("neutral"),
  keeper: players("keeper"),
  coach: players("coach"),
  ball: each((x, y) => [{ kind: "ball", x, y }]),
  cone: each((x, y) => [cone(x, y)]),
  gate: each((x, y) => [zone(x - 4, y - 2, x + 4, y + 2), cone(x - 4, y), cone(x + 4, y)]),
  sideGate: each((x, y) => [zone(x - 1.5, y - 5, x + 1.5, y + 5), cone(x, y - 5), cone(x, y + 5)]),
  area: rectangles(corners),
  zone: rectangles((...edges) => [zone(...edges)]),
  box: rectangles((...edges) => [zone(...edges), ...corners(...edges)]),
  goal: goals("full"),
  mini: goals("mini"),
  pass: passes,
  run: path("run"),
  dribble: path("dribble"),
  shot: path("shot"),
  line: path("line"),
};
