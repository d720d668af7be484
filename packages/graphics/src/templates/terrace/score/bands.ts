import { ball } from "../../../art/ball";
import { WHITE } from "../../../color/rgb";
import type { ScoreCopy } from "../../../copy/score";
import { WIDTH } from "../../../formats";
import { around, boxAt, columns, inset, moved, pointIn, stack } from "../../../layout/box";
import { rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, photoOnDark, slant, storyEnds, stripedWall } from "../../../styles/terrace/ground";
import { sticker, teamRow } from "../../../styles/terrace/parts";
import { block, masthead, tapeRows } from "../../../styles/terrace/type";

export function scoreBands(sheet: Sheet, live: ScoreCopy): void {
  const { light, dark, tape: white } = groundsOf(sheet);
  const [title, , bars, foot] = tapeRows(frameOf(sheet), [420, 0, 600, 110]);
  stripedWall(sheet, dark);
  photoOnDark(sheet, sheet.page);
  masthead(sheet, live.kicker, live.headline, title, dark);
  slant(sheet, () => {
    for (const [side, row] of stack(bars, live.sides, { gap: 26 })) {
      const ground = side.ours ? light : white;
      const [team, goals] = columns(row, [2.1, 1], 24);
      sticker(sheet, rectangle(boxAt(-20, row.y, 1120, row.h)), ground.fill);
      sheet.rect({ ...goals, w: WIDTH - goals.x }, ground.fill === sheet.colors.deep ? dark.fill : sheet.colors.deep);
      teamRow(sheet, side, inset(team, 0, row.h * 0.14), ground.text);
      block(sheet, side.score, moved(inset(goals, 10, row.h * 0.13), 24, 0), side.ours ? light.fill : WHITE, {
        align: "middle",
      });
    }
  });
  const [note, emblem] = columns(foot, [4, 1], 20);
  block(sheet, live.note ?? live.date, note, dark.second, { size: 76, lines: 2 });
  ball(sheet, around(pointIn(emblem, 0.5, -0.1), foot.h * 1.9), WHITE, sheet.colors.deep);
  storyEnds(sheet, dark);
}
