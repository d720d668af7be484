import type { Diagram, DiagramItem } from "@coach/domain";

type Point = [x: number, y: number];
/** Points as in SVG, `"10,20 30,40"`, which keeps a whole team on one line. */
type Points = string;

interface Scene {
  us: Points;
  them: Points;
  keeper?: Points;
  ball: Point;
  zone?: { x: number; y: number; width: number; height: number };
  /** Each leg of a chain is an arrow of its own. */
  pass?: Points[];
  run?: Points[];
  dribble?: Points[];
  shot?: Points[];
}

const MINI_GOALS = [22, 78].flatMap((x): DiagramItem[] => [
  { kind: "goal", size: "mini", facing: "down", x, y: 4 },
  { kind: "goal", size: "mini", facing: "up", x, y: 96 },
]);

function readPoints(points: Points | undefined): Point[] {
  return points?.split(" ").map((pair) => pair.split(",").map(Number) as Point) ?? [];
}

function legsOf(chain: Points): Point[][] {
  const points = readPoints(chain);
  return points.slice(1).map((_, index) => points.slice(index, index + 2));
}

/** A `grid` is the youngest teams' pitch, so it gets their four mini goals. */
export function drawScene(pitch: Diagram["pitch"], scene: Scene): Diagram {
  const zones: DiagramItem[] = scene.zone ? [{ kind: "zone", ...scene.zone }] : [];
  const passes = (scene.pass ?? []).flatMap(legsOf).map((points): DiagramItem => ({ kind: "pass", points }));
  const moves = (["run", "dribble", "shot"] as const).flatMap((kind) =>
    (scene[kind] ?? []).map((path): DiagramItem => ({ kind, points: readPoints(path) })),
  );
  const players = (["us", "them", "keeper"] as const).flatMap((side) =>
    readPoints(scene[side]).map(([x, y]): DiagramItem => ({ kind: "player", side, x, y })),
  );
  const [x, y] = scene.ball;
  const goals = pitch === "grid" ? MINI_GOALS : [];
  return { pitch, items: [...zones, ...goals, ...passes, ...moves, ...players, { kind: "ball", x, y }] };
}
