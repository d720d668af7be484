import { crest } from "../../../art/crest";
import { confetti } from "../../../art/party";
import type { BirthdayCopy } from "../../../copy/player";
import { around, inset, partOf, rows, times } from "../../../layout/box";
import { combined, fitting, rotation } from "../../../layout/matrix";
import { circle, rectangle, svgPath } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { portrait } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, highlight, page } from "../../../styles/programme/page";
import { medallion } from "../../../styles/programme/parts";
import { headline, italic, serif } from "../../../styles/programme/type";

export function stamp(sheet: Sheet, birthday: BirthdayCopy): void {
  const { ink, paper } = sheet.colors;
  const [album, title, wish] = rows(
    page(sheet, birthday.label("greetings"), birthday.club.name, FRAMES_PHOTO),
    [880, 160, 56],
    18,
  );
  sheet.rect(album, ink);
  sheet.stroke(rectangle(inset(album, 14)), highlight(sheet), 1.5);
  for (const x of [0.03, 0.83]) confetti(sheet, partOf(album, x, 0.05, 0.14, 0.9), [highlight(sheet), paper], 22);
  sheet.transformed(combined(fitting(album, 880, 880), rotation(-4, [0, 0])), () => {
    const edge = around([0, 0], 600, 750);
    const [picture, name] = rows(inset(edge, 40), [5.2, 1], 14);
    sheet.rect(edge, paper);
    sheet.dots(rectangle(edge), ink, 18, 30);
    portrait(sheet, birthday.club, picture);
    serif(sheet, birthday.name, name, { size: 80, lines: 2 });
    medallion(sheet, birthday.age, birthday.label("years"), around([-180, -256], 136));
    sheet.outlined(circle([290, 130], 96), paper, ink, 4);
    sheet.stroke(
      circle([290, 130], 84) + times(4, (wave) => svgPath`M34 ${130 + wave * 18}q20-16 40 0t40 0t40 0t40 0`).join(""),
      ink,
      2.5,
    );
    crest(sheet, birthday.club, around([290, 132], 116));
  });
  headline(sheet, birthday.headline, title, { lines: 1 });
  italic(sheet, birthday.tagline, wish);
}
