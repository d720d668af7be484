import { around, type Box, type Point, times } from "./box";

export function round(value: number): number {
  return Math.round(value * 10) / 10;
}

/** A template tag for path data, which rounds the numbers. */
export function svgPath(strings: TemplateStringsArray, ...numbers: number[]): string {
  return strings.reduce((data, text, index) => `${data}${round(numbers[index - 1] ?? 0)}${text}`);
}

export function polyline(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${round(x)} ${round(y)}`).join("L")}`;
}

export function polygon(points: readonly Point[]): string {
  return `${polyline(points)}Z`;
}

export function cornersOf({ x, y, w, h }: Box): Point[] {
  return [
    [x, y],
    [x + w, y],
    [x + w, y + h],
    [x, y + h],
  ];
}

export function rectangle({ x, y, w, h }: Box, radius = 0): string {
  if (!radius) return svgPath`M${x} ${y}h${w}v${h}h${-w}Z`;
  const r = Math.min(radius, w / 2, h / 2);
  const turn = (dx: number, dy: number): string => svgPath`a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const upper = svgPath`M${x + r} ${y}h${w - 2 * r}` + turn(r, r) + svgPath`v${h - 2 * r}`;
  return `${upper}${turn(-r, r)}${svgPath`h${2 * r - w}`}${turn(-r, -r)}${svgPath`v${2 * r - h}`}${turn(r, -r)}Z`;
}

export function oval({ x, y, w, h }: Box): string {
  return svgPath`M${x} ${y + h / 2}a${w / 2} ${h / 2} 0 0 1 ${w} 0a${w / 2} ${h / 2} 0 0 1 ${-w} 0Z`;
}

export function circle(centre: Point, radius: number): string {
  return oval(around(centre, 2 * radius));
}

/** A rectangle that leans to the right. */
export function leaning({ x, y, w, h }: Box, lean = h * 0.2): string {
  return svgPath`M${x + lean} ${y}H${x + w}l${-lean} ${h}H${x}Z`;
}

/** The point at `turns` of a full circle, clockwise from the top. */
export function polar([x, y]: Point, radius: number, turns: number): Point {
  return [x + radius * Math.sin(turns * 2 * Math.PI), y - radius * Math.cos(turns * 2 * Math.PI)];
}

/** Clockwise from the top. */
export function arc(centre: Point, radius: number, turns: number): string {
  const [x, y] = polar(centre, radius, Math.min(turns, 0.999));
  return svgPath`M${centre[0]} ${centre[1] - radius}A${radius} ${radius} 0 ${turns > 0.5 ? 1 : 0} 1 ${x} ${y}`;
}

export function star(centre: Point, radius: number, points = 5, depth = 0.42): string {
  return polygon(times(points * 2, (index) => polar(centre, index % 2 ? radius * depth : radius, index / points / 2)));
}

/** Wedges from a centre, with gaps as wide as they are. */
export function sunburst(centre: Point, radius: number, count: number): string {
  return times(count, (index) =>
    polygon([centre, polar(centre, radius, (index - 0.25) / count), polar(centre, radius, (index + 0.25) / count)]),
  ).join("");
}

/** Lines from one radius to another, all round. */
export function spokes(centre: Point, from: number, to: number, count: number): string {
  return times(count, (index) => polyline([polar(centre, from, index / count), polar(centre, to, index / count)])).join(
    "",
  );
}

export function across(box: Box, y: number): string {
  return svgPath`M${box.x} ${y}h${box.w}`;
}

export function down(box: Box, x: number): string {
  return svgPath`M${x} ${box.y}v${box.h}`;
}

/** Looks random, from 0 to 1, and is the same every time. */
export function noise(index: number, seed: number): number {
  const wave = Math.sin(index * 12.9898 + seed * 78.233) * 43_758.5453;
  return wave - Math.floor(wave);
}
