import { crest } from "../../../art/crest";
import { confetti } from "../../../art/party";
import type { BirthdayCopy } from "../../../copy/player";
import { around, inset, partOf, rows } from "../../../layout/box";
import { combined, fitting, placement, rotation } from "../../../layout/matrix";
import { oval, spokes, star } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { cartouche, FRAMES_PHOTO, highlight, page } from "../../../styles/programme/page";
import { headline, label, serif, starRule } from "../../../styles/programme/type";

export function rosette(sheet: Sheet, birthday: BirthdayCopy): void {
  const { ink, paper, spot } = sheet.colors;
  const card = page(sheet, birthday.label("greetings"), birthday.club.name, FRAMES_PHOTO);
  const [title, prize, name, stars, wish] = rows(inset(card, 56, 44), [130, 640, 130, 30, 60], 14);
  cartouche(sheet, card);
  for (const x of [0, 0.76]) confetti(sheet, partOf(prize, x, 0.03, 0.24, 0.9), [spot, ink], 24);
  headline(sheet, birthday.headline, title, { lines: 1 });
  sheet.transformed(combined(fitting(prize, 560, 680), placement([0, -80])), () => {
    for (const side of [-1, 1]) {
      sheet.transformed(rotation(side * 17, [0, 0]), () => {
        sheet.outlined("M-72 0H72V412L0 360L-72 412Z", ink, paper, 4);
        sheet.fill("M-22 0H22V374L0 358L-22 374Z", highlight(sheet));
      });
    }
    const heart = around([0, 0], 310);
    sheet.outlined(star([0, 0], 256, 32, 0.92), spot, ink, 4);
    sheet.stroke(spokes([0, 0], 180, 250, 32), ink, 1.5);
    sheet.outlined(star([0, 0], 198, 32, 0.92), ink, paper, 3);
    sheet.outlined(oval(heart), paper, highlight(sheet), 6);
    if (sheet.hasPhoto) sheet.photo(heart, oval(heart));
    else if (birthday.age) serif(sheet, birthday.age, inset(heart, 46, 80));
    else crest(sheet, birthday.club, inset(heart, 52));
  });
  serif(sheet, birthday.name, name, { font: "italic", size: 124, lines: 2 });
  starRule(sheet, inset(stars, 150, 0));
  label(sheet, birthday.tagline, wish, { lines: 2, size: 25 });
}
