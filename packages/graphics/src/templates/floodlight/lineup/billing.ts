import type { LineupCopy } from "../../../copy/lineup";
import { bottomOf, boxAt, grid, inset, pointIn, rows } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import type { Sheet } from "../../../layout/sheet";
import { benchLine, flanked, plate } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { DISPLAY, display, frameOf, headline, ruledLabel } from "../../../styles/floodlight/type";

export function billing(sheet: Sheet, lineup: LineupCopy): void {
  const [crests, bill, bench, details] = rows(frameOf(sheet), [130, 850, ifAny(lineup.bench, 96), 88], 26);
  stadium(sheet, { horizon: bottomOf(bill) + 6 });
  headline(sheet, lineup.headline, flanked(sheet, lineup.sides, inset(crests, 140, 6), 84), { lines: 1 });
  const heights = lineup.lines.map((line) => (line.players.length > 2 ? 3 : 2));
  rows(bill, heights, 14).forEach((row, index) => {
    const { title, players = [] } = lineup.lines[index] ?? {};
    const [heading, names] = rows(row, [34, row.h - 34], 8);
    ruledLabel(sheet, title, inset(heading, 200, 0));
    const cells = grid(names, players, players.length > 4 ? 3 : 2, { gap: 10, max: 130 });
    for (const [player, cell] of cells) {
      const style = { ...DISPLAY, size: Math.min(cell.h * 0.82, 96), gloss: true };
      const ink = sheet.text(player.shortName, inset(cell, 44, 0), style);
      display(sheet, player.number, boxAt(ink.x - 46, pointIn(cell)[1] - 17, 38, 34), {
        color: sheet.colors.accent,
        align: "end",
      });
    }
  });
  benchLine(sheet, lineup, bench);
  plate(sheet, lineup.when, lineup.against, details);
}
