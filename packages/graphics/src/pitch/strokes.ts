import type { DiagramItem } from "@coach/domain";
import { along, between, distance, lengthOf, PLAYER_RADIUS, type Point, round } from "./geometry";
import { PALETTE } from "./palette";

type StrokeKind = Extract<DiagramItem, { points: unknown }>["kind"];

const HEAD = 10;
const WAVE_LENGTH = 15;
/** A longer line gets longer waves, so that no drawing from elsewhere can stall the app. */
const MOST_HALF_WAVES = 120;
const STYLES: Record<StrokeKind, string> = {
  pass: 'stroke-width="2.4"',
  run: 'stroke-width="2.4" stroke-dasharray="5 6"',
  dribble: 'stroke-width="2.2"',
  shot: 'stroke-width="4.2"',
  line: 'stroke-width="2.6" stroke-opacity="0.85"',
};

function pathOf(points: Point[]): string {
  return `M${points.map(([x, y]) => `${round(x)} ${round(y)}`).join("L")}`;
}

function wavy(points: Point[]): Point[] {
  const length = lengthOf(points);
  // Whole half waves, so that the line meets its arrowhead in the middle.
  const steps = 4 * Math.min(MOST_HALF_WAVES, Math.max(1, Math.round((2 * length) / WAVE_LENGTH)));
  return Array.from({ length: steps + 1 }, (_, step) => {
    const { at, direction } = along(points, (length * step) / steps);
    const swing = 3 * Math.sin((step * Math.PI) / 4);
    return [at[0] - direction[1] * swing, at[1] + direction[0] * swing];
  });
}

/** How far an arrow stays back from its end, so that a player standing there does not hide it. */
function clearance(end: Point | undefined, players: Point[]): number {
  if (!end) return 0;
  return Math.max(0, ...players.map((player) => PLAYER_RADIUS + 3 - distance(player, end)));
}

function arrowhead(base: Point, tip: Point, halfWidth: number): Point[] {
  const length = distance(base, tip) || 1;
  const [x, y] = [((base[1] - tip[1]) / length) * halfWidth, ((tip[0] - base[0]) / length) * halfWidth];
  return [tip, [base[0] + x, base[1] + y], [base[0] - x, base[1] - y]];
}

/** The usual notation: a pass is solid, a run dashed, a dribble wavy and a shot heavy. A line has no arrowhead. */
export function drawStroke(kind: StrokeKind, points: Point[], players: Point[]): string {
  const stroke = (line: Point[]): string =>
    `<path d="${pathOf(line)}" fill="none" stroke="${PALETTE[kind]}" ${STYLES[kind]}/>`;
  const start = clearance(points[0], players);
  const end = lengthOf(points) - clearance(points.at(-1), players);
  if (kind === "line" || end - start < HEAD) return stroke(points);

  const shaft = between(points, start, end - HEAD);
  const head = arrowhead(along(points, end - HEAD).at, along(points, end).at, kind === "shot" ? 7 : 5);
  return `${stroke(kind === "dribble" ? wavy(shaft) : shaft)}<path d="${pathOf(head)}z" fill="${PALETTE[kind]}"/>`;
}
