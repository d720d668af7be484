import { crest } from "../../../art/crest";
import type { ResultCopy } from "../../../copy/score";
import { joined } from "../../../copy/wording";
import { around, boxAt, columns, fullWidth, inset, pointIn, rightOf, rows, stack } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, lowerField, photoOnDark, storyEnds, wall } from "../../../styles/terrace/ground";
import { teamRow } from "../../../styles/terrace/parts";
import { block, footer, masthead, smallPrint, withFooter } from "../../../styles/terrace/type";

export function verdict(sheet: Sheet, result: ResultCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [title, , table] = rows(body, [600, 110, 430]);
  wall(sheet, dark, table.y);
  photoOnDark(sheet, fullWidth(0, table.y));
  const { lastLine } = masthead(sheet, result.kicker, result.verdict, title, dark);
  lowerField(sheet, light, table.y - 84);
  if (rightOf(lastLine) < 700) crest(sheet, result.club, boxAt(760, lastLine.y - 10, 260, table.y - lastLine.y - 50));
  for (const [side, row, index] of stack(table, result.sides, { gap: 22 })) {
    const [team, goals] = columns(row, [3.4, 1], 24);
    const [name, scorers] = rows(team, [2.4, ifAny(side.scorers.length, 1)], 4);
    teamRow(sheet, side, around(pointIn(name), name.w, Math.min(name.h, 130)), light.text);
    smallPrint(sheet, joined(side.scorers), scorers, light.text);
    sheet.rect(goals, dark.fill);
    block(sheet, side.score, inset(goals, 18, row.h * 0.14), side.ours ? dark.second : dark.text, { align: "middle" });
    if (index) sheet.rect({ ...team, y: row.y - 13, h: 4 }, light.text);
  }
  footer(sheet, joined([result.headline, result.note]), result.date, foot, dark);
  storyEnds(sheet, light);
}
