import type { LineupCopy } from "../../../copy/lineup";
import {
  bottomOf,
  boxAt,
  chunks,
  inset,
  moved,
  pointIn,
  rightOf,
  rows,
  SHARES,
  spread,
  stack,
} from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { star } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { benchLine, flanked, plate } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline } from "../../../styles/floodlight/type";

export function billing(sheet: Sheet, lineup: LineupCopy): void {
  const { accent, beam } = sheet.colors;
  const [crests, bill, bench, details] = rows(frameOf(sheet), [120, 860, ifAny(lineup.bench, 96), 88], 26);
  stadium(sheet, { horizon: bottomOf(bill) + 12 });
  headline(sheet, lineup.headline, flanked(sheet, lineup.sides, inset(crests, 150, 6), 84), { lines: 1 });
  // The goalkeeper tops the bill alone, and the rest follow in pairs.
  const alone = lineup.players.length > 5 ? lineup.players.length % 2 : lineup.players.length;
  const billed = [...chunks(lineup.players.slice(0, alone), 1), ...chunks(lineup.players.slice(alone), 2)];
  for (const [players, row] of stack(bill, billed, { max: 290 })) {
    sheet.rect(
      { ...row, h: 2 },
      sheet.linear(
        [
          [0, beam, 0],
          [0.5, beam, 0.6],
          [1, beam, 0],
        ],
        "across",
      ),
    );
    for (const [player, cell, index] of spread(inset(row, 0, row.h * 0.14), players, { gap: 44 })) {
      const align = players.length === 1 ? "middle" : index ? "start" : "end";
      const ink = display(sheet, player.shortName, moved(inset(cell, 34, 0), (1 - 2 * SHARES[align]) * -34, 0), {
        size: row.h * 0.64,
        gloss: true,
        align,
      });
      const number = boxAt(index ? rightOf(ink) + 10 : ink.x - 62, cell.y + cell.h * 0.3, 52, cell.h * 0.4);
      display(sheet, player.number, number, { color: accent, align: index ? "start" : "end" });
    }
    if (players.length > 1) sheet.fill(star(pointIn(row), 10, 4, 0.4), accent);
  }
  benchLine(sheet, lineup, bench);
  plate(sheet, lineup.when, lineup.against, details);
}
