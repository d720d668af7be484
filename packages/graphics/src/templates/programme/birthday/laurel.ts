import { crest } from "../../../art/crest";
import { laurel, ribbonShape } from "../../../art/honours";
import type { BirthdayCopy } from "../../../copy/player";
import { around, contained, inset, pointIn, rows } from "../../../layout/box";
import { oval } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { portrait } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, page } from "../../../styles/programme/page";
import { medallion } from "../../../styles/programme/parts";
import { headline, italic, serif } from "../../../styles/programme/type";

export function cameo(sheet: Sheet, birthday: BirthdayCopy): void {
  const { ink, spot, paper } = sheet.colors;
  const [title, middle, name, wish] = rows(
    page(sheet, birthday.label("greetings"), birthday.club.name, FRAMES_PHOTO),
    [150, 740, 130, 60],
    16,
  );
  const wreath = contained(middle);
  const disc = inset(wreath, wreath.w * 0.145);
  headline(sheet, birthday.headline, title, { font: "italic", lines: 1 });
  portrait(sheet, birthday.club, disc, oval(disc));
  laurel(sheet, wreath, spot, ink);
  if (birthday.age)
    medallion(sheet, birthday.age, birthday.label("years"), around(pointIn(wreath, 0.5, 0.1), wreath.w * 0.2));
  else crest(sheet, birthday.club, around(pointIn(wreath, 0.5, 0.09), wreath.w * 0.17));
  sheet.outlined(ribbonShape(name), ink, ink, 2);
  serif(sheet, birthday.name, inset(name, 70, name.h * 0.14), { color: paper, size: 100, lines: 2 });
  italic(sheet, birthday.tagline, wish);
}
