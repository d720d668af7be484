import { crest } from "../../../art/crest";
import { bust } from "../../../art/figure";
import { WHITE } from "../../../color/rgb";
import type { LineupCopy } from "../../../copy/lineup";
import { grid, inset, moved, partOf, pointIn, rows, takeTop } from "../../../layout/box";
import { noise, rectangle, sunburst } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, photoOnDark, storyEnds, stripedWall } from "../../../styles/terrace/ground";
import { benchText, figureLook, sticker, tilted } from "../../../styles/terrace/parts";
import { block, footer, masthead, withFooter } from "../../../styles/terrace/type";

export function stickers(sheet: Sheet, lineup: LineupCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [title, album] = takeTop(body, sheet.isSquare ? 210 : 250, 22);
  const places = [...lineup.players, undefined];
  stripedWall(sheet, dark);
  photoOnDark(sheet, sheet.page);
  masthead(sheet, lineup.against, lineup.headline, title, dark);
  for (const [player, cell, index] of grid(album, places, places.length > 9 ? 4 : places.length > 4 ? 3 : 2, {
    gap: 22,
  })) {
    const [picture, name] = rows(inset(cell, 8), [Math.min(cell.h * 0.74, cell.h - 70), Math.max(cell.h * 0.2, 54)]);
    tilted(sheet, noise(index, 4) * 5 - 2.5, cell, () => {
      sticker(sheet, rectangle(cell), WHITE, WHITE, 1);
      sheet.rect(player ? picture : inset(cell, 8), light.dots);
      if (!player) return crest(sheet, lineup.club, inset(cell, 26));
      sheet.clipped(rectangle(picture), () => {
        sheet.fill(sunburst(pointIn(picture), 400, 10), light.fill);
        bust(sheet, moved(picture, picture.w * 0.16, 0), {
          ...figureLook(sheet),
          seed: index,
          ...(player.keeper && { shirt: sheet.colors.tape, trim: dark.fill }),
        });
      });
      block(sheet, player.number, partOf(picture, 0.05, 0.07, 0.36, 0.28), light.text, {
        size: picture.w * 0.26,
        valign: "start",
      });
      block(sheet, player.shortName, moved(inset(name, 4, 6), 0, 4), dark.fill, {
        size: name.h * 0.66,
        lines: 2,
        align: "middle",
      });
    });
  }
  footer(sheet, benchText(lineup) ?? lineup.when, undefined, foot, light);
  storyEnds(sheet, dark);
}
