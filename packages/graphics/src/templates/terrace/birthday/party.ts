import { crest } from "../../../art/crest";
import { confetti } from "../../../art/party";
import { WHITE } from "../../../color/rgb";
import type { BirthdayCopy } from "../../../copy/player";
import { around, fullWidth, partOf, pointIn } from "../../../layout/box";
import { combined, placement, rotation } from "../../../layout/matrix";
import { circle, star } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, lowerField, storyEnds, wall } from "../../../styles/terrace/ground";
import { burst, portrait, sticker } from "../../../styles/terrace/parts";
import { block, masthead, tape, tapeRows } from "../../../styles/terrace/type";

export function party(sheet: Sheet, birthday: BirthdayCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [title, stage, band, wish] = tapeRows(frameOf(sheet), [390, 560, 130, 70]);
  const picture = around([690, stage.y + stage.h * 0.5 + 6], stage.h * 1.1);
  wall(sheet, dark, band.y);
  confetti(sheet, fullWidth(stage.y + 30, band.y + 40), [light.fill, WHITE], 80);
  masthead(sheet, birthday.club.name, birthday.headline, title, dark);
  const outline = star(pointIn(picture), picture.w / 2, 20, 0.9);
  sticker(sheet, outline, WHITE, WHITE, 22);
  portrait(sheet, undefined, picture, outline, partOf(picture, 0, 0.17, 1, 0.76));
  if (!sheet.hasPhoto) {
    sheet.transformed(combined(placement(pointIn(picture, 0.53, 0.29), picture.w / 680), rotation(14, [0, 0])), () => {
      sheet.outlined("M-62 0Q0 26 62 0L0-130Z", WHITE, sheet.colors.deep, 6);
      sheet.fill("M-46-34L30-68L41-44L-59-6ZM-22-84L13-102L22-84L-33-60Z", dark.fill);
      sheet.outlined(circle([0, -132], 17), WHITE, sheet.colors.deep, 6);
    });
  }
  burst(sheet, birthday.age, around([200, stage.y + stage.h * 0.62], stage.h * 0.54), light);
  if (!birthday.age) crest(sheet, birthday.club, around([180, stage.y + stage.h * 0.62], stage.h * 0.44));
  lowerField(sheet, light, band.y);
  tape(sheet, birthday.name, undefined, band);
  block(sheet, birthday.tagline, wish, light.text, { size: 44, lines: 2 });
  storyEnds(sheet, light);
}
