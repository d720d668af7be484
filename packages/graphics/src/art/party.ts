import { luminance, WHITE } from "../color/rgb";
import { type Box, bottomOf, boxAt, contained, inset, type Point, partOf, pointIn, times } from "../layout/box";
import { fitting } from "../layout/matrix";
import { across, circle, noise, polar, polygon, polyline, rectangle, spokes, svgPath } from "../layout/paths";
import type { Sheet } from "../layout/sheet";

function inTurn(sheet: Sheet, shapes: string[], colors: string[], edge?: string): void {
  colors.forEach((color, turn) => {
    const path = shapes.filter((_, index) => index % colors.length === turn).join("");
    if (edge) sheet.outlined(path, color, edge, 3);
    else sheet.fill(path, color);
  });
}

export function confetti(sheet: Sheet, box: Box, colors: string[], count: number): void {
  const scraps = times(count, (index) => {
    const centre = pointIn(box, (index + noise(index, 1)) / count, noise(index, 2 + box.x));
    const [size, turns] = [7 + 11 * noise(index, 3), noise(index, 4)];
    if (index % 5 === 0) return circle(centre, size / 2);
    return polygon([0, 0.15, 0.5, 0.65].map((corner) => polar(centre, size, turns + corner)));
  });
  inTurn(sheet, scraps, colors);
}

/** A string of flags that sags across the box. */
export function bunting(sheet: Sheet, box: Box, colors: string[], line: string): void {
  const count = Math.round(box.w / (box.h * 0.5));
  const on = (share: number): Point => pointIn(box, share, 1.7 * share * (1 - share));
  const flags = times(count, (index) => {
    const [x, y] = on((index + 0.5) / count);
    return polygon([on((index + 0.07) / count), on((index + 0.93) / count), [x, y + box.h * 0.56]]);
  });
  inTurn(sheet, flags, colors, line);
  sheet.stroke(polyline(times(count + 1, (index) => on(index / count))), line, 4);
}

export function firework(sheet: Sheet, centre: Point, radius: number, color: string): void {
  sheet.fill(
    circle(centre, radius),
    sheet.radial(centre, radius, [
      [0, color, 0.35],
      [1, color, 0],
    ]),
  );
  sheet.stroke(spokes(centre, radius * 0.14, radius * 0.5, 12), WHITE, 2.5, { opacity: 0.85 });
  sheet.stroke(spokes(centre, radius * 0.42, radius * 0.78, 24), color, 3.5, { opacity: 0.9 });
  sheet.dots(spokes(centre, radius * 0.86, radius * 1.02, 24), color, 6, radius * 0.12);
}

/** The box holds the balloon; its string hangs below by `tail` times its height. */
export function balloon(sheet: Sheet, box: Box, color: string, line: string, tail = 1): void {
  sheet.transformed(fitting(box, 200, 250), () => {
    sheet.stroke(svgPath`M0 124c-34 ${80 * tail} 40 ${150 * tail} 0 ${250 * tail}`, line, 4);
    sheet.outlined(
      "M0-120C60-120 98-76 98-22C98 44 44 100 6 110L16 128H-16L-6 110C-44 100-98 44-98-22C-98-76-60-120 0-120Z",
      color,
      line,
      5,
    );
    sheet.stroke("M-72-36C-70-66-54-88-30-96", luminance(color) > 0.8 ? line : WHITE, 9, { opacity: 0.55 });
  });
}

export interface CakeColors {
  sponge: string;
  icing: string;
  flame: string;
  line: string;
}

function tier(sheet: Sheet, box: Box, { sponge, icing, line }: CakeColors): void {
  const drips = Math.round(box.w / 56);
  const step = box.w / drips;
  const scallops = times(drips, () => svgPath`a${step / 2} ${step / 2.4} 0 0 1 ${-step} 0`).join("");
  sheet.outlined(rectangle(box, 8), sponge, line, 5);
  sheet.dots(across(inset(box, 20), bottomOf(box) - 16), icing, 10, (box.w - 41) / (drips * 2));
  sheet.outlined(`${svgPath`M${box.x} ${box.y}h${box.w}v22`}${scallops}Z`, icing, line, 5);
}

/** Returns the box on its lower tier, for an age or a crest. */
export function cake(sheet: Sheet, box: Box, colors: CakeColors): Box {
  const { icing, flame, line } = colors;
  sheet.transformed(fitting(box, 580, 560), () => {
    for (const x of [-112, -56, 0, 56, 112]) {
      const top = -205 + Math.abs(x) * 0.2;
      sheet.outlined(svgPath`M${x - 9} ${top}h18V-100h-18Z`, icing, line, 4);
      sheet.stroke(times(3, (index) => svgPath`M${x - 8} ${top + 24 + index * 22}l16-10`).join(""), line, 3);
      sheet.outlined(svgPath`M${x} ${top - 68}c10 18 19 28 19 41a19 19 0 0 1-38 0c0-13 9-23 19-41Z`, flame, line, 3);
    }
    tier(sheet, boxAt(-168, -104, 336, 116), colors);
    tier(sheet, boxAt(-250, 12, 500, 200), colors);
    sheet.outlined(
      "M-286 212H286Q280 238 250 238H60Q60 262 110 276H-110Q-60 262-60 238H-250Q-280 238-286 212Z",
      icing,
      line,
      5,
    );
  });
  return partOf(contained(box, 580 / 560), 0.2, 0.63, 0.6, 0.18);
}
