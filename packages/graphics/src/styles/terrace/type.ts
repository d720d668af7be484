import { type Copy, textOf } from "../../copy/wording";
import {
  type Align,
  type Box,
  bottomOf,
  boxAt,
  columns,
  fullWidth,
  inset,
  moved,
  rows,
  takeTop,
} from "../../layout/box";
import { ifAny } from "../../layout/lists";
import type { Ink, Sheet } from "../../layout/sheet";
import type { TextStyle } from "../../text/fit";
import { frameOf, type Ground, RISE, slant } from "./ground";

type Overrides = Partial<TextStyle>;

export const BLOCK = { font: "archivo", caps: true, leading: 0.2 } as const;

export function block(sheet: Sheet, copy: Copy | undefined, box: Box, color: string, style?: Overrides): Ink {
  return sheet.text(copy, box, { ...BLOCK, color, ...style });
}

export function smallPrint(sheet: Sheet, copy: Copy | undefined, box: Box, color: string, style?: Overrides): Ink {
  return sheet.text(copy, box, { font: "outfit", color, size: 30, lines: 2, ...style });
}

export function headline(sheet: Sheet, copy: Copy | undefined, box: Box, color: string, style?: Overrides): Ink {
  return block(sheet, copy, box, color, { lines: 2, leading: 0.12, tracking: -0.02, ...style });
}

/** A rising headline, with a small line in the wedge above it. Both stay inside the row. */
export function masthead(
  sheet: Sheet,
  kicker: Copy | undefined,
  title: Copy | undefined,
  row: Box,
  ground: Ground,
): Ink {
  block(sheet, kicker, boxAt(row.x, row.y, 400, 64), ground.second, { size: 28, lines: 2, valign: "start" });
  return slant(sheet, () =>
    headline(sheet, title, moved(inset(row, 0, RISE - 14), 0, 14), ground.text, {
      valign: "start",
      accent: ground.second,
      stacked: row.h > 330,
    }),
  );
}

/** The rising band across the picture. */
export function tape(sheet: Sheet, main: Copy | undefined, aside: Copy | undefined, row: Box): void {
  const { tape: fill, onTape, dark } = sheet.colors;
  const [left, right] = columns(inset(row, 0, row.h * 0.2), [2.6, ifAny(aside, 1)], 30);
  slant(sheet, () => {
    sheet.rect(fullWidth(row.y - 9, bottomOf(row) + 9), dark);
    sheet.rect(fullWidth(row.y, bottomOf(row)), fill);
    block(sheet, main, left, onTape, { lines: 2 });
    block(sheet, aside, right, onTape, { size: 36, lines: 2, align: "end" });
  });
}

/** Rows above a tape, the tape's own, and one below that starts clear of the tape's lower end. */
export function tapeRows(
  box: Box,
  weights: readonly [number, number, number, number],
): [Box, Box, band: Box, below: Box] {
  const clearance = RISE + 20;
  const [first, second, band, below] = rows({ ...box, h: box.h - clearance }, weights);
  return [first, second, band, moved(below, 0, clearance)];
}

/** Text on a patch that is only as wide as it needs. */
export function tag(sheet: Sheet, copy: Copy | undefined, box: Box, ground: Ground, align: Align = "start"): void {
  const padding = Math.min(16, box.w * 0.04);
  const inside = inset(box, padding, box.h * 0.16);
  const style = { ...BLOCK, color: ground.text, size: box.h * 0.62, align, lines: 2 };
  if (textOf(copy)) {
    const ink = sheet.measure(textOf(copy), inside, style);
    sheet.rect(boxAt(ink.x - padding, box.y, ink.w + 2 * padding, box.h), ground.fill);
  }
  sheet.text(copy, inside, style);
}

/** The strip at the foot of the picture, with a line at each end. */
export function footer(sheet: Sheet, left: Copy | undefined, right: Copy | undefined, row: Box, ground: Ground): void {
  if (!left && !right) return;
  const strip = fullWidth(row.y, bottomOf(sheet.safe));
  const [first, second] = columns(inset(strip, 60, 15), [ifAny(left, 1.6), ifAny(right, 1)], 30);
  sheet.rect(strip, ground.fill);
  block(sheet, left, first, ground.text, { size: 34, lines: 2 });
  block(sheet, right, second, ground.text, { size: 34, lines: 2, align: "end" });
}

/** The frame down to the very foot of the safe area, as a body and a footer's row. */
export function withFooter(sheet: Sheet): [body: Box, foot: Box] {
  const frame = frameOf(sheet);
  const height = bottomOf(sheet.safe) - frame.y;
  return takeTop({ ...frame, h: height }, height - 120, 32);
}
