import { formationCells } from "../../../art/field";
import { mix, WHITE } from "../../../color/rgb";
import type { LineupCopy } from "../../../copy/lineup";
import { joined } from "../../../copy/wording";
import { around, inset, type Point, pointIn, rows, times } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { oval, polygon } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { benchLine, flanked, shirtToken } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { frameOf, headline, kicker, label } from "../../../styles/floodlight/type";

export function formation(sheet: Sheet, lineup: LineupCopy): void {
  const { night, glow, beam } = sheet.colors;
  const [top, title, against, field, bench] = rows(frameOf(sheet), [52, 132, 44, 850, ifAny(lineup.bench, 100)], 16);
  stadium(sheet);
  kicker(sheet, joined([lineup.when, lineup.formation]), top);
  headline(sheet, lineup.headline, flanked(sheet, lineup.sides, title, 110), { lines: 1 });
  label(sheet, lineup.against, against, { caps: false, tracking: 0, size: 34 });
  const on = (x: number, y: number): Point => pointIn(field, 0.5 + (x - 0.5) * (0.8 + 0.3 * y), 0.03 + 0.96 * y);
  const patch = (x: number, y: number, w: number, h: number): string =>
    polygon([on(x, y), on(x + w, y), on(x + w, y + h), on(x, y + h)]);
  sheet.fill(
    patch(0, 0, 1, 1),
    sheet.linear([
      [0, mix(night, glow, 0.55)],
      [1, mix(night, glow, 0.2)],
    ]),
    0.85,
  );
  sheet.fill(times(5, (index) => patch(0, index / 5, 1, 0.1)).join(""), WHITE, 0.04);
  const boxes = patch(0.24, 0, 0.52, 0.12) + patch(0.24, 0.83, 0.52, 0.17) + patch(0.38, 0.93, 0.24, 0.07);
  sheet.stroke(
    patch(0, 0, 1, 1) + patch(0, 0, 1, 0.45) + boxes + oval(around(on(0.5, 0.45), 240, field.h * 0.18)),
    beam,
    2.5,
    { opacity: 0.35 },
  );
  for (const [player, cell] of formationCells(inset(field, -16, 0), lineup.lines, 300, 0.1))
    shirtToken(sheet, player, inset(cell, 0, cell.h * 0.04));
  benchLine(sheet, lineup, bench);
}
