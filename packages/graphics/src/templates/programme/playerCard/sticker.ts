import { bust } from "../../../art/figure";
import type { CardCopy } from "../../../copy/player";
import { boxAt, inset, partOf, rightOf, rows, spread } from "../../../layout/box";
import { down, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { figureLook, grandstand, plate } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, highlight, page } from "../../../styles/programme/page";
import { medallion, roleLine } from "../../../styles/programme/parts";
import { label, ruledAside, serif } from "../../../styles/programme/type";

export function collectorCard(sheet: Sheet, card: CardCopy): void {
  const { ink, paper } = sheet.colors;
  const mount = page(sheet, card.headline, card.season, FRAMES_PHOTO);
  const [picture, name, role, stats] = rows(inset(mount, 40), [660, 120, 54, 150], 16);
  sheet.fill(rectangle(mount, 30), ink);
  sheet.stroke(rectangle(inset(mount, 16), 18), highlight(sheet), 2);
  plate(sheet, picture, () => {
    sheet.rect(picture, paper);
    grandstand(sheet, picture);
    bust(
      sheet,
      partOf(picture, 0.12, 0.04, 0.76, 0.96),
      { ...figureLook(sheet), shirt: sheet.colors.light, striped: false },
      card.club,
    );
  });
  medallion(sheet, card.rating, card.label("rating"), boxAt(picture.x + 18, picture.y + 18, 160, 160));
  medallion(sheet, card.number, card.label("shirt"), boxAt(rightOf(picture) - 138, picture.y + 18, 120, 120));
  serif(sheet, card.name, name, { color: paper, size: 120, lines: 2 });
  ruledAside(sheet, roleLine(card), role, highlight(sheet));
  for (const [stat, cell, index] of spread(stats, card.stats)) {
    const [value, title] = rows(inset(cell, 10, 8), [2.6, 1], 4);
    if (index) sheet.stroke(down(inset(cell, 12), cell.x), paper, 1.5, { opacity: 0.5 });
    serif(sheet, stat.value, value, { color: highlight(sheet), size: 96 });
    label(sheet, stat.short, title, { color: paper });
  }
}
