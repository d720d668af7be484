import { crest } from "../../../art/crest";
import type { ScheduleCopy } from "../../../copy/schedule";
import { columns, inset, rows, stack } from "../../../layout/box";
import { across } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { groundPlate } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, page } from "../../../styles/programme/page";
import { entryLines, entryTime } from "../../../styles/programme/parts";
import { doubleRule, headline, label } from "../../../styles/programme/type";

export function billOfFare(sheet: Sheet, schedule: ScheduleCopy): void {
  const body = page(sheet, schedule.club.name, schedule.dates, FRAMES_PHOTO);
  const [picture, title, list] = rows(body, [sheet.isSquare ? 250 : 330, 120, schedule.entries.length * 136], 26);
  groundPlate(sheet, picture);
  headline(sheet, schedule.headline, title, { lines: 1 });
  doubleRule(sheet, list, list.y - 2);
  for (const [entry, row, index] of stack({ ...list, y: list.y + 8 }, schedule.entries)) {
    const [day, badge, what, when] = columns(inset(row, 0, 7), [1.5, 0.8, 5.4, 1.5], 18);
    if (index) sheet.dots(across(row, row.y), sheet.colors.ink, 2.5, 9);
    label(sheet, entry.day.short, day, { align: "start", lines: 2, tracking: 0.06 });
    crest(sheet, entry.badge, inset(badge, 0, 6));
    entryLines(sheet, entry, what);
    entryTime(sheet, entry, when);
  }
}
