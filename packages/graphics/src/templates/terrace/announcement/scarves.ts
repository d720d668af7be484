import type { MatchCopy } from "../../../copy/match";
import { around, inset, pointIn, rows, stack, takeTop } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, photoOnDark, raysWall, storyEnds } from "../../../styles/terrace/ground";
import { burst, scarf, teamRow, tilted } from "../../../styles/terrace/parts";
import { block, footer, masthead, withFooter } from "../../../styles/terrace/type";

export function scarves(sheet: Sheet, match: MatchCopy): void {
  const { light, dark, tape: white } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [title, rest] = takeTop(body, sheet.isSquare ? 240 : 270, 10);
  const [pair, when] = rows(rest, [6, 1.1], 36);
  raysWall(sheet, dark, pointIn(pair));
  photoOnDark(sheet, sheet.page);
  masthead(sheet, match.kicker, match.headline, title, dark);
  for (const [side, row, index] of stack(inset(pair, -44, 26), match.sides, { gap: 110 })) {
    const wool = side.ours ? light : white;
    tilted(sheet, index ? 3 : -5, row, () => teamRow(sheet, side, scarf(sheet, row, wool), wool.text));
  }
  burst(sheet, match.label("vs"), around(pointIn(pair), 170), { ...dark, fill: sheet.colors.deep });
  block(sheet, match.when, when, dark.text, { align: "middle", accent: dark.second });
  footer(sheet, match.place, match.venue, foot, light);
  storyEnds(sheet, dark);
}
