import type { LineCopy, PlayerCopy } from "../copy/lineup";
import {
  around,
  type Box,
  bottomOf,
  boxAt,
  type Placed,
  type Point,
  partOf,
  pointIn,
  spread,
  stack,
  times,
} from "../layout/box";
import { across, circle, noise, polygon, polyline, rectangle, svgPath } from "../layout/paths";
import type { Sheet } from "../layout/sheet";

/** An upright pitch's lines. */
export function pitchLines(box: Box): string {
  const areas = [0.56, 0.26].flatMap((w) =>
    [0, 1 - w / 4].map((y) => rectangle(partOf(box, (1 - w) / 2, y, w, w / 4))),
  );
  return (
    rectangle(box) + across(box, pointIn(box)[1]) + circle(pointIn(box), Math.min(box.w, box.h) * 0.14) + areas.join("")
  );
}

/** Every other one of `count` stripes, from the top down. */
export function mownStripes(box: Box, count: number): string {
  return times(count / 2, (index) => rectangle(partOf(box, 0, (2 * index) / count, 1, 1 / count))).join("");
}

/** Stripes that run from the top of the box towards the viewer. */
export function recedingStripes(box: Box, widening: number): string {
  const at = (step: number, near: boolean): Point =>
    pointIn(box, 0.5 + (step / 12) * (near ? widening : 1), Number(near));
  return times(7, (index) => {
    const step = index * 2 - 6.5;
    return polygon([at(step, false), at(step + 1, false), at(step + 1, true), at(step, true)]);
  }).join("");
}

/** A cell for each player, with the goalkeeper at the bottom. `taper` narrows the far end. */
export function formationCells(box: Box, lines: LineCopy[], maxHeight: number, taper = 0): Placed<PlayerCopy>[] {
  return stack(box, [...lines].reverse()).flatMap(([{ players }, row, index]) => {
    const narrowing = box.w * taper * (1 - (index + 0.5) / lines.length);
    return spread(around(pointIn(row), row.w - 2 * narrowing, Math.min(row.h, maxHeight)), players, {
      max: box.w * 0.34,
    });
  });
}

/** A goal from the front, with its net. */
export function goalMouth(sheet: Sheet, box: Box, posts: string, net: string, netOpacity: number): void {
  const back = partOf(box, 0.09, 0.14, 0.82, 0.72);
  const mesh = times(25, (index) =>
    polyline([pointIn(box, index / 24, 0), pointIn(back, index / 24, 0), pointIn(back, index / 24, 1)]),
  );
  const count = Math.round(back.h / (back.w / 24));
  const cords = times(count + 1, (index) =>
    polyline([box, back, back, box].map((plane, corner) => pointIn(plane, corner >> 1, index / count))),
  );
  sheet.stroke(mesh.join("") + cords.join("") + rectangle(partOf(box, 0.045, 0.07, 0.91, 0.86)), net, 2, {
    opacity: netOpacity,
  });
  sheet.stroke(polyline([pointIn(box, 0, 1), pointIn(box, 0, 0), pointIn(box, 1, 0), pointIn(box, 1, 1)]), posts, 16);
}

/** Fans along the bottom of the box: some cheer, and some wave flags. */
export function crowd(sheet: Sheet, box: Box, color: string, flags: string): void {
  const unit = box.h / 10;
  const floor = bottomOf(box);
  const cheers = !sheet.isBadNews;
  let [bodies, arms, poles, cloth] = ["", "", "", ""];
  for (const index of times(box.w / unit / 2.3 + 1, Number)) {
    const [x, y] = [box.x + (index + noise(index, 5) * 0.4) * unit * 2.3, floor - unit * (3.4 + noise(index, 6) * 1.3)];
    bodies +=
      circle([x, y], unit * 0.72) +
      rectangle(boxAt(x - unit * 1.3, y + unit * 0.8, unit * 2.6, floor - y - unit * 0.8), unit);
    for (const side of (cheers && [[-1, 1], [], [1], [-1, 1], [-1]][index % 5]) || []) {
      arms += svgPath`M${x + side * unit} ${y + unit * 1.5}l${side * unit * 0.7} ${-unit * 1.4}l${side * unit * -0.1} ${-unit * 1.7}`;
    }
    if (cheers && index % 5 === 2) {
      poles += svgPath`M${x + unit * 1.6} ${y}L${x + unit * 2} ${box.y}`;
      cloth += svgPath`M${x + unit * 2} ${box.y}q${unit} ${-unit * 0.6} ${unit * 2} ${unit * 0.2}t${unit * 2} ${unit * 0.2}l${-unit * 0.2} ${unit * 2.4}q${-unit} ${unit * 0.6} ${-unit * 2} ${-unit * 0.2}t${-unit * 2} ${-unit * 0.2}Z`;
    }
  }
  sheet.outlined(cloth, flags, color, unit * 0.14);
  sheet.stroke(poles, color, unit * 0.18);
  sheet.stroke(arms, color, unit * 0.62);
  sheet.fill(bodies, color);
  sheet.rect(partOf(box, 0, 0.8, 1, 0.21), color);
}

export function rain(box: Box, drops: number): string {
  return times(drops, (index) => {
    const [x, y] = pointIn(box, noise(index, 7), noise(index, 8));
    const length = 24 + 50 * noise(index, 9);
    return svgPath`M${x} ${y}l${-length * 0.28} ${length}`;
  }).join("");
}
