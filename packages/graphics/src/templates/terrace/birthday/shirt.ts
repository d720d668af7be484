import { crest } from "../../../art/crest";
import { shirt } from "../../../art/figure";
import { confetti } from "../../../art/party";
import { WHITE } from "../../../color/rgb";
import type { BirthdayCopy } from "../../../copy/player";
import { bottomOf, fullWidth, inset, moved, pointIn, rows } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, photoField, raysWall, slant, storyEnds } from "../../../styles/terrace/ground";
import { tilted } from "../../../styles/terrace/parts";
import { block, footer, headline, withFooter } from "../../../styles/terrace/type";

export function birthdayShirt(sheet: Sheet, birthday: BirthdayCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [stage, title] = rows(body, [720, 420]);
  raysWall(sheet, light, pointIn(stage));
  confetti(sheet, fullWidth(stage.y, bottomOf(stage)), [dark.fill, WHITE], 70);
  tilted(sheet, -6, stage, () => {
    shirt(sheet, moved(stage, 16, 50), sheet.colors.deep, sheet.colors.deep, sheet.colors.deep);
    const [lettering, number] = rows(shirt(sheet, moved(stage, 0, 34), dark.fill, light.fill, WHITE), [1, 3], 10);
    block(sheet, birthday.lastName, lettering, dark.text, { align: "middle", lines: 2 });
    if (birthday.age || birthday.number)
      block(sheet, birthday.age ?? birthday.number, number, dark.second, { align: "middle", valign: "start" });
    else crest(sheet, birthday.club, inset(number, 20));
  });
  slant(sheet, () => sheet.rect(fullWidth(title.y - 4, title.y + 20), sheet.colors.tape));
  photoField(sheet, title.y + 12);
  slant(sheet, () => headline(sheet, birthday.headline, inset(title, 0, 54), dark.text, { accent: dark.second }));
  footer(sheet, birthday.name, birthday.club.name, foot, light);
  storyEnds(sheet, dark);
}
