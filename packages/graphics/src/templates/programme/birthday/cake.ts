import { balloon, cake } from "../../../art/party";
import type { BirthdayCopy } from "../../../copy/player";
import { around, contained, partOf, pointIn, rows } from "../../../layout/box";
import { circle, star } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { hatching, plate } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, page } from "../../../styles/programme/page";
import { crestedHeadline } from "../../../styles/programme/parts";
import { ruledAside, serif } from "../../../styles/programme/type";

export function teaParty(sheet: Sheet, birthday: BirthdayCopy): void {
  const { ink, paper, spot } = sheet.colors;
  const [title, picture, name, wish] = rows(
    page(sheet, birthday.label("greetings"), birthday.club.name, FRAMES_PHOTO),
    [280, 620, 120, 56],
    20,
  );
  crestedHeadline(sheet, birthday, title);
  plate(sheet, sheet.hasPhoto ? contained(picture, 1.1) : picture, () => {
    const [room, table] = rows(picture, [7, 1]);
    hatching(sheet, room);
    sheet.fill(circle(pointIn(picture, 0.5, 0.56), picture.h * 0.52), paper);
    sheet.rect(table, ink);
    for (const side of [-1, 1]) {
      balloon(sheet, around(pointIn(picture, 0.5 + side * 0.43, 0.44), picture.h * 0.25), ink, paper, 1.5);
      balloon(sheet, around(pointIn(picture, 0.5 + side * 0.35, 0.22), picture.h * 0.3), spot, ink, 1.9);
    }
    const front = cake(sheet, partOf(picture, 0, 0.08, 1, 0.84), {
      sponge: spot,
      icing: paper,
      flame: spot,
      line: ink,
    });
    if (birthday.age) serif(sheet, birthday.age, front, { color: sheet.colors.onSpot });
    else
      sheet.fill([0.25, 0.5, 0.75].map((x) => star(pointIn(front, x), front.h * 0.36)).join(""), sheet.colors.onSpot);
  });
  for (const x of sheet.hasPhoto ? [0.08, 0.92] : [])
    balloon(sheet, around(pointIn(picture, x, 0.26), picture.h * 0.34), spot, ink, 1.6);
  serif(sheet, birthday.name, name, { size: 124, lines: 2 });
  ruledAside(sheet, birthday.tagline, wish);
}
