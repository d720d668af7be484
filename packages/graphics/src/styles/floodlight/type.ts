import { WHITE } from "../../color/rgb";
import type { Copy } from "../../copy/wording";
import { type Box, inset, pointIn, rightOf } from "../../layout/box";
import { svgPath } from "../../layout/paths";
import type { Ink, Sheet } from "../../layout/sheet";
import type { TextStyle } from "../../text/fit";

type Overrides = Partial<TextStyle>;

export const DISPLAY: TextStyle = {
  font: "anton",
  color: WHITE,
  caps: true,
  align: "middle",
  tracking: 0.02,
  leading: 0.16,
};
export const LABEL = { font: "outfit", color: WHITE, caps: true, align: "middle", tracking: 0.16, size: 28 } as const;

export function frameOf(sheet: Sheet): Box {
  return sheet.frame(72, 66);
}

export function display(sheet: Sheet, copy: Copy | undefined, box: Box, style?: Overrides): Ink {
  return sheet.text(copy, box, { ...DISPLAY, ...style });
}

/** Huge, in steel, and ending in the club's colour. */
export function headline(sheet: Sheet, copy: Copy | undefined, box: Box, style?: Overrides): Ink {
  return display(sheet, copy, box, {
    gloss: true,
    accent: sheet.colors.accent,
    lines: 2,
    tracking: 0,
    leading: 0.07,
    ...style,
  });
}

export function label(sheet: Sheet, copy: Copy | undefined, box: Box, style?: Overrides): Box {
  return sheet.text(copy, box, { ...LABEL, ...style });
}

/** The top line, which keeps between the lamps. */
export function kicker(sheet: Sheet, copy: Copy | undefined, row: Box): void {
  label(sheet, copy, inset(row, sheet.isStory ? 110 : 170, 0), { lines: 2, size: 27 });
}

/** A label between two rules. */
export function ruledLabel(sheet: Sheet, copy: Copy | undefined, row: Box, color = sheet.colors.accent): void {
  if (!copy) return;
  const { accent } = sheet.colors;
  const ink = label(sheet, copy, inset(row, row.w * 0.05, 0), { color, lines: 2 });
  const [y, length] = [pointIn(row)[1], (row.w - ink.w) / 2 - 24];
  sheet.stroke(svgPath`M${row.x} ${y}h${length}M${rightOf(row)} ${y}h${-length}`, accent, 2, { opacity: 0.6 });
}
