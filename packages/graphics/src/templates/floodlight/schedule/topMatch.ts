import { WHITE } from "../../../color/rgb";
import type { Badge } from "../../../copy/clubs";
import type { ScheduleCopy } from "../../../copy/schedule";
import { joined } from "../../../copy/wording";
import { around, bottomOf, columns, inset, pointIn, rows, stack } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { across, rectangle, star } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { entryLines, flanked, glowingLine, pane, plate, scheduleTop } from "../../../styles/floodlight/parts";
import { display, headline, label } from "../../../styles/floodlight/type";

export function topMatch(sheet: Sheet, schedule: ScheduleCopy): void {
  const { accent } = sheet.colors;
  const [next, ...later] = schedule.entries;
  const body = scheduleTop(sheet, schedule, 900);
  if (!next) return;
  const [feature, list] = rows(body, [460, later.length * 105], 22);
  const [duel, when] = rows(inset(feature, 36, 30), [3.2, 1], 20);
  pane(sheet, rectangle(feature, 20));
  glowingLine(sheet, rectangle(feature, 20), 4);
  const badges: [Badge, Badge] = next.venue && !next.home ? [next.badge, schedule.club] : [schedule.club, next.badge];
  const [above, below] = rows(duel, [next.time ? 1.2 : 2, 1], 24);
  const tall = duel.h > 440;
  const between = tall ? flanked(sheet, badges, inset(above, 10, 0), 340) : flanked(sheet, badges, duel, 190);
  if (tall) sheet.fill(star(pointIn(between), 44, 4, 0.3), accent);
  const middle = tall ? below : between;
  const [time, what] = rows(around(pointIn(middle), middle.w, Math.min(middle.h, 330)), [ifAny(next.time, 1.2), 1], 14);
  headline(sheet, next.time, time, { color: accent, lines: 1 });
  entryLines(sheet, next, what);
  plate(sheet, next.day.long, next.venue || undefined, around(pointIn(when), when.w, Math.min(when.h, 90)));
  for (const [entry, row] of stack(list, later)) {
    const [day, title, detail] = columns(inset(row, 0, 12), [3, entry.detail ? 2.8 : 6, entry.detail ? 3.6 : 0.6], 20);
    display(sheet, joined([entry.day.short, entry.time]), day, { color: accent, size: 40, align: "start" });
    display(sheet, entry.title, title, { size: 44, align: "start", lines: 2 });
    label(sheet, joined([entry.detail, entry.venueLetter && `(${entry.venueLetter})`], " "), detail, {
      caps: false,
      tracking: 0,
      align: "end",
      lines: 2,
    });
    sheet.stroke(across(row, bottomOf(row)), WHITE, 1.5, { opacity: 0.25 });
  }
}
