import { FORMATS, type Format } from "./formats";
import type { Point } from "./layout/box";
import { round } from "./layout/paths";
import type { Drawing } from "./render";

/** Smaller than this, text has overflowed its box in all but name. */
const SMALLEST = 14;
const TOLERANCE = 1;

function extent(corners: Point[], [x, y]: Point): [number, number] {
  const along = corners.map((corner) => corner[0] * x + corner[1] * y);
  return [Math.min(...along), Math.max(...along)];
}

/** Two convex shapes are apart if some edge of either has them on different sides. */
function apart(first: Point[], second: Point[]): boolean {
  return [first, second].some((corners) =>
    corners.slice(0, 2).some(([x, y], index) => {
      const [nextX, nextY] = corners[index + 1] ?? [x, y];
      const length = Math.hypot(nextX - x, nextY - y) || 1;
      const normal: Point = [(y - nextY) / length, (nextX - x) / length];
      const [[lowA, highA], [lowB, highB]] = [extent(first, normal), extent(second, normal)];
      return highA - lowB < TOLERANCE || highB - lowA < TOLERANCE;
    }),
  );
}

/** Text that is too small, outside the format's safe area, or on other text. In English, for developers. */
export function layoutProblems({ texts }: Drawing, format: Format): string[] {
  const { top, bottom, width } = FORMATS[format];
  const outside = ([x, y]: Point): boolean =>
    !(x >= 0 && x <= width && y >= top - TOLERANCE && y <= bottom + TOLERANCE);
  return texts.flatMap(({ text, size, corners, ornament }, index) => [
    ...(size < SMALLEST && !ornament ? [`"${text}" overflows: it fits only at ${round(size)} px`] : []),
    ...(corners.some(outside) ? [`"${text}" leaves the safe area`] : []),
    ...texts
      .slice(0, index)
      .filter((other) => !apart(corners, other.corners))
      .map((other) => `"${text}" meets "${other.text}"`),
  ]);
}
