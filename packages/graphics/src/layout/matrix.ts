import { type Box, type Point, pointIn } from "./box";

/** SVG's `matrix(a b c d e f)`. */
export type Matrix = readonly [number, number, number, number, number, number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

export function applied([a, b, c, d, e, f]: Matrix, [x, y]: Point): Point {
  return [a * x + c * y + e, b * x + d * y + f];
}

export function combined(outer: Matrix, [a, b, c, d, e, f]: Matrix): Matrix {
  const linear: Matrix = [outer[0], outer[1], outer[2], outer[3], 0, 0];
  return [...applied(linear, [a, b]), ...applied(linear, [c, d]), ...applied(outer, [e, f])];
}

/** Clockwise, in degrees. */
export function rotation(degrees: number, [x, y]: Point): Matrix {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return [cos, sin, -sin, cos, x - cos * x + sin * y, y - sin * x - cos * y];
}

/** Puts a drawing's origin at the point. */
export function placement([x, y]: Point, scale = 1): Matrix {
  return [scale, 0, 0, scale, x, y];
}

/** Fits a drawing of this size, made around its own centre, into the box. */
export function fitting(box: Box, w: number, h: number): Matrix {
  return placement(pointIn(box), Math.min(box.w / w, box.h / h));
}
