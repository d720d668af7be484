import type { Diagram, DiagramItem } from "@coach/domain";
import { PIECES } from "./pieces";

/**
 * A diagram in one line: statements that "; " separates, each a word and its places as "x,y" in percent.
 *
 *     grid; area 10,10 90,90; us A@20,80* B@80,20; them 50,60; pass 20,80 80,20
 *
 * `grid`, `half` or `full` starts a new drawing. "-them pass" takes out what those words drew, which is how a
 * progression changes its exercise's diagram. `pieces.ts` has the other words.
 */
export interface Sketch {
  pitch: Diagram["pitch"];
  layers: { word: string; items: DiagramItem[] }[];
}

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
  return { pitch, items: layers.flatMap((layer) => layer.items) };
}
