import { ball } from "../../../art/ball";
import { crest } from "../../../art/crest";
import { mix, WHITE } from "../../../color/rgb";
import type { CardCopy } from "../../../copy/player";
import { around, bottomOf, columns, inset, pointIn, rows, stack, takeTop } from "../../../layout/box";
import { across, rectangle, star } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { portrait } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, page } from "../../../styles/programme/page";
import { statTable } from "../../../styles/programme/parts";
import { doubleRule, italic, label, serif } from "../../../styles/programme/type";

export function pass(sheet: Sheet, card: CardCopy): void {
  const { ink, paper } = sheet.colors;
  const booklet = page(sheet, card.headline, card.season, FRAMES_PHOTO);
  const [head, rest] = rows(booklet, [1, 6.4]);
  const [identity, stats] = rows(inset(rest, 40, 34), [1.5, 1], 36);
  const [picture, form] = columns(identity, [1, 1.05], 40);
  const [badge, club] = columns(inset(head, 36, head.h * 0.15), [1, 7], 20);
  sheet.outlined(rectangle(booklet, 26), mix(paper, WHITE, 0.6), ink, 4);
  sheet.clipped(rectangle(booklet, 26), () => {
    sheet.rect(head, ink);
    sheet.rect({ ...rest, h: 10 }, sheet.colors.light);
  });
  crest(sheet, card.club, badge);
  serif(sheet, card.club.name, club, { color: paper, size: 66, lines: 2, align: "start" });
  portrait(sheet, card.club, picture);
  const fields = [
    ["name", card.name],
    ["position", card.role],
    ["shirt", card.number],
    ["rating", card.rating],
  ] as const;
  for (const [[key, value], row] of stack(
    form,
    fields.filter(([, each]) => each),
    { gap: 20, max: 190 },
  )) {
    const [title, text] = takeTop(row, 28);
    label(sheet, card.label(key), title, { align: "start", size: 20 });
    italic(sheet, value, inset(text, 0, 8), { align: "start", size: 70 });
    sheet.dots(across(row, bottomOf(row)), ink, 2.5, 9);
  }
  const seal = around(pointIn(picture, 0.86, 0.9), 140);
  sheet.outlined(star(pointIn(seal), 74, 24, 0.9), paper, ink, 3);
  ball(sheet, inset(seal, 24), paper, ink);
  doubleRule(sheet, stats, stats.y);
  statTable(sheet, card, { ...stats, y: stats.y + 22, h: stats.h - 14 });
}
