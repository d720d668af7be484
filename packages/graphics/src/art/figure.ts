import { BLACK, mix } from "../color/rgb";
import type { Badge } from "../copy/clubs";
import { around, type Box, boxAt, contained, partOf } from "../layout/box";
import { fitting, IDENTITY, type Matrix, placement } from "../layout/matrix";
import type { Sheet } from "../layout/sheet";
import { crest } from "./crest";
import { ADULT_HEAD, CHILD_HEAD, haircutOf } from "./heads";

export interface FigureLook {
  skin: string;
  shirt: string;
  trim: string;
  /** The line that lifts it off its ground. */
  rim: string;
  striped?: boolean;
  /** Its place among nameless team-mates, who differ from their neighbours. */
  mate?: number;
  /** Tells one named player from the next. */
  seed?: number;
}

const ARMS =
  "M30 570C20 630 16 700 20 760H102C110 700 112 640 108 592ZM570 570C580 630 584 700 580 760H498C490 700 488 640 492 592Z";
const NECK = "M241 230C243 262 242 284 234 304L300 384L366 304C358 284 357 262 359 230Z";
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

/** A child has a wider head on narrower shoulders. */
const BUILDS: Record<"adult" | "child", { face: string; head: Matrix; body: Matrix; badge: Box }> = {
  adult: { face: ADULT_HEAD, head: IDENTITY, body: IDENTITY, badge: around([392, 456], 72, 80) },
  child: {
    face: CHILD_HEAD,
    head: [1.2, 0, 0, 1.06, -60, 14],
    body: [0.8, 0, 0, 0.94, 60, 46],
    badge: around([374, 466], 64, 72),
  },
};

/** A player's silhouette from the top of the box, as wide as the box and 1.27 times as high as that. */
export function figure(sheet: Sheet, box: Box, look: FigureLook, badge?: Badge): void {
  const { skin, shirt: cloth, trim, rim, striped, mate, seed = sheet.playerSeed } = look;
  const build = BUILDS[sheet.showsChildren ? "child" : "adult"];
  const who = { named: mate === undefined, child: sheet.showsChildren };
  const { hair, behind = "", band = "" } = haircutOf(mate ?? seed, who);
  const hairColor = mix(skin, BLACK, 0.5);
  sheet.transformed(placement([box.x, box.y], box.w / 600), () => {
    sheet.transformed(build.body, () => sheet.stroke(ARMS + NECK + JERSEY, rim, 12));
    sheet.transformed(build.head, () => {
      sheet.stroke(build.face + hair + behind, rim, 12);
      sheet.fill(behind, hairColor);
    });
    sheet.transformed(build.body, () => {
      sheet.fill(NECK, mix(skin, BLACK, 0.35));
      sheet.fill(ARMS, skin);
      sheet.fill(JERSEY, cloth);
      if (striped) sheet.fill(STRIPES, trim);
      sheet.fill(FOLDS, BLACK, 0.22);
      sheet.stroke(PIPING, trim, 7);
      sheet.fill(COLLAR + CUFFS, trim);
    });
    sheet.transformed(build.head, () => {
      sheet.fill(build.face, skin);
      sheet.fill(hair, hairColor);
      sheet.fill(band, striped ? rim : trim);
    });
    if (badge) crest(sheet, badge, build.badge);
  });
}

/** Head and chest, filling the box, which the caller clips. */
export function bust(sheet: Sheet, box: Box, look: FigureLook, badge?: Badge): void {
  const w = Math.max(box.h * 0.74, Math.min(box.w * 1.1, box.h));
  figure(sheet, boxAt(box.x + (box.w - w) / 2, box.y + box.h * 0.1, w, box.h), look, badge);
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
