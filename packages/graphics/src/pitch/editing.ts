import type { Diagram, DiagramItem } from "@coach/domain";
import { AREAS, along, canvasOf, distance, lengthOf, MARGIN, type Pitch, type Point, round, toUnits } from "./geometry";

const PIECE_TOOLS = ["us", "them", "keeper", "ball", "cone", "goal"] as const;
const SPAN_TOOLS = ["pass", "run", "dribble", "zone", "line"] as const;
export const PITCH_TOOLS = ["move", ...PIECE_TOOLS, ...SPAN_TOOLS, "erase"] as const;
export type PitchTool = (typeof PITCH_TOOLS)[number];

/** With these two, the fullest drawing still fits in one synced record. */
export const MOST_ITEMS = 120;
const MOST_POINTS = 32;
/** How near a finger must come to an item, in drawing units. */
const REACH = 24;

/** What a gesture does to a drawing: the items that it leaves alone, and the one that it draws or moves. */
export interface Change {
  kept: DiagramItem[];
  touched?: DiagramItem;
}

function clamp(value: number, most = 100): number {
  return round(Math.min(most, Math.max(0, value)));
}

/** From pixels in a picture of some width to percent of the playing area. */
export function pointOnPitch(pitch: Pitch, pictureWidth: number, [x, y]: Point): Point {
  const scale = canvasOf(pitch).width / pictureWidth;
  const { width, height } = AREAS[pitch];
  return [clamp(((x * scale - MARGIN) / width) * 100), clamp(((y * scale - MARGIN) / height) * 100)];
}

function evenlySpaced(points: Point[], count: number): Point[] {
  const length = lengthOf(points);
  return Array.from({ length: count }, (_, index) => along(points, (length * index) / (count - 1)).at);
}

/** Pieces win over the lines that start at them, and both over the zone that they lie in. */
function gapTo(pitch: Pitch, item: DiagramItem, point: Point): number {
  const from = (other: Point): number => distance(toUnits(pitch, point), toUnits(pitch, other));
  if ("points" in item) return REACH / 2 + Math.min(...evenlySpaced(item.points, 60).map(from)) * 0.7;
  if (item.kind !== "zone") return from([item.x, item.y]);
  const [x, y] = point;
  return x >= item.x && x <= item.x + item.width && y >= item.y && y <= item.y + item.height ? REACH : Infinity;
}

export function itemAt({ pitch, items }: Diagram, point: Point): DiagramItem | undefined {
  return items
    .map((item) => ({ item, gap: gapTo(pitch, item, point) }))
    .filter(({ gap }) => gap <= REACH)
    .reverse()
    .sort((a, b) => a.gap - b.gap)[0]?.item;
}

function shifted(item: DiagramItem, dx: number, dy: number): DiagramItem {
  if ("points" in item) return { ...item, points: item.points.map(([x, y]) => [clamp(x + dx), clamp(y + dy)]) };
  const [width, height] = item.kind === "zone" ? [item.width, item.height] : [0, 0];
  return { ...item, x: clamp(item.x + dx, 100 - width), y: clamp(item.y + dy, 100 - height) };
}

function nextNumber(items: DiagramItem[], side: string): string {
  const taken = new Set(items.map((item) => item.kind === "player" && item.side === side && item.label));
  let number = 1;
  while (taken.has(String(number))) number += 1;
  return String(number);
}

/** A goal opens towards the middle, and is full size in the middle of an end line. */
function goalAt([x, y]: Point): DiagramItem {
  const onEnd = Math.abs(y - 50) >= Math.abs(x - 50);
  const facing = onEnd ? (y < 50 ? "down" : "up") : x < 50 ? "right" : "left";
  if (Math.abs(x - 50) < 10 && Math.abs(y - 50) > 40)
    return { kind: "goal", size: "full", facing, x: 50, y: y < 50 ? 0 : 100 };
  return { kind: "goal", size: "mini", facing, x, y };
}

function newItem(
  items: DiagramItem[],
  tool: Exclude<PitchTool, "move" | "erase">,
  path: Point[],
  from: Point,
  to: Point,
): DiagramItem {
  const [x, y] = to;
  switch (tool) {
    case "us":
    case "them":
      return { kind: "player", side: tool, label: nextNumber(items, tool), x, y };
    case "keeper":
      return { kind: "player", side: tool, x, y };
    case "ball":
    case "cone":
      return { kind: tool, x, y };
    case "goal":
      return goalAt(to);
    case "zone": {
      const size = { width: clamp(Math.abs(x - from[0])), height: clamp(Math.abs(y - from[1])) };
      return { kind: tool, x: Math.min(x, from[0]), y: Math.min(y, from[1]), ...size };
    }
    case "pass":
      return { kind: tool, points: [from, to] };
    default: {
      const count = Math.min(MOST_POINTS, path.length, 2 + Math.floor(lengthOf(path) / 3));
      return { kind: tool, points: evenlySpaced(path, count).map(([px, py]) => [clamp(px), clamp(py)]) };
    }
  }
}

/** Tools whose gesture has two ends. Without a drag, two taps give them. */
export function needsTwoPoints(tool: PitchTool): boolean {
  return tool === "move" || SPAN_TOOLS.some((span) => span === tool);
}

/** `path` is where the finger went, and a tap is a path of one point. Gives nothing if the gesture has no effect. */
export function changeFor(diagram: Diagram, tool: PitchTool, path: Point[]): Change | undefined {
  const [from, to] = [path[0], path.at(-1)];
  if (!from || !to) return undefined;
  const held = itemAt(diagram, from);
  const kept = diagram.items.filter((item) => item !== held);
  if (tool === "erase") return held && { kept };
  // While placing pieces, dragging one moves it: nobody wants a second on top of it.
  const dragsPiece = !needsTwoPoints(tool) && path.length > 1 && held && !("points" in held) && held.kind !== "zone";
  if (tool === "move" || dragsPiece) return held && { kept, touched: shifted(held, to[0] - from[0], to[1] - from[1]) };
  if (needsTwoPoints(tool) && lengthOf(path) < 2) return undefined;
  return { kept: diagram.items, touched: newItem(diagram.items, tool, path, from, to) };
}
