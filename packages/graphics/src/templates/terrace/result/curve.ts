import { crowd } from "../../../art/field";
import { WHITE } from "../../../color/rgb";
import type { ResultCopy } from "../../../copy/score";
import { joined } from "../../../copy/wording";
import {
  around,
  bottomOf,
  fullWidth,
  inset,
  moved,
  pointIn,
  rightOf,
  rows,
  spread,
  takeTop,
} from "../../../layout/box";
import { scorerRoom } from "../../../layout/lists";
import { down, svgPath } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, photoOnDark, raysWall, storyEnds } from "../../../styles/terrace/ground";
import { scorerList, sticker, teamRow, tilted } from "../../../styles/terrace/parts";
import { block, tag } from "../../../styles/terrace/type";

export function curve(sheet: Sheet, result: ResultCopy): void {
  const { light, dark, tape: white } = groundsOf(sheet);
  const [top, cloth, fans, scorers] = rows(
    frameOf(sheet),
    [70, 660, 250, Math.max(70, scorerRoom(result, 50, 180))],
    26,
  );
  const banner = inset(cloth, 24, 10);
  raysWall(sheet, light, pointIn(fans, 0.5, 1));
  tag(sheet, joined([result.headline, result.verdict]), top, dark, "middle");
  tilted(sheet, -2, banner, () => {
    sheet.stroke(
      [banner.x, rightOf(banner)].map((x) => down({ ...banner, y: banner.y - 20, h: banner.h + fans.h }, x)).join(""),
      sheet.colors.deep,
      14,
    );
    const sagging = svgPath`M${banner.x} ${banner.y}q${banner.w / 2} 36 ${banner.w} 0v${banner.h}q${-banner.w / 2} 36 ${-banner.w} 0Z`;
    sticker(sheet, sagging, dark.fill, white.fill, 10);
    photoOnDark(sheet, inset(banner, 0, -18), sagging);
    const [score, teams] = rows(inset(banner, 36, 44), [2.3, 1], 26);
    block(sheet, result.score, score, dark.text, { align: "middle", shadow: sheet.colors.deep });
    for (const [side, cell] of spread(moved(teams, 0, 14), result.sides, { gap: 30 }))
      teamRow(sheet, side, around(pointIn(cell), cell.w, Math.min(cell.h, 104)), dark.second);
  });
  crowd(sheet, fullWidth(fans.y, bottomOf(fans)), sheet.colors.deep, WHITE);
  sheet.rect(fullWidth(bottomOf(fans), sheet.page.h), sheet.colors.deep);
  const [names, note] = takeTop(moved(scorers, 0, -20), scorers.h - 20, 0);
  for (const [side, cell] of spread(names, result.sides, { gap: 40 }))
    scorerList(sheet, side, cell, dark.text, "middle");
  block(sheet, result.note ?? result.kicker, { ...note, h: 36 }, dark.second, { size: 28, align: "middle" });
  storyEnds(sheet, dark);
}
