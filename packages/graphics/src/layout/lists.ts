import type { ScoreCopy } from "../copy/score";
import { joined } from "../copy/wording";
import type { TextStyle } from "../text/fit";
import { type Box, clamp, inset, rows, stack } from "./box";
import type { Sheet } from "./sheet";

/** Below this height, a list's entries run on as a paragraph. */
const LOWEST_ROW = 30;

/** One entry a row, in one size. */
export function textList(sheet: Sheet, entries: string[], box: Box, style: TextStyle & { size: number }): void {
  if (!entries.length) return;
  if (box.h / entries.length < LOWEST_ROW) {
    sheet.text(joined(entries), box, {
      ...style,
      tracking: 0,
      lines: 7,
      size: Math.min(style.size, 28),
    });
    return;
  }
  const placed = stack(box, entries, { max: style.size * 1.45, align: style.valign ?? "start" });
  for (const [entry, row] of placed) sheet.text(entry, inset(row, 0, 1), { ...style, valign: "middle" });
}

/** The weight of a row that holds the scorers of both sides next to each other. */
export function scorerRoom({ sides }: ScoreCopy, perScorer: number, most: number): number {
  return Math.min(most, perScorer * Math.max(sides[0].scorers.length, sides[1].scorers.length));
}

/** A row's weight, or none if its fact is missing. */
export function ifAny(fact: unknown, weight: number): number {
  return fact ? weight : 0;
}

/** Gives a short list only the height that it needs. Returns what is left above it, and the list's box. */
export function listBelow(box: Box, height: number): [spare: Box | undefined, list: Box] {
  if (box.h - height < 170) return [undefined, box];
  return rows(box, [box.h - height, height], 28);
}

/** A player's cell on a pitch: a shirt or a disc, over a name that grows with it. */
export function tokenRows(cell: Box): [token: Box, name: Box] {
  const name = clamp(cell.h * 0.22, 44, 68);
  return rows(cell, [Math.max(cell.h - name, 50), name], 3);
}
