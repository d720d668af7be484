import type { Diagram } from "@coach/domain";

export type Pitch = Diagram["pitch"];
export type Point = [x: number, y: number];

/** Grass around the playing area, so that a goal or a player on the line is drawn whole. */
export const MARGIN = 22;
export const PLAYER_RADIUS = 12;

/** The playing area in drawing units. Its top left corner is the origin. */
export const AREAS: Record<Pitch, { width: number; height: number }> = {
  full: { width: 360, height: 520 },
  half: { width: 400, height: 300 },
  grid: { width: 400, height: 300 },
};

export function canvasOf(pitch: Pitch): { width: number; height: number } {
  return { width: AREAS[pitch].width + 2 * MARGIN, height: AREAS[pitch].height + 2 * MARGIN };
}

/** Width ÷ height of the picture. */
export function pitchAspect(pitch: Pitch): number {
  const { width, height } = canvasOf(pitch);
  return width / height;
}

export function toUnits(pitch: Pitch, [x, y]: Point): Point {
  return [(x * AREAS[pitch].width) / 100, (y * AREAS[pitch].height) / 100];
}

export function distance([ax, ay]: Point, [bx, by]: Point): number {
  return Math.hypot(bx - ax, by - ay);
}

export function round(value: number): number {
  return Math.round(value * 10) / 10;
}

export function lengthOf(points: Point[]): number {
  return points.reduce((sum, point, index) => sum + distance(points[index - 1] ?? point, point), 0);
}

/** The point that lies `travel` units along a line, and the line's direction there. */
export function along(points: Point[], travel: number): { at: Point; direction: Point } {
  let left = travel;
  let found: { at: Point; direction: Point } = { at: points[0] ?? [0, 0], direction: [0, -1] };
  for (const [index, to] of points.entries()) {
    const from = points[index - 1] ?? to;
    const length = distance(from, to);
    if (length === 0) continue;
    const direction: Point = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
    const step = Math.min(left, length);
    found = { at: [from[0] + direction[0] * step, from[1] + direction[1] * step], direction };
    left -= length;
    if (left <= 0) break;
  }
  return found;
}

/** The part of a line between two distances from its start. */
export function between(points: Point[], from: number, to: number): Point[] {
  let travel = 0;
  const corners = points.filter((point, index) => {
    travel += distance(points[index - 1] ?? point, point);
    return travel > from && travel < to;
  });
  return [along(points, from).at, ...corners, along(points, to).at];
}
