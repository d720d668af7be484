import { crest } from "../../../art/crest";
import { pennantShape } from "../../../art/honours";
import { WHITE } from "../../../color/rgb";
import type { CardCopy } from "../../../copy/player";
import { joined } from "../../../copy/wording";
import { around, boxAt } from "../../../layout/box";
import { combined, fitting, rotation } from "../../../layout/matrix";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, storyEnds, stripedWall } from "../../../styles/terrace/ground";
import { portrait, statBars, sticker } from "../../../styles/terrace/parts";
import { block, tag } from "../../../styles/terrace/type";

const CARD = "M-380-560H310L380-490V560H-310L-380 490Z";

export function trump(sheet: Sheet, card: CardCopy): void {
  const { light, dark } = groundsOf(sheet);
  stripedWall(sheet, dark);
  storyEnds(sheet, dark);
  sheet.transformed(combined(fitting(frameOf(sheet), 860, 1190), rotation(-4, [0, 0])), () => {
    sticker(sheet, CARD, sheet.colors.deep, WHITE, 24);
    sheet.clipped(CARD, () => {
      const picture = boxAt(-380, -560, 760, 740);
      portrait(sheet, card.club, picture, undefined, boxAt(-210, -550, 600, 720));
      sheet.fill("M-380 160L380 54V560H-380Z", sheet.colors.deep);
    });
    sheet.fill(pennantShape(boxAt(-350, -560, 200, 250), 0.12), dark.fill);
    block(sheet, card.rating, boxAt(-330, -530, 160, card.shortRole ? 110 : 170), dark.second, { align: "middle" });
    block(sheet, card.shortRole, boxAt(-320, -410, 140, 44), dark.text, { align: "middle" });
    crest(sheet, card.club, around([-250, -220], 130));
    sheet.transformed([1, -0.14, 0, 1, 0, 0], () => {
      sheet.rect(boxAt(-380, 90, 760, 130), WHITE);
      tag(sheet, joined([card.firstName, card.number && `#${card.number}`], " "), boxAt(-350, 30, 460, 60), dark);
      block(sheet, card.lastName, boxAt(-340, 108, 680, 94), dark.fill, { lines: 2 });
    });
    statBars(sheet, card, boxAt(-300, 282, 630, 244), { ...dark, second: light.fill });
    sheet.stroke(CARD, WHITE, 14);
  });
}
