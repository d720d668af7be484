import type { ScheduleCopy } from "../../../copy/schedule";
import { around, bottomOf, columns, inset, pointIn, rows, stack } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { page } from "../../../styles/programme/page";
import { crestedHeadline, entryLines, entryTime, scheduleRoom } from "../../../styles/programme/parts";
import { label, rule, serif } from "../../../styles/programme/type";

export function weekend(sheet: Sheet, schedule: ScheduleCopy): void {
  const { ink, paper, spot, onSpot } = sheet.colors;
  const [title, rest] = rows(page(sheet, schedule.club.name, schedule.dates), [sheet.isSquare ? 170 : 270, 830], 38);
  crestedHeadline(sheet, schedule, title);
  const table = scheduleRoom(sheet, schedule, rest, 190);
  const days = [...new Set(schedule.entries.map((entry) => entry.day.short))].map((day) =>
    schedule.entries.filter((entry) => entry.day.short === day),
  );
  rows(
    table,
    days.map((entries) => entries.length),
  ).forEach((part, index) => {
    const entries = days[index] ?? [];
    const [leaf, list] = columns(part, [1, 3.7], 32);
    const [number, weekday] = rows(around(pointIn(leaf), leaf.w - 24, Math.min(leaf.h - 28, 160)), [3, 1], 8);
    const color = index % 2 ? onSpot : paper;
    sheet.rect(leaf, index % 2 ? spot : ink);
    serif(sheet, entries[0]?.day.dayNumber, number, { color, size: 140 });
    label(sheet, entries[0]?.day.weekday, weekday, { color, size: 21, tracking: 0.1 });
    for (const [entry, row, place] of stack(list, entries)) {
      const [what, when] = columns(inset(row, 0, 10), [3.5, 1], 16);
      if (place) rule(sheet, row, row.y);
      entryLines(sheet, entry, what);
      entryTime(sheet, entry, when);
    }
    rule(sheet, part, part.y, 5);
  });
  rule(sheet, table, bottomOf(table), 5);
}
