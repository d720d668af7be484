import { crest } from "../../../art/crest";
import type { ScheduleCopy } from "../../../copy/schedule";
import { columns, inset, rows, stack } from "../../../layout/box";
import { ifAny, listBelow } from "../../../layout/lists";
import { down } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { FRAMES_PHOTO, highlight, inkCartouche, page } from "../../../styles/programme/page";
import { entryLines } from "../../../styles/programme/parts";
import { headline, italic, label, ruledAside, serif, starRule } from "../../../styles/programme/type";

export function fixtureCard(sheet: Sheet, schedule: ScheduleCopy): void {
  const { ink, paper } = sheet.colors;
  const card = page(sheet, schedule.label("fixtures"), schedule.club.name, FRAMES_PHOTO);
  const [badge, title, dates, rest] = rows(inset(card, 52, 48), [sheet.isSquare ? 0 : 110, 130, 50, 740], 14);
  const [spare, list] = listBelow(rest, schedule.entries.length * 180);
  inkCartouche(sheet, card);
  if (spare || badge.h) crest(sheet, schedule.club, spare ?? badge);
  if (spare && badge.h) starRule(sheet, badge, highlight(sheet));
  headline(sheet, schedule.headline, title, { color: paper, lines: 1 });
  ruledAside(sheet, schedule.dates, dates, highlight(sheet));
  for (const [entry, row] of stack(list, schedule.entries, { gap: 10 })) {
    const [stub, main] = columns(row, [1, 3.2]);
    const [day, time] = rows(inset(stub, 14, row.h * 0.14), [1, ifAny(entry.time, 1.7)], 2);
    const [what, venue] = columns(inset(main, 22, 8), [9, 1], 10);
    sheet.rect(row, paper);
    sheet.rect(stub, highlight(sheet));
    sheet.dots(down(row, main.x), ink, 5, 12);
    label(sheet, entry.day.short, day, { size: 21, tracking: 0.05, lines: 2 });
    serif(sheet, entry.time, time, { size: 60 });
    entryLines(sheet, entry, what);
    italic(sheet, entry.venueLetter, venue, { size: 54, align: "end" });
  }
}
