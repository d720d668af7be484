import { BLACK, mix } from "../color/rgb";
import type { Badge } from "../copy/clubs";
import { around, type Box, boxAt, contained, partOf } from "../layout/box";
import { fitting, placement } from "../layout/matrix";
import type { Sheet } from "../layout/sheet";
import { crest } from "./crest";

export interface FigureColors {
  skin: string;
  shirt: string;
  trim: string;
  /** The line that lifts it off its ground. */
  rim: string;
  striped?: boolean;
}

const ARMS =
  "M30 570C20 630 16 700 20 760H102C110 700 112 640 108 592ZM570 570C580 630 584 700 580 760H498C490 700 488 640 492 592Z";
const NECK = "M241 230C243 262 242 284 234 304L300 384L366 304C358 284 357 262 359 230Z";
const CROWN =
  "C211 124 209 102 213 84C215 66 223 52 235 44C240 30 256 22 272 20C286 10 312 6 332 12C346 10 360 18 366 32C382 44 389 64 389 86C390 106 388 126 385 146";
const HEAD = `M300 278C278 278 258 265 243 246C233 233 227 216 224 199C213 199 206 182 204 166C202 152 207 144 215 146${CROWN}C393 144 398 152 396 166C394 182 387 199 376 199C373 216 367 233 357 246C342 265 322 278 300 278Z`;
const HAIR = `M215 146${CROWN}L376 164C374 140 372 126 364 114C366 102 362 92 356 86C322 98 278 96 246 84C238 92 234 102 236 114C228 126 226 140 224 164Z`;
const JERSEY =
  "M236 290C204 314 160 324 118 340C78 356 58 392 48 436L18 570L114 598L126 548L134 760H466L474 548L486 598L582 570L552 436C542 392 522 356 482 340C440 324 396 314 364 290C358 324 328 350 300 364C272 350 242 324 236 290Z";
const FOLDS =
  "M126 548C130 500 124 460 110 424C140 470 158 600 160 760H134ZM474 548C470 500 476 460 490 424C460 470 442 600 440 760H466Z";
const STRIPES = "M150 329L210 307V760H150ZM270 346L300 364L330 346V760H270ZM390 307L450 329V760H390Z";
const COLLAR =
  "M236 288C242 324 272 350 300 364C328 350 358 324 364 288L384 303C372 346 334 374 300 392C266 374 228 346 216 303Z";
const CUFFS = "M23 548L119 576L114 598L18 570ZM577 548L481 576L486 598L582 570Z";
const PIPING =
  "M226 310C190 330 150 338 120 350C88 364 70 398 60 440M374 310C410 330 450 338 480 350C512 364 530 398 540 440";

/** A player's silhouette from the top of the box, as wide as the box and 1.27 times as high as that. */
export function figure(sheet: Sheet, box: Box, colors: FigureColors, badge?: Badge): void {
  const { skin, shirt: cloth, trim, rim, striped } = colors;
  sheet.transformed(placement([box.x, box.y], box.w / 600), () => {
    sheet.stroke(ARMS + NECK + HEAD + JERSEY, rim, 12);
    sheet.fill(NECK, mix(skin, BLACK, 0.35));
    sheet.fill(ARMS + HEAD, skin);
    sheet.fill(HAIR, mix(skin, BLACK, 0.5));
    sheet.fill(JERSEY, cloth);
    if (striped) sheet.fill(STRIPES, trim);
    sheet.fill(FOLDS, BLACK, 0.22);
    sheet.stroke(PIPING, trim, 7);
    sheet.fill(COLLAR + CUFFS, trim);
    if (badge) crest(sheet, badge, around([392, 456], 72, 80));
  });
}

/** Head and chest, filling the box, which the caller clips. */
export function bust(sheet: Sheet, box: Box, colors: FigureColors, badge?: Badge): void {
  const w = Math.max(box.h * 0.74, Math.min(box.w * 1.1, box.h));
  figure(sheet, boxAt(box.x + (box.w - w) / 2, box.y + box.h * 0.1, w, box.h), colors, badge);
}

const SHIRT = "M-17-50Q0-38 17-50L44-41L66-8L46 5L36-9V52Q0 56-36 52V-9L-46 5L-66-8L-44-41Z";
const SHIRT_TRIM =
  "M-17-50Q0-38 17-50L21-48.6Q0-32-21-48.6ZM66-8L46 5L43.4 1.4L63.5-11.7ZM-66-8L-46 5L-43.4 1.4L-63.5-11.7Z";

/** A shirt from behind. Returns the box of its back, for a number. */
export function shirt(sheet: Sheet, box: Box, cloth: string, trim: string, edge?: string): Box {
  sheet.transformed(fitting(box, 134, 106), () => {
    if (edge) sheet.stroke(SHIRT, edge, 3);
    sheet.fill(SHIRT, cloth);
    sheet.fill("M36-9L38-26L32 0V52.4L36 52ZM-36-9L-38-26L-32 0V52.4L-36 52Z", BLACK, 0.16);
    sheet.fill(SHIRT_TRIM, trim);
  });
  return partOf(contained(box, 134 / 106), 0.27, 0.21, 0.46, 0.66);
}
