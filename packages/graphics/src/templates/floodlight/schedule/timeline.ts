import { crest } from "../../../art/crest";
import type { ScheduleCopy } from "../../../copy/schedule";
import { joined } from "../../../copy/wording";
import { columns, contained, inset, rows, stack } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { down, oval, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { entryLines, glowingLine, pane, scheduleTop } from "../../../styles/floodlight/parts";
import { headline, label } from "../../../styles/floodlight/type";

export function timeline(sheet: Sheet, schedule: ScheduleCopy): void {
  const list = scheduleTop(sheet, schedule, schedule.entries.length * 210);
  glowingLine(sheet, down(inset(list, 10), 540), 4);
  for (const [entry, row, index] of stack(list, schedule.entries, { gap: 12, max: 220 })) {
    const [left, stop, right] = columns(row, [4, 1.3, 4], 14);
    const [when, what] = index % 2 ? [right, left] : [left, right];
    const disc = contained(stop);
    sheet.outlined(oval(disc), sheet.colors.night, sheet.colors.accent, 4);
    crest(sheet, entry.badge, inset(disc, disc.w * 0.18));
    const [time, day] = rows(inset(when, 12, row.h * 0.1), [ifAny(entry.time, 2.6), 1], 6);
    const align = index % 2 ? "start" : "end";
    headline(sheet, entry.time, time, { color: sheet.colors.accent, align, lines: 1 });
    label(sheet, joined([entry.day.short, entry.venue]), day, { align, tracking: 0.08, size: 26 });
    pane(sheet, rectangle(what, 10));
    entryLines(sheet, entry, inset(what, 20, row.h * 0.12), { align: index % 2 ? "end" : "start" });
  }
}
