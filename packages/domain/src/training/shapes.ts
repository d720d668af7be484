import type { Diagram, DiagramItem } from "../records/diagram";

export const DRILL_SHAPES = ["rondo", "passing", "slalom", "duel", "shooting", "game"] as const;
export type DrillShape = (typeof DRILL_SHAPES)[number];

export interface Sides {
  us: number;
  them: number;
  neutral: number;
}

type Spot = [x: number, y: number];
type Side = Extract<DiagramItem, { kind: "player" }>["side"];

const CORNERS: Spot[] = [
  [2, 2],
  [98, 2],
  [98, 98],
  [2, 98],
];

const people = (side: Side, spots: Spot[]): DiagramItem[] => spots.map(([x, y]) => ({ kind: "player", side, x, y }));
const cones = (spots: Spot[]): DiagramItem[] => spots.map(([x, y]) => ({ kind: "cone", x, y }));
const ballBeside = ([x, y]: Spot): DiagramItem => ({ kind: "ball", x: x + 4, y: y - 4 });

function spots(count: number, place: (index: number) => Spot): Spot[] {
  return Array.from({ length: count }, (_, index) => place(index)).map(([x, y]) => [Math.round(x), Math.round(y)]);
}

/** Starts at the bottom. */
function ring(count: number, radius: number): Spot[] {
  return spots(count, (index) => {
    const angle = (2 * Math.PI * index) / count;
    return [50 + radius * 0.85 * Math.sin(angle), 50 + radius * Math.cos(angle)];
  });
}

/** Centred rows of at most `perRow`, starting at height `y`. */
function rows(
  count: number,
  y: number,
  { perRow, gapX, gapY }: { perRow: number; gapX: number; gapY: number },
): Spot[] {
  return spots(count, (index) => {
    const row = Math.floor(index / perRow);
    const inRow = Math.min(perRow, count - row * perRow);
    return [50 + ((index % perRow) - (inRow - 1) / 2) * gapX, y + row * gapY];
  });
}

/** Those who wait for their turn, beside the start. */
function queue(count: number, y: number, gapY: number): Spot[] {
  return spots(count, (index) => [40 - (index % 6) * 7, y + Math.floor(index / 6) * gapY]);
}

function passes(route: Spot[]): DiagramItem[] {
  return route.slice(1).map((to, index) => ({ kind: "pass", points: [route[index] ?? to, to] }));
}

function rondo({ us, them, neutral }: Sides): DiagramItem[] {
  const outside = ring(us, 44);
  const inside = ring(them + neutral, them + neutral > 4 ? 26 : 14);
  const route = [...new Set([0, Math.ceil(us / 4), Math.floor((3 * us) / 4)])].flatMap((index) =>
    outside.slice(index, index + 1),
  );
  return [
    ...cones(CORNERS),
    ...people("us", outside),
    ...people("them", inside.slice(0, them)),
    ...people("neutral", inside.slice(them)),
    ...passes(route),
    ballBeside([50, 94]),
  ];
}

function passing({ us }: Sides): DiagramItem[] {
  const stations = ring(Math.min(us, 4), 32);
  const waiting = spots(us - stations.length, (index) => {
    const [x, y] = stations[index % 4] ?? [50, 50];
    const behind = 1 + Math.floor(index / 4);
    if (index % 2 === 0) return [x - behind * 7, y + Math.sign(y - 50) * 10];
    return [x + Math.sign(x - 50) * 9, y + (behind - 1) * 9];
  });
  return [
    ...cones(ring(stations.length, 21)),
    ...people("us", [...stations, ...waiting]),
    ...passes([...stations, ...stations.slice(0, 1)]),
    ballBeside([52, 90]),
  ];
}

function slalom({ us }: Sides): DiagramItem[] {
  const gates = spots(4, (index) => [50, 70 - index * 16]);
  const weave = gates.map(([x, y], index): Spot => [x + (index % 2 ? -8 : 8), y]);
  return [
    ...cones(gates),
    ...people("us", [[50, 92], ...queue(us - 1, 92, -10)]),
    { kind: "dribble", points: [[50, 92], ...weave, [50, 8]] },
    {
      kind: "run",
      points: [
        [56, 8],
        [78, 20],
        [78, 80],
        [60, 94],
      ],
    },
    ballBeside([51, 94]),
  ];
}

function duel({ us, them, neutral }: Sides): DiagramItem[] {
  return [
    ...cones([
      [30, 25],
      [70, 25],
      [30, 75],
      [70, 75],
    ]),
    { kind: "goal", size: "mini", facing: "down", x: 60, y: 4 },
    ...people("us", [[50, 84], ...queue(us + neutral - 1, 96, -10)]),
    ...people("them", them ? [[50, 40], ...queue(them - 1, 4, 10)] : []),
    {
      kind: "dribble",
      points: [
        [50, 84],
        [48, 58],
        [62, 38],
      ],
    },
    {
      kind: "shot",
      points: [
        [62, 36],
        [60, 6],
      ],
    },
    ballBeside([51, 86]),
  ];
}

function shooting({ us }: Sides): DiagramItem[] {
  return [
    { kind: "goal", size: "full", facing: "down", x: 50, y: 0 },
    ...people("keeper", [[50, 6]]),
    ...people("us", [[50, 92] as Spot, [44, 46] as Spot, ...queue(Math.max(0, us - 3), 96, -10)].slice(0, us - 1)),
    ...cones([[56, 96]]),
    ...passes([
      [50, 92],
      [44, 46],
      [62, 42],
    ]),
    {
      kind: "run",
      points: [
        [50, 92],
        [66, 70],
        [64, 46],
      ],
    },
    {
      kind: "shot",
      points: [
        [63, 40],
        [56, 1],
      ],
    },
    ballBeside([40, 90]),
  ];
}

function game({ us, them, neutral }: Sides, goals: "full" | "mini"): DiagramItem[] {
  const block = (count: number, y: number, way: number): Spot[] => {
    const perRow = Math.max(2, Math.ceil(count / 3));
    return rows(count, y, { perRow, gapX: Math.min(34, 88 / perRow), gapY: 13 * way });
  };
  const ours = block(us, 62, 1);
  return [
    ...cones(CORNERS),
    ...(goals === "full" ? [50] : [28, 72]).flatMap((x): DiagramItem[] => [
      { kind: "goal", size: goals, facing: "down", x, y: 1 },
      { kind: "goal", size: goals, facing: "up", x, y: 99 },
    ]),
    ...people("us", ours),
    ...people("them", block(them, 38, -1)),
    ...people("neutral", rows(neutral, 50, { perRow: 9, gapX: 10, gapY: 0 })),
    ...passes(ours.slice(0, 2)),
    ...ours.slice(0, 1).map(ballBeside),
  ];
}

function usualSides(shape: DrillShape, players: number): Sides {
  const opposed = { rondo: 0.3, duel: 0.5, game: 0.5, passing: 0, slalom: 0, shooting: 0 }[shape];
  const them = opposed && Math.max(1, Math.floor(players * opposed));
  return { us: players - them, them, neutral: 0 };
}

/** A ready drawing for 2 to 24 players. `sides` replaces the shape's usual split. */
export function shapeDiagram(
  shape: DrillShape,
  players: number,
  { sides = usualSides(shape, players), goals = "full" }: { sides?: Sides; goals?: "full" | "mini" } = {},
): Diagram {
  const items = { rondo, passing, slalom, duel, shooting, game }[shape](sides, goals);
  return { pitch: shape === "shooting" ? "half" : "grid", items };
}
