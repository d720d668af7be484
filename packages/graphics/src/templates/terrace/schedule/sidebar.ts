import { WHITE } from "../../../color/rgb";
import type { ScheduleCopy } from "../../../copy/schedule";
import { joined } from "../../../copy/wording";
import { WIDTH } from "../../../formats";
import { around, boxAt, columns, inset, moved, pointIn, rightOf, rows, stack, takeTop } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, photoOnDark, storyEnds, wall } from "../../../styles/terrace/ground";
import { entryWhat, scheduleRoom, teamRow, tilted } from "../../../styles/terrace/parts";
import { block, headline } from "../../../styles/terrace/type";

export function sidebar(sheet: Sheet, schedule: ScheduleCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [spine, main] = columns(frameOf(sheet), [1, 4.6], 84);
  const [head, rest] = takeTop(main, sheet.isSquare ? 90 : 120, 26);
  const page = boxAt(rightOf(spine) + 40, 0, 900, sheet.page.h);
  wall(sheet, light);
  sheet.rect(page, dark.fill);
  photoOnDark(sheet, { ...page, w: WIDTH - page.x });
  sheet.rect({ ...page, x: page.x - 8, w: 14 }, sheet.colors.tape);
  tilted(sheet, -90, spine, () =>
    headline(sheet, schedule.headline, moved(around(pointIn(spine), spine.h, spine.w), 0, -12), light.text, {
      lines: 1,
      align: "middle",
    }),
  );
  teamRow(sheet, schedule.club, head, dark.text);
  for (const [entry, row] of stack(scheduleRoom(sheet, schedule, rest, 260), schedule.entries)) {
    const [leaf, text] = columns(inset(row, 0, Math.max(16, row.h / 2 - 100)), [1, 4.2], 24);
    const [weekday, day, month] = rows(leaf, [1, 1.7, 0.8]);
    const [time, what] = rows(text, [ifAny(entry.time || entry.venue, 1), 2.7], 4);
    sheet.rect({ ...row, h: 4 }, dark.second);
    sheet.rect(leaf, WHITE);
    sheet.rect(weekday, light.fill);
    block(sheet, entry.day.shortWeekday, inset(weekday, 8, weekday.h * 0.22), light.text, { align: "middle" });
    block(sheet, entry.day.dayNumber, inset(day, 14, day.h * 0.14), dark.fill, { align: "middle" });
    block(sheet, entry.day.shortMonth, moved(inset(month, 8, 2), 0, -4), dark.fill, { align: "middle", size: 22 });
    block(sheet, joined([entry.time, entry.venue]), time, dark.second, { size: 32 });
    entryWhat(sheet, entry, what, dark);
  }
  storyEnds(sheet, { ...dark, second: sheet.colors.deep });
}
