import { cake, confetti } from "../../../art/party";
import { WHITE } from "../../../color/rgb";
import type { BirthdayCopy } from "../../../copy/player";
import { contained, inset, moved, partOf, rows } from "../../../layout/box";
import { rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, lowerField, slant, storyEnds, wall } from "../../../styles/terrace/ground";
import { burst, portrait, sticker, tilted } from "../../../styles/terrace/parts";
import { block, footer, headline, withFooter } from "../../../styles/terrace/type";

export function snapshot(sheet: Sheet, birthday: BirthdayCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [table, title] = rows(body, [900, 230]);
  const print = moved(contained(inset(table, 130, 30), 0.84), -112, 0);
  wall(sheet, light);
  lowerField(sheet, dark, table.y + table.h * 0.56);
  confetti(sheet, partOf(table, 0.7, 0, 0.36, 0.45), [dark.fill, WHITE], 26);
  tilted(sheet, 5, print, () => sticker(sheet, rectangle(print), sheet.colors.tape));
  tilted(sheet, -4, print, () => {
    const [picture, name] = rows(inset(print, 28), [5.6, 1], 20);
    sticker(sheet, rectangle(print), WHITE);
    portrait(sheet, birthday.club, picture);
    sheet.stroke(rectangle(picture), sheet.colors.deep, 5);
    block(sheet, birthday.name, inset(name, 24, 0), dark.fill, { align: "middle", lines: 2 });
  });
  cake(sheet, partOf(table, 0.72, 0.46, 0.32, 0.4), {
    sponge: light.fill,
    icing: WHITE,
    flame: light.fill,
    line: sheet.colors.deep,
  });
  burst(sheet, birthday.age, partOf(table, 0.72, 0.14, 0.28, 0.3), dark);
  slant(sheet, () =>
    headline(sheet, birthday.headline, moved(inset(title, 0, title.h * 0.28), 0, 6), dark.text, {
      accent: dark.second,
      lines: 1,
    }),
  );
  footer(sheet, birthday.tagline, undefined, foot, light);
  storyEnds(sheet, dark);
}
