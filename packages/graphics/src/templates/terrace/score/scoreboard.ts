import { WHITE } from "../../../color/rgb";
import type { ScoreCopy } from "../../../copy/score";
import { around, boxAt, fullWidth, inset, partOf, pointIn, rows, spread, takeTop } from "../../../layout/box";
import { circle, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, photoOnDark, storyEnds, wall } from "../../../styles/terrace/ground";
import { sticker, teamRow, tilted } from "../../../styles/terrace/parts";
import { block, footer, masthead, withFooter } from "../../../styles/terrace/type";

export function scoreboard(sheet: Sheet, live: ScoreCopy): void {
  const { light, dark, tape: white } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [title, rest] = takeTop(body, body.h * 0.32, 56);
  const [plates, teams] = rows(rest, [2.6, 1], 44);
  wall(sheet, dark);
  photoOnDark(sheet, sheet.page);
  masthead(sheet, live.kicker, live.headline, title, dark);
  sheet.rect(fullWidth(plates.y - 22, plates.y - 6), dark.second);
  for (const [side, plate, index] of spread(inset(plates, 14, 12), live.sides, { gap: 60 })) {
    const ground = side.ours ? light : white;
    tilted(sheet, index ? 2.5 : -2.5, plate, () => {
      sticker(sheet, rectangle(plate, 26), ground.fill);
      for (const hook of [0.2, 0.8]) {
        const [x, y] = pointIn(plate, hook, 0);
        sheet.fill(circle([x, y + 32], 15), sheet.colors.deep);
        sheet.outlined(rectangle(boxAt(x - 8, y - 44, 16, 80), 8), WHITE, sheet.colors.deep, 4);
      }
      block(sheet, side.score, partOf(plate, 0.08, 0.19, 0.84, 0.7), ground.text, { align: "middle" });
    });
  }
  for (const [side, cell] of spread(teams, live.sides, { gap: 40 }))
    teamRow(sheet, side, around(pointIn(cell), cell.w, Math.min(cell.h, 120)), dark.text);
  footer(sheet, live.note ?? live.date, live.hashtags, foot, light);
  storyEnds(sheet, dark);
}
