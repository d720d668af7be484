import type { LineupCopy } from "../../../copy/lineup";
import { columns, inset, partOf, rows, stack } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { leaning } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { benchLine, flanked, pane, portrait } from "../../../styles/floodlight/parts";
import { fadeOut, stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline, kicker, label } from "../../../styles/floodlight/type";

export function rollCall(sheet: Sheet, lineup: LineupCopy): void {
  const { accent } = sheet.colors;
  const [top, title, body, bench] = rows(frameOf(sheet), [40, 170, 870, ifAny(lineup.bench, 96)], 22);
  const [list, side] = columns(body, [1.15, 1], 20);
  stadium(sheet, { ownPhoto: true });
  kicker(sheet, lineup.when, top);
  headline(sheet, lineup.headline, title, { lines: 1 });
  const outline = leaning(side, 50);
  portrait(sheet, lineup.club, side, outline, partOf(side, 0, 0, 1, 0.86));
  sheet.clipped(outline, () => fadeOut(sheet, partOf(side, 0, 0.5, 1, 0.3)));
  sheet.clipped(outline, () => sheet.rect(partOf(side, 0, 0.799, 1, 0.21), sheet.colors.night));
  sheet.stroke(outline, accent, 3);
  const [crests, against] = rows(partOf(side, 0.07, 0.72, 0.76, 0.25), [1, 1], 8);
  display(sheet, lineup.formation, flanked(sheet, lineup.sides, inset(crests, 10, 0), 70), { color: accent, size: 48 });
  label(sheet, lineup.against, against, { caps: false, tracking: 0, lines: 3 });
  for (const [player, row] of stack(list, lineup.players, { gap: 7 })) {
    const [number, name] = columns(inset(row, 20, row.h * 0.1), [ifAny(lineup.numbered, 1), 5.4], 22);
    const size = Math.min(row.h * 0.6, 110);
    pane(sheet, leaning(row, 8));
    display(sheet, player.number, number, { color: accent, size, align: "end" });
    display(sheet, player.shortName, name, { size, align: "start", lines: 2 });
  }
  benchLine(sheet, lineup, bench);
}
