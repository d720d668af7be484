import type { LineupCopy, PlayerCopy } from "../../../copy/lineup";
import { type Box, bottomOf, boxAt, chunks, inset, moved, pointIn, rows, spread, stack } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { star } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { benchLine, flanked, plate } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { DISPLAY, display, frameOf, headline } from "../../../styles/floodlight/type";

/** The number and the name, centred as one. */
function billedPlayer(sheet: Sheet, player: PlayerCopy, cell: Box): void {
  const size = Math.min(cell.h * 0.8, cell.w * 0.2);
  const digits = { ...DISPLAY, color: sheet.colors.accent, size: size * 0.6 };
  const lead = player.number ? sheet.measure(player.number, cell, digits).w + size * 0.22 : 0;
  const name = moved(inset(cell, lead / 2, 0), lead / 2, 0);
  const ink = display(sheet, player.shortName, name, { size, gloss: true });
  sheet.text(player.number, boxAt(ink.x - lead, cell.y, lead, cell.h), { ...digits, align: "start" });
}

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
    for (const [player, cell] of spread(inset(row, 0, row.h * 0.14), players, { gap: 56 }))
      billedPlayer(sheet, player, cell);
    if (players.length > 1) sheet.fill(star(pointIn(row), 10, 4, 0.4), accent);
  }
  benchLine(sheet, lineup, bench);
  plate(sheet, lineup.when, lineup.against, details);
}
