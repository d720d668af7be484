import { bust } from "../../../art/figure";
import { WHITE } from "../../../color/rgb";
import type { CardCopy } from "../../../copy/player";
import { joined } from "../../../copy/wording";
import { around, boxAt, partOf, pointIn, times } from "../../../layout/box";
import { combined, fitting, rotation } from "../../../layout/matrix";
import { rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, lowerField, storyEnds, wall } from "../../../styles/terrace/ground";
import { burst, figureLook, statColumns, sticker } from "../../../styles/terrace/parts";
import { block } from "../../../styles/terrace/type";

export function albumSticker(sheet: Sheet, card: CardCopy): void {
  const { light, dark } = groundsOf(sheet);
  wall(sheet, light);
  lowerField(sheet, dark, pointIn(sheet.safe, 0.5, 0.62)[1]);
  storyEnds(sheet, dark);
  sheet.transformed(combined(fitting(frameOf(sheet), 940, 1200), rotation(3, [0, 0])), () => {
    const picture = boxAt(-370, -470, 740, 680);
    sticker(sheet, rectangle(around([0, 0], 800, 1140), 30), WHITE);
    block(sheet, card.club.name, boxAt(-370, -548, 520, 60), dark.fill, { size: 40, lines: 2 });
    block(sheet, card.season, boxAt(170, -548, 200, 60), dark.fill, { size: 34, align: "end" });
    sheet.rect(picture, dark.fill);
    sheet.fill(times(4, (index) => rectangle(partOf(picture, (2 * index + 1) / 9, 0, 1 / 9, 1))).join(""), light.fill);
    if (sheet.hasPhoto) sheet.photo(picture);
    else sheet.clipped(rectangle(picture), () => bust(sheet, picture, figureLook(sheet), card.club));
    sheet.stroke(rectangle(picture), sheet.colors.deep, 6);
    sheet.rect(boxAt(-373, 210, 746, 160), dark.fill);
    block(sheet, card.name, boxAt(-346, 226, 692, 84), dark.text, { align: "middle", lines: 2 });
    block(
      sheet,
      joined([card.role, card.number && `#${card.number}`]) || card.hashtags,
      boxAt(-346, 316, 692, 38),
      dark.second,
      { align: "middle", size: 32 },
    );
    statColumns(sheet, card, boxAt(-356, 404, 712, 126), { ...light, fill: WHITE });
    burst(sheet, card.rating, around([330, 70], 250), light);
  });
}
