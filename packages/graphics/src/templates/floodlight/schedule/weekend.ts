import { WHITE } from "../../../color/rgb";
import type { ScheduleCopy } from "../../../copy/schedule";
import { columns, inset, rightOf, rows, stack } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { down, leaning } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { entryLines, pane, scheduleTop } from "../../../styles/floodlight/parts";
import { display, label } from "../../../styles/floodlight/type";

export function weekend(sheet: Sheet, schedule: ScheduleCopy): void {
  const { accent, night } = sheet.colors;
  const list = scheduleTop(sheet, schedule, schedule.entries.length * 220);
  for (const [entry, row] of stack(list, schedule.entries, { gap: 14, max: 260 })) {
    const [when, what, venue] = columns(inset(row, 40, row.h * 0.13), [1.7, 5.4, 1.3], 22);
    const color = entry.home ? night : WHITE;
    if (entry.home) sheet.fill(leaning(row, 22), accent);
    else pane(sheet, leaning(row, 22));
    const [day, time] = rows(when, [1, ifAny(entry.time, 2)], 4);
    label(sheet, entry.day.short, day, { color, size: entry.time ? 27 : 38, tracking: 0.04, lines: 2 });
    display(sheet, entry.time, time, { color: entry.home ? night : accent, size: 66 });
    sheet.stroke(down(when, rightOf(when) + 11), color, 1.5, { opacity: 0.35 });
    entryLines(sheet, entry, inset(what, 8, 0), { color, align: "start" });
    label(sheet, entry.venue, venue, { color, size: 23, tracking: 0.08, align: "end" });
  }
}
