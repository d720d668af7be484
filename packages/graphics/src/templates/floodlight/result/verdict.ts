import type { ResultCopy } from "../../../copy/score";
import { joined } from "../../../copy/wording";
import { rows, stack } from "../../../layout/box";
import { scorerRoom } from "../../../layout/lists";
import type { Sheet } from "../../../layout/sheet";
import { sideColor } from "../../../styles/floodlight/parts";
import { scoreRows } from "../../../styles/floodlight/scoreRows";
import { stadium } from "../../../styles/floodlight/stadium";
import { frameOf, headline, kicker, label, ruledLabel } from "../../../styles/floodlight/type";

export function verdict(sheet: Sheet, result: ResultCopy): void {
  const scoring = result.sides.filter((side) => side.scorers.length);
  const room = Math.max(scoring.length * 48, scorerRoom(result, 36, 260));
  const [top, title, note, table, scorers] = rows(frameOf(sheet), [50, 600, 40, 320, room], 26);
  stadium(sheet, { horizon: table.y - 10 });
  kicker(sheet, result.kicker, top);
  headline(sheet, result.verdict, title, { stacked: true });
  ruledLabel(sheet, joined([result.headline, result.note]), note);
  scoreRows(sheet, result, table);
  for (const [side, row] of stack(scorers, scoring, { gap: 4 })) {
    label(sheet, joined(side.scorers), row, { color: sideColor(sheet, side), tracking: 0.02, size: 30, lines: 4 });
  }
}
