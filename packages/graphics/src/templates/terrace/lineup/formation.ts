import { formationCells, mownStripes, pitchLines } from "../../../art/field";
import { WHITE } from "../../../color/rgb";
import type { LineupCopy } from "../../../copy/lineup";
import { around, bottomOf, inset, rightOf, takeTop } from "../../../layout/box";
import { tokenRows } from "../../../layout/lists";
import { rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, photoOnDark, storyEnds, wall } from "../../../styles/terrace/ground";
import { benchText, burst, numberDisc, sticker } from "../../../styles/terrace/parts";
import { footer, masthead, tag, withFooter } from "../../../styles/terrace/type";

export function formation(sheet: Sheet, lineup: LineupCopy): void {
  const { light, dark, tape: white } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [title, board] = takeTop(body, sheet.isSquare ? 210 : 240, 26);
  wall(sheet, light);
  masthead(sheet, lineup.against, lineup.headline, title, light);
  sticker(sheet, rectangle(board), dark.fill);
  sheet.fill(mownStripes(board, 10), dark.dots);
  photoOnDark(sheet, board);
  sheet.stroke(pitchLines(inset(board, 20)), WHITE, 4, { opacity: 0.35 });
  for (const [player, cell] of formationCells(inset(board, 4, 22), lineup.lines, 280)) {
    const [disc, name] = tokenRows(inset(cell, 2, cell.h * 0.06));
    numberDisc(sheet, player, disc);
    tag(sheet, player.shortName, name, white, "middle");
  }
  burst(sheet, lineup.formation, around([rightOf(board) - 70, bottomOf(board) - 66], 170), light);
  footer(sheet, benchText(lineup) ?? lineup.when, undefined, foot, dark);
  storyEnds(sheet, light);
}
