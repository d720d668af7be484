import { radarChart } from "../../../art/radar";
import type { CardCopy } from "../../../copy/player";
import { boxAt, columns, inset, rightOf, rows } from "../../../layout/box";
import { oval } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { portrait } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, page } from "../../../styles/programme/page";
import { medallion, roleLine } from "../../../styles/programme/parts";
import { doubleRule, headline, italic, label, serif } from "../../../styles/programme/type";

export function radar(sheet: Sheet, card: CardCopy): void {
  const { ink, spot } = sheet.colors;
  const [head, chart] = rows(page(sheet, card.headline, card.season, FRAMES_PHOTO), [1, 1.9], 40);
  const [words, picture] = columns(head, [head.w - head.h * 0.84, head.h * 0.84], 44);
  const [name, role] = rows(words, [4, 1], 8);
  headline(sheet, card.name, name, { align: "start" });
  italic(sheet, roleLine(card), role, { align: "start" });
  portrait(sheet, card.club, picture, oval(picture));
  doubleRule(sheet, chart, chart.y - 20);
  for (const [stat, cell] of radarChart(sheet, inset(chart, 0, 6), card.stats, { web: ink, shape: spot, edge: ink })) {
    const [value, title] = rows(cell, [2, 1], 2);
    serif(sheet, stat.value, value, { size: 62 });
    label(sheet, stat.name, title, { size: 20, tracking: 0.06 });
  }
  medallion(sheet, card.rating, card.label("rating"), boxAt(chart.x, chart.y + 10, 140, 140));
  medallion(sheet, card.number, card.label("shirt"), boxAt(rightOf(chart) - 140, chart.y + 10, 140, 140));
}
