import { ball } from "../../art/ball";
import { recedingStripes } from "../../art/field";
import { BLACK, luminance, mix, WHITE } from "../../color/rgb";
import { around, type Box, fullWidth, type Point, partOf, pointIn, times } from "../../layout/box";
import { combined, placement, rotation } from "../../layout/matrix";
import { circle, noise, oval, rectangle, svgPath } from "../../layout/paths";
import type { Sheet } from "../../layout/sheet";

const BEAMS: [path: string, opacity: number][] = [
  ["M-50 0H-30L-270 1150H-420ZM30 0H50L400 1150H220Z", 0.42],
  ["M-24 0H-4L-30 1150H-200ZM4 0H24L150 1150H20Z", 0.62],
  ["M-10 0H10L520 1150H-520Z", 0.3],
];

function lamps(sheet: Sheet, lit: boolean): void {
  const { beam } = sheet.colors;
  for (const side of [-1, 1]) {
    const at: Point = [540 + side * (sheet.isStory ? 420 : 448), sheet.isStory ? 130 : 62];
    sheet.transformed(combined(placement(at, sheet.isStory ? 1.25 : 0.94), rotation(side * 30, [0, 0])), () => {
      if (lit) {
        const light = sheet.radial([0, 0], 1150, [
          [0, beam, 0.55],
          [0.16, beam, 0.15],
          [0.6, beam, 0.04],
          [1, beam, 0],
        ]);
        for (const [path, opacity] of BEAMS) sheet.fill(path, light, opacity);
        sheet.fill(
          circle([0, 0], 220),
          sheet.radial([0, 0], 220, [
            [0, WHITE, 0.95],
            [0.2, beam, 0.5],
            [0.5, beam, 0.13],
            [1, beam, 0],
          ]),
        );
      }
      sheet.dots("M-56-26H60M-56 0H60M-56 26H60", WHITE, 19, 28, lit ? 1 : 0.2);
    });
  }
}

export function haze(sheet: Sheet, centre: Point, radius: number, color: string, strength: number): void {
  sheet.fill(
    circle(centre, radius),
    sheet.radial(centre, radius, [
      [0, color, strength],
      [0.5, color, strength * 0.45],
      [1, color, 0],
    ]),
  );
}

/** Lets whatever is in the box sink into the night towards its bottom. */
export function fadeOut(sheet: Sheet, box: Box): void {
  sheet.rect(
    box,
    sheet.linear([
      [0, sheet.colors.night, 0],
      [0.7, sheet.colors.night, 0.92],
      [1, sheet.colors.night],
    ]),
  );
}

function ground(sheet: Sheet, horizon: number): void {
  const { night, glow, beam } = sheet.colors;
  const turf = fullWidth(horizon, sheet.page.h);
  if (!sheet.hasPhoto) {
    sheet.fill(svgPath`M0 ${horizon - 250}q540 190 1080 0v250H0Z`, night, 0.5);
    const seats = times(
      7,
      (row) =>
        svgPath`M${-7 * row} ${horizon - 226 + row * 32}Q540 ${horizon - 72 + row * 8} 1090 ${horizon - 226 + row * 32}`,
    );
    sheet.dots(seats.join(""), "#e5ecf7", 4, 17, 0.16);
  }
  sheet.rect(
    turf,
    sheet.linear([
      [0, mix(night, glow, 0.42)],
      [0.8, mix(night, glow, 0.06)],
    ]),
    sheet.hasPhoto ? 0.6 : 1,
  );
  sheet.fill(
    recedingStripes(turf, 1 + turf.h / 180),
    sheet.linear([
      [0, WHITE, 0.06],
      [1, WHITE, 0.01],
    ]),
  );
  sheet.rect(
    fullWidth(horizon - 1, horizon + 1),
    sheet.linear(
      [
        [0, beam, 0],
        [0.5, beam, 0.7],
        [1, beam, 0],
      ],
      "across",
    ),
  );
}

/** A story's lower end holds no text, so the ball waits there on the centre spot. */
export function centreSpot(sheet: Sheet): void {
  if (!sheet.isStory) return;
  const { glow, night, beam } = sheet.colors;
  sheet.transformed([2.4, 0, 0, 0.6, 540, 1800], () => haze(sheet, [0, 0], 330, glow, 0.8));
  sheet.stroke(`${oval(around([540, 1800], 860, 170))}M0 1800H1080`, beam, 3, { opacity: 0.4 });
  sheet.fill(oval(around([540, 1804], 170, 28)), night, 0.8);
  ball(sheet, around([540, 1736], 140), sheet.gloss(WHITE), night);
}

/** The coach's photo, dimmed far enough for text in the lamps' light. */
export function photoOnNight(sheet: Sheet, box: Box, outline = rectangle(box)): void {
  const { night, glow, accent } = sheet.colors;
  sheet.tintedPhoto(box, outline, mix(night, glow, 0.08), mix(accent, BLACK, luminance(accent) > 0.7 ? 0.15 : 0.09));
}

export interface Stadium {
  /** Where the pitch meets the stands. */
  horizon?: number;
  /** The template shows the photo itself, so it is not the backdrop. */
  ownPhoto?: boolean;
  lightsOff?: boolean;
}

export function stadium(sheet: Sheet, { horizon, ownPhoto, lightsOff }: Stadium = {}): void {
  const { night, glow, accent } = sheet.colors;
  const backdrop = sheet.hasPhoto && !ownPhoto;
  sheet.rect(sheet.page, night);
  if (backdrop) photoOnNight(sheet, sheet.page);
  else haze(sheet, pointIn(sheet.safe, 0.5, 0.44), 860, glow, lightsOff ? 0.3 : 0.62);
  if (backdrop) fadeOut(sheet, partOf(sheet.page, 0, 0.45, 1, 0.55));
  if (horizon) ground(sheet, horizon);
  lamps(sheet, !lightsOff);
  const dust = times(26, (index) =>
    circle(
      [(index % 2) * 1016 + 64 * noise(index, 1), 160 + sheet.page.h * 0.6 * noise(index, 2)],
      1 + 2.4 * noise(index, 3),
    ),
  );
  sheet.fill(dust.join(""), accent, 0.5);
  centreSpot(sheet);
}
