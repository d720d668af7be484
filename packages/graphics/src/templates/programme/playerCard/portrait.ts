import type { CardCopy } from "../../../copy/player";
import { around, boxAt } from "../../../layout/box";
import { fitting } from "../../../layout/matrix";
import type { Sheet } from "../../../layout/sheet";
import { portrait } from "../../../styles/programme/engravings";
import { cartouche, FRAMES_PHOTO, fineLines, page } from "../../../styles/programme/page";
import { medallion, roleLine, statTable } from "../../../styles/programme/parts";
import { italic, rule, serif } from "../../../styles/programme/type";

export function archPortrait(sheet: Sheet, card: CardCopy): void {
  const body = page(sheet, card.headline, card.season, FRAMES_PHOTO);
  fineLines(sheet, body);
  sheet.transformed(fitting(body, 720, 1120), () => {
    sheet.rect(around([0, 0], 736, 1130), sheet.colors.paper);
    cartouche(sheet, around([0, 0], 700, 1116));
    portrait(sheet, card.club, boxAt(-240, -516, 480, 580), "M-240 64V-276A240 240 0 0 1 240-276V64Z");
    medallion(sheet, card.rating, card.label("rating"), around([-240, -250], 148));
    medallion(sheet, card.number, card.label("shirt"), around([240, -250], 148));
    serif(sheet, card.name, boxAt(-300, 84, 600, 100), { size: 92, lines: 2 });
    italic(sheet, roleLine(card), boxAt(-300, 188, 600, 60), { size: 36 });
    rule(sheet, around([0, 0], 560), 260);
    statTable(sheet, card, boxAt(-280, 274, 560, 250));
  });
}
