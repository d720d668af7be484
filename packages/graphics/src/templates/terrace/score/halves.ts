import type { ScoreCopy } from "../../../copy/score";
import { around, boxAt, inset, pointIn, rows, spread } from "../../../layout/box";
import { scorerRoom } from "../../../layout/lists";
import type { Sheet } from "../../../layout/sheet";
import {
  frameOf,
  groundsOf,
  halftone,
  onSlant,
  photoOnDark,
  RISE,
  storyEnds,
  wall,
} from "../../../styles/terrace/ground";
import { scorerList, teamColumn } from "../../../styles/terrace/parts";
import { block, tape } from "../../../styles/terrace/type";

export function halves(sheet: Sheet, live: ScoreCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [scores, band, , teams] = rows(frameOf(sheet), [560, 150, 90, 300 + scorerRoom(live, 46, 280)], 16);
  const darkHalf = boxAt(live.sides[0].ours ? 540 : 0, 0, 540, sheet.page.h);
  wall(sheet, light, band.y + RISE);
  sheet.rect(darkHalf, dark.fill);
  halftone(sheet, boxAt(darkHalf.x + 24, sheet.page.h - 400, 492, 410), dark.dots);
  photoOnDark(sheet, darkHalf);
  for (const [side, half] of spread(inset(frameOf(sheet), -20, 0), live.sides, { gap: 80 })) {
    const ground = side.ours ? light : dark;
    const [x, y] = onSlant([pointIn(half)[0], pointIn(scores)[1]]);
    block(sheet, side.score, around([x, y], half.w, scores.h - 90), ground.text, {
      align: "middle",
      shadow: side.ours ? sheet.colors.tape : sheet.colors.deep,
    });
    const [team, scorers] = rows({ ...half, y: teams.y, h: teams.h }, [300, scorerRoom(live, 46, 280)], 10);
    teamColumn(sheet, side, team, ground.text);
    scorerList(sheet, side, scorers, ground.second, "middle");
  }
  tape(sheet, live.headline, live.note, band);
  storyEnds(sheet, { ...dark, second: sheet.colors.deep });
}
