import type { PitchTool } from "./editing";
import type { Point } from "./geometry";
import { drawBall, drawCone, drawGoal, drawPlayer, drawZone } from "./pieces";
import { drawStroke } from "./strokes";

type DrawingTool = Exclude<PitchTool, "move" | "erase">;

// biome-ignore format: two short lines
const [SLOPE, SCRIBBLE]: [Point[], Point[]] = [[[-13, 13], [13, -13]], [[-13, 9], [-6, -9], [3, 9], [13, -9]]];

function drawTool(tool: DrawingTool): string {
  switch (tool) {
    case "us":
    case "them":
    case "keeper":
      return drawPlayer({ kind: "player", side: tool, x: 0, y: 0 });
    case "ball":
    case "cone":
      return `<g transform="scale(1.5)">${tool === "ball" ? drawBall() : drawCone()}</g>`;
    case "goal":
      return `<g transform="translate(0 6) scale(0.8 1.2)">${drawGoal({ kind: tool, size: "mini", facing: "down", x: 0, y: 0 })}</g>`;
    case "zone":
      return `<g transform="translate(-13 -11)">${drawZone(26, 22)}</g>`;
    default:
      return drawStroke(tool, tool === "line" ? SCRIBBLE : SLOPE, []);
  }
}

/** What a tool draws, as a square picture to lay on grass. */
export function toolIconSvg(tool: DrawingTool): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-20 -20 40 40"><g stroke-linecap="round" stroke-linejoin="round">${drawTool(tool)}</g></svg>`;
}
