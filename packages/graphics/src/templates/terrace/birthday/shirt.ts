import { crest } from "../../../art/crest";
import { shirt } from "../../../art/figure";
import { confetti } from "../../../art/party";
import { WHITE } from "../../../color/rgb";
import type { BirthdayCopy } from "../../../copy/player";
import { bottomOf, contained, fullWidth, inset, moved, partOf, pointIn, rows } from "../../../layout/box";
import { rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, lowerField, raysWall, slant, storyEnds } from "../../../styles/terrace/ground";
import { sticker, tilted } from "../../../styles/terrace/parts";
import { block, footer, headline, withFooter } from "../../../styles/terrace/type";

export function birthdayShirt(sheet: Sheet, birthday: BirthdayCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [stage, title] = rows(body, [720, 420]);
  const hanger = moved(stage, sheet.hasPhoto ? 70 : 0, 34);
  raysWall(sheet, light, pointIn(stage));
  confetti(sheet, fullWidth(stage.y, bottomOf(stage)), [dark.fill, WHITE], 70);
  tilted(sheet, -6, stage, () => {
    shirt(sheet, moved(hanger, 16, 16), sheet.colors.deep, sheet.colors.deep, sheet.colors.deep);
    const [lettering, number] = rows(shirt(sheet, hanger, dark.fill, light.fill, WHITE), [1, 3], 10);
    block(sheet, birthday.lastName, lettering, dark.text, { align: "middle", lines: 2 });
    if (birthday.age || birthday.number)
      block(sheet, birthday.age ?? birthday.number, number, dark.second, { align: "middle", valign: "start" });
    else crest(sheet, birthday.club, inset(number, 20));
  });
  slant(sheet, () => sheet.rect(fullWidth(title.y - 4, title.y + 20), sheet.colors.tape));
  lowerField(sheet, dark, title.y + 12);
  const print = contained(partOf(stage, -0.02, 0.42, 0.36, 0.56));
  if (sheet.hasPhoto)
    tilted(sheet, 5, print, () => {
      sticker(sheet, rectangle(print), WHITE);
      sheet.photo(inset(print, 14));
    });
  slant(sheet, () => headline(sheet, birthday.headline, inset(title, 0, 54), dark.text, { accent: dark.second }));
  footer(sheet, birthday.name, birthday.club.name, foot, light);
  storyEnds(sheet, dark);
}
