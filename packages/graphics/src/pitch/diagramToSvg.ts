import type { Diagram, DiagramItem } from "@coach/domain";
import { canvasOf, MARGIN, type Pitch, type Point, round, toUnits } from "./geometry";
import { drawGrass } from "./grass";
import { drawBall, drawCone, drawGoal, drawPlayer, drawZone } from "./pieces";
import { drawStroke } from "./strokes";

export interface DiagramOptions {
  /** In pixels; the height follows. Without it the picture fills whatever holds it. */
  width?: number;
  /** False leaves the background clear, for a layer above another diagram. */
  grass?: boolean;
}

/** From the bottom up. */
const LAYERS: DiagramItem["kind"][] = [
  "zone",
  "goal",
  "cone",
  "line",
  "run",
  "dribble",
  "pass",
  "shot",
  "player",
  "ball",
];

function drawPiece(pitch: Pitch, item: Exclude<DiagramItem, { points: unknown }>): string {
  switch (item.kind) {
    case "player":
      return drawPlayer(item);
    case "goal":
      return drawGoal(item);
    case "zone": {
      const [width, height] = toUnits(pitch, [item.width, item.height]);
      return drawZone(round(width), round(height));
    }
    default:
      return item.kind === "ball" ? drawBall() : drawCone();
  }
}

function drawItem(pitch: Pitch, item: DiagramItem, players: Point[]): string {
  if ("points" in item) {
    const points = item.points.map((point) => toUnits(pitch, point));
    return drawStroke(item.kind, points, players);
  }
  const [x, y] = toUnits(pitch, [item.x, item.y]);
  return `<g transform="translate(${round(x)} ${round(y)})">${drawPiece(pitch, item)}</g>`;
}

/** Plain shapes with no ids, styles or filters, so that many can share a page and react-native-svg draws them too. */
export function diagramToSvg({ pitch, items }: Diagram, { width, grass = true }: DiagramOptions = {}): string {
  const canvas = canvasOf(pitch);
  const size = width ? ` width="${width}" height="${Math.round((width * canvas.height) / canvas.width)}"` : "";
  const players = items.flatMap((item) => (item.kind === "player" ? [toUnits(pitch, [item.x, item.y])] : []));
  const drawn = LAYERS.flatMap((kind) => items.filter((item) => item.kind === kind)).map((item) =>
    drawItem(pitch, item, players),
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${canvas.width} ${canvas.height}"${size}>` +
    `<g transform="translate(${MARGIN} ${MARGIN})" stroke-linecap="round" stroke-linejoin="round">` +
    `${grass ? drawGrass(pitch) : ""}${drawn.join("")}</g></svg>`
  );
}
