import { crest } from "../../../art/crest";
import { pennantShape, ribbonShape } from "../../../art/honours";
import { WHITE } from "../../../color/rgb";
import type { CardCopy } from "../../../copy/player";
import { joined } from "../../../copy/wording";
import { around, boxAt, pointIn } from "../../../layout/box";
import { fitting } from "../../../layout/matrix";
import { oval, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, raysWall, storyEnds } from "../../../styles/terrace/ground";
import { burst, portrait, statColumns } from "../../../styles/terrace/parts";
import { block } from "../../../styles/terrace/type";

export function pennant(sheet: Sheet, card: CardCopy): void {
  const { light, dark } = groundsOf(sheet);
  raysWall(sheet, light, pointIn(sheet.safe, 0.5, 0.36));
  storyEnds(sheet, light);
  sheet.transformed(fitting(frameOf(sheet), 900, 1240), () => {
    const cloth = boxAt(-390, -530, 780, 1130);
    const disc = around([0, -250], 450);
    sheet.stroke("M-400-540L0-640L400-540", sheet.colors.deep, 8);
    sheet.stroke(pennantShape(cloth), sheet.colors.deep, 56, { dash: "7 9", square: true });
    sheet.outlined(pennantShape(cloth), dark.fill, WHITE, 14);
    sheet.outlined(rectangle(boxAt(-450, -562, 900, 36), 18), WHITE, sheet.colors.deep, 8);
    portrait(sheet, card.club, disc, oval(disc));
    sheet.stroke(oval(disc), WHITE, 14);
    burst(sheet, card.rating, around([-250, -400], 200), light);
    burst(sheet, card.shortRole, around([262, -110], 160), groundsOf(sheet).tape);
    block(
      sheet,
      joined([card.firstName, card.number && `#${card.number}`], " "),
      boxAt(-300, 2, 600, 48),
      dark.second,
      { align: "middle" },
    );
    sheet.outlined(ribbonShape(boxAt(-450, 68, 900, 130)), WHITE, sheet.colors.deep, 8);
    block(sheet, card.lastName, boxAt(-380, 88, 760, 90), dark.fill, { align: "middle", lines: 2 });
    statColumns(sheet, card, boxAt(-330, 234, 660, 116), dark);
    crest(sheet, card.club, around([0, 462], 150));
  });
}
