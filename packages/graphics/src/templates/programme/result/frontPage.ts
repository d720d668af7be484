import { crest } from "../../../art/crest";
import type { ResultCopy } from "../../../copy/score";
import { columns, inset, rows } from "../../../layout/box";
import { textList } from "../../../layout/lists";
import { down } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { groundPlate } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, page } from "../../../styles/programme/page";
import { doubleRule, headline, label, ruledAside, serif } from "../../../styles/programme/type";

export function frontPage(sheet: Sheet, result: ResultCopy): void {
  const { ink, paper } = sheet.colors;
  const [title, deck, body] = rows(page(sheet, result.label("report"), result.date, FRAMES_PHOTO), [210, 66, 820], 20);
  const [main, column] = columns(body, [1.75, 1], 44);
  const [picture, score, note] = rows(main, [480, 260, 44], 14);
  headline(sheet, result.verdict, title, { size: 260, lines: 1 });
  ruledAside(sheet, result.tagline, deck);
  groundPlate(sheet, picture);
  sheet.rect(score, ink);
  serif(sheet, result.score, inset(score, 30, score.h * 0.16), { color: paper });
  label(sheet, result.note ?? result.kicker, note, { lines: 2, size: 22 });
  sheet.stroke(down(column, column.x - 22), ink, 1.5);
  rows(
    column,
    result.sides.map((side) => 5 + Math.min(side.scorers.length, 5)),
    36,
  ).forEach((part, index) => {
    const side = result.sides[index ? 1 : 0];
    const [badge, name, scorers] = rows(part, [2.6, 2.4, Math.min(side.scorers.length, 5)], 6);
    if (index) doubleRule(sheet, part, part.y - 24);
    crest(sheet, side, inset(badge, 40, 0));
    serif(sheet, side.name, name, { size: 46, lines: 4 });
    textList(sheet, side.scorers, scorers, { font: "italic", color: ink, size: 32, align: "middle" });
  });
}
