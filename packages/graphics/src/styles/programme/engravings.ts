import { ball } from "../../art/ball";
import { goalMouth, rain, recedingStripes } from "../../art/field";
import { bust, type FigureLook, figure } from "../../art/figure";
import { mix, WHITE } from "../../color/rgb";
import type { Badge } from "../../copy/clubs";
import {
  around,
  type Box,
  bottomOf,
  boxAt,
  inset,
  type Point,
  partOf,
  pointIn,
  rows,
  spread,
  times,
} from "../../layout/box";
import { placement } from "../../layout/matrix";
import { across, circle, down, noise, oval, polyline, rectangle, spokes, svgPath } from "../../layout/paths";
import type { Sheet } from "../../layout/sheet";

const FIR = "M0-50L17-22H9L26 4H15L33 30H5V42H-5V30H-33L-15 4H-26L-9-22H-17Z";

/** Engraved lines that thin out towards the bottom. */
export function hatching(sheet: Sheet, box: Box): void {
  const bands = rows(box, [1, 1, 1, 1, 1, 1]);
  bands.forEach((band, index) => {
    const first = Math.ceil((band.y - box.y) / 11);
    const lines = times(Math.ceil((bottomOf(band) - box.y) / 11) - first, (line) =>
      across(box, box.y + 4 + (first + line) * 11),
    );
    sheet.stroke(lines.join(""), sheet.colors.ink, 3.2 - index * 0.52, { square: true });
  });
}

export function sun(sheet: Sheet, centre: Point, radius: number): void {
  sheet.outlined(circle(centre, radius), sheet.colors.wash, sheet.colors.paper, 14);
}

/** A disc in the club's colour with fine rays. */
export function halo(sheet: Sheet, box: Box, outline: string): void {
  sheet.fill(outline, sheet.colors.wash);
  sheet.clipped(outline, () =>
    sheet.stroke(spokes(pointIn(box, 0.5, 0.42), 0, Math.max(box.w, box.h), 56), sheet.colors.paper, 2, {
      opacity: 0.6,
    }),
  );
}

export function turf(sheet: Sheet, box: Box): void {
  sheet.rect(box, sheet.colors.ink);
  sheet.clipped(rectangle(box), () => sheet.fill(recedingStripes(box, 1.8), WHITE, 0.1));
}

/** The stand itself, from -450 to 450 across, with its foot at 0. */
function stand(sheet: Sheet): void {
  const { ink, paper } = sheet.colors;
  for (const side of [-1, 1]) {
    for (const [x, scale] of [
      [422, 1.5],
      [362, 1.1],
      [500, 1.2],
      [570, 1.6],
      [650, 1.1],
    ] as const) {
      sheet.transformed(placement([side * x, -6 - 42 * scale], scale), () => sheet.fill(FIR, ink));
    }
    sheet.transformed(placement([side * 334, 0]), () => {
      sheet.stroke("M-11 0L-3-226M11 0L3-226M-10-36L9-66L-8-96L7-126L-6-156L5-186L-4-216", ink, 3);
      sheet.outlined("M-36-270h72v48h-72Z", ink, paper, 5);
      sheet.dots("M-22-256H24M-22-236H24", paper, 10, 14.6);
    });
  }
  sheet.outlined("M-278-92h556v86h-556Z", paper, ink, 3);
  sheet.dots("M-268-63H272M-262-52H272M-268-41H272M-262-30H272", ink, 7, 12);
  sheet.stroke(times(9, (post) => svgPath`M${-278 + post * 69.5}-92v86`).join(""), ink, 4);
  sheet.fill("M-302-90L-262-136H262L302-90H278V-72H-278V-90Z", ink);
  sheet.stroke(times(27, (rib) => svgPath`M${-250 + rib * 19.2}-129L${-278 + rib * 21.4}-96`).join(""), paper, 1.2);
  sheet.outlined(`M-100-90V-130L0-196L100-130V-90Z${circle([0, -134], 27)}`, paper, ink, 4.5);
  sheet.stroke("M12-134H0V-153M0-196v-62M-240-136v-62M240-136v-62", ink, 3.5);
  sheet.outlined("M0-258l46 13l-46 13ZM-240-198l46 13l-46 13ZM240-198l46 13l-46 13Z", ink, paper, 1.5);
  sheet.outlined("M-900-20H900V0H-900Z", paper, ink, 3);
  sheet.stroke("M-900-10H900", ink, 20, { dash: "1.5 22.5", square: true });
}

/** A village ground under the sun, or in the rain. */
export function grandstand(sheet: Sheet, box: Box, weather: "sun" | "rain" = "sun"): void {
  const { ink, paper } = sheet.colors;
  const [sky, field] = rows(box, [3.3, 1]);
  const scale = Math.min(box.w / 860, sky.h / 320);
  const [x, y] = pointIn(sky, 0.5, 1);
  sheet.clipped(rectangle(box), () => {
    if (weather === "sun") {
      hatching(sheet, sky);
      sun(sheet, [x, y - 76 * scale], 219 * scale);
    } else {
      sheet.rect(sky, mix(paper, ink, 0.12));
      sheet.stroke(rain(inset(sky, -20, -30), 190), ink, 2);
      sheet.outlined(
        times(9, (puff) => circle(pointIn(sky, puff / 8, -0.03), box.w * (0.07 + 0.04 * noise(puff, 3)))).join(""),
        ink,
        paper,
        3,
      );
    }
    sheet.transformed(placement([x, y], scale), () => stand(sheet));
    turf(sheet, field);
    const centreCircle = around(pointIn(field, 0.5, 0.62), box.w * 0.42, field.h * 0.5);
    sheet.stroke(
      oval(centreCircle) + across(field, field.y + field.h * 0.15) + down(partOf(field, 0, 0.15, 1, 1), x),
      paper,
      2.5,
    );
    ball(sheet, around(pointIn(field), field.h * 0.52), paper, ink);
  });
}

/** A framed picture: the coach's photo, or else the engraving. */
export function plate(sheet: Sheet, box: Box, engrave: () => void, outline = rectangle(box)): void {
  if (sheet.hasPhoto) sheet.photo(box, outline);
  else sheet.clipped(outline, engrave);
  sheet.stroke(outline, sheet.colors.ink, 3.5);
}

export function groundPlate(sheet: Sheet, box: Box, weather?: "rain"): void {
  plate(sheet, box, () => grandstand(sheet, box, weather));
}

/** A ball in the net. */
export function goalPlate(sheet: Sheet, box: Box): void {
  const { ink, paper } = sheet.colors;
  const goal = partOf(box, 0.08, 0.18, 0.84, 0.66);
  plate(sheet, box, () => {
    hatching(sheet, partOf(box, 0, 0, 1, 0.74));
    sheet.rect(goal, paper);
    sun(sheet, pointIn(box, 0.5, 0.7), box.h * 0.44);
    turf(sheet, partOf(box, 0, 0.745, 1, 0.26));
    goalMouth(sheet, goal, ink, ink, 0.7);
    sheet.stroke(
      polyline([pointIn(goal, 0, 1), pointIn(goal, 0, 0), pointIn(goal, 1, 0), pointIn(goal, 1, 1)]) +
        across(box, bottomOf(goal)),
      paper,
      7,
    );
    const [[fromX, fromY], [x, y]] = [pointIn(box, 0.2, 1), pointIn(goal, 0.8, 0.3)];
    sheet.stroke(svgPath`M${fromX} ${fromY}Q${fromX + 90} ${y} ${x} ${y}`, ink, 6, { dash: "2 16" });
    ball(sheet, around([x, y], Math.min(goal.h * 0.44, 150)), paper, ink);
  });
}

export function figureLook({ colors }: Sheet): FigureLook {
  return { skin: colors.ink, shirt: colors.paper, trim: colors.ink, rim: colors.paper, striped: true };
}

export function portrait(sheet: Sheet, club: Badge, box: Box, outline = rectangle(box)): void {
  plate(
    sheet,
    box,
    () => {
      halo(sheet, box, rectangle(box));
      bust(sheet, box, figureLook(sheet), club);
    },
    outline,
  );
}

/** Team-mates shoulder to shoulder, cut off at the bottom of the box. */
export function teamRank(sheet: Sheet, box: Box, count: number, keeperAt = -1): Box[] {
  const cells = spread(box, times(count, Number), { max: box.h * 0.95 }).map(([, cell]) => cell);
  cells.forEach((cell, index) => {
    const w = Math.max(cell.w * 1.16, box.h * 0.8);
    const keeper = index === keeperAt && { shirt: sheet.colors.spot, striped: false };
    figure(sheet, boxAt(cell.x + (cell.w - w) / 2, cell.y, w, 0), {
      ...figureLook(sheet),
      ...keeper,
      mate: count + index,
    });
  });
  return cells;
}
