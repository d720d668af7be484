import { crest } from "../../../art/crest";
import type { LineupCopy } from "../../../copy/lineup";
import { around, bottomOf, boxAt, fullWidth, inset, pointIn, rows, spread, stack, takeTop } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { down } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, photoOnDark, slant, storyEnds, wall } from "../../../styles/terrace/ground";
import { benchText } from "../../../styles/terrace/parts";
import { block, footer, masthead, withFooter } from "../../../styles/terrace/type";

export function lineBands(sheet: Sheet, lineup: LineupCopy): void {
  const { light, dark, tape: white } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [title, rest] = takeTop(body, sheet.isSquare ? 220 : 260, -20);
  wall(sheet, dark);
  photoOnDark(sheet, sheet.page);
  masthead(sheet, lineup.against, lineup.headline, title, dark);
  slant(sheet, () => {
    for (const [{ players }, row, index] of stack({ ...rest, h: rest.h - 50 }, [...lineup.lines].reverse(), {
      gap: 16,
    })) {
      const ground = index % 2 ? white : light;
      const inside = around(pointIn(row), 1020, Math.min(row.h * 0.8, 280));
      sheet.rect(fullWidth(row.y, bottomOf(row)), ground.fill);
      for (const [player, cell, place] of spread(inside, players, { max: 510 })) {
        const [number, name] = rows(inset(cell, 14, 0), [ifAny(player.number, 1.7), 1], 6);
        if (place) sheet.stroke(down(cell, cell.x), ground.text, 4, { square: true });
        block(sheet, player.number, number, ground.text, { align: "middle" });
        block(sheet, player.shortName, name, ground.text, {
          align: "middle",
          size: player.number ? Math.max(38, name.h * 0.7) : 110,
          lines: 2,
        });
      }
    }
  });
  crest(sheet, lineup.club, boxAt(910, bottomOf(body) - 92, 110, 112));
  footer(sheet, benchText(lineup) ?? lineup.when, undefined, foot, light);
  storyEnds(sheet, dark);
}
