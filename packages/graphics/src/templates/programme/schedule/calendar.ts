import { crest } from "../../../art/crest";
import { mix, WHITE } from "../../../color/rgb";
import type { ScheduleCopy } from "../../../copy/schedule";
import { joined } from "../../../copy/wording";
import { grid, inset, moved, rows } from "../../../layout/box";
import { rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { halo } from "../../../styles/programme/engravings";
import { page } from "../../../styles/programme/page";
import { entryLines, scheduleRoom } from "../../../styles/programme/parts";
import { headline, label, serif } from "../../../styles/programme/type";

export function almanac(sheet: Sheet, schedule: ScheduleCopy): void {
  const { ink, paper } = sheet.colors;
  const [title, rest] = rows(page(sheet, schedule.club.name, schedule.dates), [150, 950], 26);
  const count = schedule.entries.length;
  headline(sheet, schedule.headline, title, { font: "italic", lines: 1 });
  const wall = scheduleRoom(sheet, schedule, rest, count === 1 ? 520 : count === 2 ? 260 : 400);
  const places = count % 2 ? [...schedule.entries, undefined] : schedule.entries;
  for (const [entry, leaf] of grid(wall, places, count > 4 ? 3 : 2, { gap: 22 })) {
    if (!entry) {
      halo(sheet, leaf, rectangle(leaf));
      sheet.stroke(rectangle(leaf), ink, 3);
      crest(sheet, schedule.club, inset(leaf, 50));
      continue;
    }
    const [head, day, what, when] = rows(leaf, [1, 2.3, 2.7, 0.9]);
    sheet.outlined(rectangle(moved(leaf, 7, 7)) + rectangle(leaf), paper, ink, 1.5);
    sheet.outlined(rectangle(leaf), mix(paper, WHITE, 0.6), ink, 3);
    sheet.rect(head, ink);
    label(sheet, joined([entry.day.shortWeekday, entry.day.month]), inset(head, 14, 6), {
      color: paper,
      tracking: 0.1,
    });
    serif(sheet, entry.day.dayNumber, inset(day, 20, day.h * 0.13));
    entryLines(sheet, entry, inset(what, 12, 4), { align: "middle", lines: 3 });
    if (entry.time || entry.venue) sheet.rect(inset(when, 1.5), sheet.colors.spot);
    label(sheet, joined([entry.time, entry.venue]), inset(when, 12, 4), {
      color: sheet.colors.onSpot,
      tracking: 0.06,
      size: 25,
    });
  }
}
