import type { ResultCopy } from "../../../copy/score";
import { bottomOf, inset, moved, rows } from "../../../layout/box";
import { scorerRoom } from "../../../layout/lists";
import type { Sheet } from "../../../layout/sheet";
import { bigScore, faceOff, scorerColumns } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { frameOf, headline, kicker, ruledLabel } from "../../../styles/floodlight/type";

export function bigScoreResult(sheet: Sheet, result: ResultCopy): void {
  const [top, title, score, teams, note, scorers] = rows(
    frameOf(sheet),
    [44, 120, 490, 250, 40, scorerRoom(result, 46, 190)],
    28,
  );
  stadium(sheet, { horizon: bottomOf(score) + 14 });
  kicker(sheet, result.kicker, top);
  headline(sheet, result.headline, title, { lines: 1, accent: undefined });
  bigScore(sheet, result, inset(score, 0, 10));
  faceOff(sheet, result.sides, moved(teams, 0, 8));
  ruledLabel(sheet, result.note ?? result.date, note);
  scorerColumns(sheet, result, scorers);
}
