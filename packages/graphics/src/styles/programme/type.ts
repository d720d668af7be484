import { type Copy, plainText } from "../../copy/wording";
import { type Box, inset, pointIn, rightOf } from "../../layout/box";
import { across, star, svgPath } from "../../layout/paths";
import type { Ink, Sheet } from "../../layout/sheet";
import type { TextStyle } from "../../text/fit";

type Overrides = Partial<TextStyle>;

export function serif(sheet: Sheet, copy: Copy | undefined, box: Box, style?: Overrides): Ink {
  return sheet.text(copy, box, { font: "serif", color: sheet.colors.ink, align: "middle", leading: 0.36, ...style });
}

export function italic(sheet: Sheet, copy: Copy | undefined, box: Box, style?: Overrides): Ink {
  return serif(sheet, copy, box, { font: "italic", size: 42, lines: 2, ...style });
}

/** A second line turns italic. */
export function headline(sheet: Sheet, copy: Copy | undefined, box: Box, style?: Overrides): Ink {
  // Sentence case leaves no way to break inside a word, so its break marks go.
  const whole = typeof copy === "object" ? { ...copy, text: plainText(copy.text) } : copy;
  return serif(sheet, whole, box, { size: 190, lines: 2, aside: true, leading: 0.3, ...style });
}

export function label(sheet: Sheet, copy: Copy | undefined, box: Box, style?: Overrides): Ink {
  return serif(sheet, copy, box, { font: "outfit", caps: true, tracking: 0.17, size: 23, ...style });
}

export function rule(sheet: Sheet, box: Box, y: number, width = 1.5): void {
  sheet.stroke(across(box, y), sheet.colors.ink, width, { square: true });
}

export function doubleRule(sheet: Sheet, box: Box, y: number): void {
  rule(sheet, box, y, 5);
  rule(sheet, box, y + 10);
}

/** An aside between two rules. */
export function ruledAside(sheet: Sheet, copy: Copy | undefined, row: Box, color = sheet.colors.ink): void {
  const { w } = italic(sheet, copy, inset(row, row.w * 0.1, 0), { color });
  const [y, length] = [pointIn(row)[1], (row.w - w) / 2 - (w ? 24 : 0)];
  sheet.stroke(svgPath`M${row.x} ${y}h${length}M${rightOf(row)} ${y}h${-length}`, color, 1.5);
}

/** Three stars between two rules. */
export function starRule(sheet: Sheet, row: Box, color = sheet.colors.ink): void {
  const [x, y] = pointIn(row);
  sheet.fill(star([x, y], 16) + star([x - 42, y], 11) + star([x + 42, y], 11), color);
  sheet.stroke(svgPath`M${row.x} ${y}H${x - 74}M${x + 74} ${y}H${rightOf(row)}`, color, 1.5);
}
