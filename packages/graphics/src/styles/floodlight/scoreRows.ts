import { crest } from "../../art/crest";
import type { ScoreCopy } from "../../copy/score";
import { type Box, columns, inset, moved, stack } from "../../layout/box";
import { leaning } from "../../layout/paths";
import type { Sheet } from "../../layout/sheet";
import { pane, sideColor } from "./parts";
import { display } from "./type";

/** One bar for each side: crest, name and goals. */
export function scoreRows(sheet: Sheet, { sides }: ScoreCopy, box: Box): void {
  for (const [side, row] of stack(box, sides, { gap: 14 })) {
    const [badge, name, goals] = columns(row, [1.2, 4.4, 1.7], 16);
    pane(sheet, leaning(row, 24));
    crest(sheet, side, moved(inset(badge, 22, 16), 18, 0));
    display(sheet, side.name, inset(name, 6, 16), { size: 72, lines: 2, align: "start" });
    sheet.fill(leaning(goals, 24), sheet.gloss(sideColor(sheet, side)));
    display(sheet, side.score, inset(goals, 36, row.h * 0.14), { color: sheet.colors.night });
  }
}
