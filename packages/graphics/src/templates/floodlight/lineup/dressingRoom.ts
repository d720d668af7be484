import { crest } from "../../../art/crest";
import type { LineupCopy } from "../../../copy/lineup";
import { grid, inset, partOf, pointIn, rows } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { across, down, polygon, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { benchLine, pane, shirtToken } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { frameOf, headline, kicker, label } from "../../../styles/floodlight/type";

export function dressingRoom(sheet: Sheet, lineup: LineupCopy): void {
  const { beam, accent } = sheet.colors;
  const [top, title, against, wall, bench] = rows(frameOf(sheet), [40, 170, 44, 820, ifAny(lineup.bench, 96)], 18);
  const lockers = [...lineup.players, undefined];
  stadium(sheet);
  kicker(sheet, lineup.when, top);
  headline(sheet, lineup.headline, title, { lines: 1 });
  label(sheet, lineup.against, against, { caps: false, tracking: 0, size: 34 });
  for (const [player, cell] of grid(wall, lockers, lockers.length > 9 ? 4 : lockers.length > 4 ? 3 : 2, { gap: 12 })) {
    pane(sheet, rectangle(cell, 6));
    sheet.fill(
      polygon([pointIn(cell, 0.3, 0), pointIn(cell, 0.7, 0), pointIn(cell, 1, 0.8), pointIn(cell, 0, 0.8)]),
      sheet.linear([
        [0, beam, 0.4],
        [1, beam, 0],
      ]),
    );
    sheet.stroke(across(inset(cell, cell.w * 0.3), cell.y), beam, 5);
    if (player) {
      const hanging = partOf(cell, 0.03, 0.12, 0.94, 0.85);
      sheet.stroke(down(partOf(cell, 0, 0, 1, 0.26), pointIn(cell)[0]), accent, 3);
      shirtToken(sheet, player, hanging);
    } else crest(sheet, lineup.club, inset(cell, cell.h * 0.16));
  }
  benchLine(sheet, lineup, bench);
}
