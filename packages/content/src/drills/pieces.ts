import type { DiagramItem } from "@coach/domain";

type Point = [x: number, y: number];
type Draw = (places: string[]) => DiagramItem[];
type Player = Extract<DiagramItem, { kind: "player" }>;
type Goal = Extract<DiagramItem, { kind: "goal" }>;

const BALL_AT_FOOT = { x: 4, y: -4 };
const HALF_GATE = { x: 4, y: 5 };

function pointOf(place: string): Point {
  const comma = place.indexOf(",");
  return [Number.parseFloat(place), Number.parseFloat(place.slice(comma + 1))];
}

function each(draw: (x: number, y: number) => DiagramItem[]): Draw {
  return (places) => places.flatMap((place) => draw(...pointOf(place)));
}

/** Takes its places two at a time, as the top left and bottom right corners of rectangles. */
function rectangles(draw: (left: number, top: number, right: number, bottom: number) => DiagramItem[]): Draw {
  return (places) =>
    places.flatMap((place, index) => (index % 2 ? draw(...pointOf(places[index - 1] ?? ""), ...pointOf(place)) : []));
}

function cone(x: number, y: number): DiagramItem {
  return { kind: "cone", x, y };
}

/** "A@20,80*" is a player with the label A and a ball. */
function players(side: Player["side"]): Draw {
  return (places) =>
    places.flatMap((place): DiagramItem[] => {
      const at = place.indexOf("@");
      const [x, y] = pointOf(place.slice(at + 1));
      const player: Player = { kind: "player", side, x, y };
      if (at > 0) player.label = place.slice(0, at);
      return place.endsWith("*") ? [player, { kind: "ball", x: x + BALL_AT_FOOT.x, y: y + BALL_AT_FOOT.y }] : [player];
    });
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
  gate: each((x, y) => [cone(x - HALF_GATE.x, y), cone(x + HALF_GATE.x, y)]),
  sideGate: each((x, y) => [cone(x, y - HALF_GATE.y), cone(x, y + HALF_GATE.y)]),
  area: rectangles((left, top, right, bottom) => [
    cone(left, top),
    cone(right, top),
    cone(left, bottom),
    cone(right, bottom),
  ]),
  zone: rectangles((x, y, right, bottom) => [{ kind: "zone", x, y, width: right - x, height: bottom - y }]),
  goal: goals("full"),
  mini: goals("mini"),
  pass: passes,
  run: path("run"),
  dribble: path("dribble"),
  shot: path("shot"),
  line: path("line"),
};
