import { WIDTH } from "../formats";

export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

export type Point = readonly [number, number];
export type Align = "start" | "middle" | "end";
export const SHARES: Record<Align, number> = { start: 0, middle: 0.5, end: 1 };

type Boxes<Weights> = { -readonly [Index in keyof Weights]: Box };

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}

export function boxAt(x: number, y: number, w: number, h: number): Box {
  return { x, y, w, h };
}

export function around([x, y]: Point, w: number, h = w): Box {
  return boxAt(x - w / 2, y - h / 2, w, h);
}

/** A point of the box, by shares of its width and height. The centre, unless told. */
export function pointIn(box: Box, across = 0.5, down = 0.5): Point {
  return [box.x + box.w * across, box.y + box.h * down];
}

export function bottomOf(box: Box): number {
  return box.y + box.h;
}

export function rightOf(box: Box): number {
  return box.x + box.w;
}

/** Negative amounts grow the box. */
export function inset(box: Box, x: number, y = x): Box {
  return boxAt(box.x + x, box.y + y, box.w - 2 * x, box.h - 2 * y);
}

export function moved(box: Box, x: number, y: number): Box {
  return { ...box, x: box.x + x, y: box.y + y };
}

/** A part of the box, by shares of its width and height. */
export function partOf(box: Box, x: number, y: number, w: number, h: number): Box {
  return boxAt(...pointIn(box, x, y), box.w * w, box.h * h);
}

/** The largest centred box whose width is `ratio` times its height. */
export function contained(box: Box, ratio = 1): Box {
  const h = Math.min(box.h, box.w / ratio);
  return around(pointIn(box), h * ratio, h);
}

/** A strip across the whole picture. */
export function fullWidth(top: number, bottom: number): Box {
  return boxAt(0, top, WIDTH, bottom - top);
}

/** Shares out the height by weights. A weight of 0, for a missing fact, takes neither room nor a gap. */
export function rows<const Weights extends readonly number[]>(box: Box, weights: Weights, gap = 0): Boxes<Weights> {
  const total = weights.reduce((sum, weight) => sum + weight, 0) || 1;
  const room = box.h - gap * Math.max(0, weights.filter(Boolean).length - 1);
  let y = box.y;
  return weights.map((weight) => {
    const row = boxAt(box.x, y, box.w, (room * weight) / total);
    if (weight) y += row.h + gap;
    return row;
  }) as Boxes<Weights>;
}

function transposed({ x, y, w, h }: Box): Box {
  return boxAt(y, x, h, w);
}

export function columns<const Weights extends readonly number[]>(box: Box, weights: Weights, gap = 0): Boxes<Weights> {
  return (rows(transposed(box), weights, gap) as Box[]).map(transposed) as Boxes<Weights>;
}

export interface Spacing {
  gap?: number;
  /** The most that one item takes. What is left over goes where `align` says. */
  max?: number;
  align?: Align;
}

export type Placed<Item> = [item: Item, box: Box, index: number];

/** Equal rows, one for each item. */
export function stack<Item>(box: Box, items: readonly Item[], spacing: Spacing = {}): Placed<Item>[] {
  const { gap = 0, max = box.h, align = "middle" } = spacing;
  const h = Math.min(max, (box.h + gap) / items.length - gap);
  const top = box.y + (box.h + gap - items.length * (h + gap)) * SHARES[align];
  return items.map((item, index) => [item, boxAt(box.x, top + index * (h + gap), box.w, h), index]);
}

/** Equal columns, one for each item. */
export function spread<Item>(box: Box, items: readonly Item[], spacing: Spacing = {}): Placed<Item>[] {
  return stack(transposed(box), items, spacing).map(([item, cell, index]) => [item, transposed(cell), index]);
}

export function chunks<Item>(items: readonly Item[], size: number): Item[][] {
  return times(Math.ceil(items.length / size), (index) => items.slice(index * size, (index + 1) * size));
}

/** Rows of `across` equal cells. A shorter last row is centred. */
export function grid<Item>(box: Box, items: readonly Item[], across: number, spacing: Spacing = {}): Placed<Item>[] {
  const { gap = 0 } = spacing;
  return stack(box, chunks(items, across), spacing)
    .flatMap(([line, row]) => spread(row, line, { gap, max: (box.w + gap) / across - gap }))
    .map(([item, cell], index) => [item, cell, index]);
}

export function times<Value>(count: number, make: (index: number) => Value): Value[] {
  return Array.from({ length: Math.max(0, Math.ceil(count)) }, (_, index) => make(index));
}

/** A row of a fixed height, and the rest. */
export function takeTop(box: Box, height: number, gap = 0): [top: Box, rest: Box] {
  return rows(box, [height, box.h - height - gap], gap);
}
