import { crowd } from "../../art/field";
import { bunting } from "../../art/party";
import { WHITE } from "../../color/rgb";
import { WIDTH } from "../../formats";
import { type Box, bottomOf, boxAt, fullWidth, inset, type Point, times } from "../../layout/box";
import { rotation } from "../../layout/matrix";
import { across, leaning, polygon, rectangle, sunburst } from "../../layout/paths";
import type { Sheet } from "../../layout/sheet";

/** A flat field, and the colours that read on it. */
export interface Ground {
  fill: string;
  text: string;
  second: string;
  dots: string;
}

export interface Grounds {
  light: Ground;
  dark: Ground;
  tape: Ground;
}

export function groundsOf({ colors }: Sheet): Grounds {
  const { light, dark, tape, onTape, lightDots, darkDots } = colors;
  return {
    light: { fill: light, text: dark, second: dark, dots: lightDots },
    dark: { fill: dark, text: WHITE, second: light, dots: darkDots },
    tape: { fill: tape, text: onTape, second: onTape, dots: tape },
  };
}

const SLOPE = 0.14;
/** How far a slanted line is above or below its middle at the margins. */
export const RISE = 68;

export function frameOf(sheet: Sheet): Box {
  return sheet.frame(60);
}

/** Whatever is drawn here rises to the right, about the middle of the picture. */
export function slant<Result>(sheet: Sheet, draw: () => Result): Result {
  return sheet.transformed([1, -SLOPE, 0, 1, 0, (SLOPE * WIDTH) / 2], draw);
}

export function onSlant([x, y]: Point): Point {
  return [x, y - SLOPE * (x - WIDTH / 2)];
}

/** Dots that grow towards the bottom of the box, or towards its top. */
export function halftone(sheet: Sheet, box: Box, color: string, grows: "down" | "up" = "down"): void {
  const count = Math.floor(box.h / 13);
  for (const step of times(count / 2, Number)) {
    const y = grows === "down" ? box.y + step * 26 : bottomOf(box) - step * 26;
    sheet.dots(across(box, y) + across(inset(box, -13), y + 13), color, 2 + (36 * step) / count, 26);
  }
}

/** The whole picture in one colour, with halftone growing down to `dotsTo`. */
export function wall(sheet: Sheet, ground: Ground, dotsTo = sheet.page.h + RISE): void {
  sheet.rect(sheet.page, ground.fill);
  slant(sheet, () => halftone(sheet, fullWidth(dotsTo - 440, dotsTo), ground.dots));
}

/** The coach's photo, tinted, on a dark field. */
export function photoOnDark(sheet: Sheet, box: Box, outline = rectangle(box)): void {
  sheet.tintedPhoto(box, outline, sheet.colors.deep, sheet.colors.light);
}

/** A field from a slanted edge at `top` to the bottom of the picture. Returns its outline. */
export function lowerField(sheet: Sheet, ground: Ground, top: number): string {
  const { h } = sheet.page;
  const outline = polygon([onSlant([0, top]), onSlant([WIDTH, top]), [WIDTH, h], [0, h]]);
  sheet.fill(outline, ground.fill);
  sheet.clipped(outline, () =>
    sheet.transformed(rotation(-45, [WIDTH, h]), () => halftone(sheet, boxAt(600, h - 320, 960, 330), ground.dots)),
  );
  return outline;
}

/** A dark lower field that holds the photo, if there is one. */
export function photoField(sheet: Sheet, top: number): void {
  photoOnDark(sheet, fullWidth(top - 76, sheet.page.h), lowerField(sheet, groundsOf(sheet).dark, top));
}

export function stripedWall(sheet: Sheet, ground: Ground): void {
  const { h } = sheet.page;
  sheet.rect(sheet.page, ground.fill);
  sheet.fill(
    times(10, (index) => leaning(boxAt(index * 190 - h * 0.36, 0, h * 0.36 + 95, h), h * 0.36)).join(""),
    ground.dots,
  );
}

export function raysWall(sheet: Sheet, ground: Ground, centre: Point): void {
  sheet.rect(sheet.page, ground.fill);
  sheet.fill(sunburst(centre, 2000, 14), ground.dots);
}

/** A story's ends hold no text: flags hang in the upper one, and the fans stand in the lower. */
export function storyEnds(sheet: Sheet, below: Ground): void {
  if (!sheet.isStory) return;
  const { light, dark, deep } = sheet.colors;
  if (!sheet.isBadNews) slant(sheet, () => bunting(sheet, boxAt(-40, 20, 1160, 170), [dark, WHITE, light], deep));
  crowd(sheet, fullWidth(1620, 1920), below.second, light === WHITE ? deep : WHITE);
}
