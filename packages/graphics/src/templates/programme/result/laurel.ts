import { laurel } from "../../../art/honours";
import type { ResultCopy } from "../../../copy/score";
import { contained, inset, partOf, pointIn, rows } from "../../../layout/box";
import { scorerRoom } from "../../../layout/lists";
import { oval, spokes, star } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { highlight, page } from "../../../styles/programme/page";
import { faceOff, scorerColumns } from "../../../styles/programme/parts";
import { headline, italic, label, serif } from "../../../styles/programme/type";

export function honours(sheet: Sheet, result: ResultCopy): void {
  const { ink, spot, paper } = sheet.colors;
  const [title, middle, teams, scorers] = rows(
    page(sheet, result.headline, result.kicker),
    [110, 640, 230, scorerRoom(result, 46, 150)],
    12,
  );
  const wreath = contained(middle);
  headline(sheet, result.tagline, title, { font: "italic", lines: 1, size: 96 });

  sheet.fill(oval(inset(wreath, wreath.w * 0.155)), ink);
  sheet.stroke(oval(inset(wreath, wreath.w * 0.175)), highlight(sheet), 2);
  if (sheet.isBadNews) {
    sheet.stroke(oval(inset(wreath, wreath.w * 0.125)), spot, wreath.w * 0.04);
    sheet.stroke(spokes(pointIn(wreath), wreath.w * 0.41, wreath.w * 0.47, 96), ink, 2);
  } else {
    laurel(sheet, wreath, spot, ink);
    sheet.fill(star(pointIn(wreath, 0.5, 0.075), wreath.w * 0.045), ink);
  }
  label(sheet, result.headline, partOf(wreath, 0.33, 0.26, 0.34, 0.07), { color: highlight(sheet), size: 26 });
  serif(sheet, result.score, partOf(wreath, 0.22, 0.36, 0.56, 0.26), { color: paper });
  italic(sheet, result.note ?? result.date, partOf(wreath, 0.31, 0.645, 0.38, 0.1), { color: paper, size: 32 });
  faceOff(sheet, result.sides, { ...teams, y: teams.y - 30, h: teams.h + 30 }, 150);
  scorerColumns(sheet, result, scorers);
}
