import type { Diagram, DiagramItem } from "@coach/domain";
import { joined, PIECES } from "./pieces";

/** Height ÷ width of each playing area. */
export const HEIGHT_SCALE = { grid: 0.75, half: 0.75, full: 1.44 };
/** In percent of the width. */
const BALL_DISTANCE = 4.8;

/** Moves a ball from under its player towards where they play it, or else to their right. */
function toFeet(
  ball: DiagramItem & { x: number; y: number },
  holder: DiagramItem | undefined,
  items: DiagramItem[],
  heightScale: number,
): DiagramItem {
  const { x, y } = ball;
  if (holder?.kind !== "player" || holder.x !== x || holder.y !== y) return ball;
  const move = items.find(
    (item) => "points" in item && item.kind !== "run" && item.points[0]?.[0] === x && item.points[0][1] === y,
  );
  const [toX, toY] = (move && "points" in move && move.points[1]) || [x + 1, y - 1];
  const share = BALL_DISTANCE / Math.hypot(toX - x, (toY - y) * heightScale);
  return { kind: "ball", x: Math.round(x + (toX - x) * share), y: Math.round(y + (toY - y) * share) };
}

export interface Sketch {
  pitch: Diagram["pitch"];
  layers: { word: string; items: DiagramItem[] }[];
}

/**
 * Reads a diagram written in one line: statements that "; " separates, each a word and its places as "x,y" in percent.
 *
 *     grid; area 10,10 90,90; us A@20,80* B@80,20; them 50,60; pass 20,80 80,20
 *
 * `grid`, `half` or `full` starts a new drawing. "-them pass" takes out what those words drew, which is how a
 * progression changes its exercise's diagram. `pieces.ts` has the other words.
 */
export function readSketch(notation: string, base: Sketch = { pitch: "grid", layers: [] }): Sketch {
  let { pitch } = base;
  let layers = [...base.layers];
  for (const statement of notation.split("; ")) {
    if (statement === "grid" || statement === "half" || statement === "full") {
      pitch = statement;
      layers = [];
    } else if (statement.startsWith("-")) {
      const words = statement.slice(1).split(" ");
      layers = layers.filter((layer) => !words.includes(layer.word));
    } else {
      const [word = "", ...places] = statement.split(" ");
      const draw = PIECES[word];
      if (!draw) throw new Error(`Unknown word in a sketch: "${statement}"`);
      layers.push({ word, items: draw(places) });
    }
  }
  return { pitch, layers };
}

export function drawSketch({ pitch, layers }: Sketch): Diagram {
  const items = joined(layers.map((layer) => layer.items));
  items.forEach((item, index) => {
    if (item.kind === "ball") items[index] = toFeet(item, items[index - 1], items, HEIGHT_SCALE[pitch]);
  });
  return { pitch, items };
}
