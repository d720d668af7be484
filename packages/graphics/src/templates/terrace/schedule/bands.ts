import { crest } from "../../../art/crest";
import type { ScheduleCopy } from "../../../copy/schedule";
import { bottomOf, columns, fullWidth, inset, moved, partOf, rightOf, rows, stack } from "../../../layout/box";
import { down } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, photoOnDark, slant, storyEnds, wall } from "../../../styles/terrace/ground";
import { entryWhat, entryWhen, scheduleRoom, venueMark } from "../../../styles/terrace/parts";
import { block, masthead } from "../../../styles/terrace/type";

export function scheduleBands(sheet: Sheet, schedule: ScheduleCopy): void {
  const { light, dark, tape: white } = groundsOf(sheet);
  const [title, rest, foot] = rows(frameOf(sheet), [sheet.isSquare ? 290 : 370, 740, 130]);
  const [behind, first] = sheet.hasPhoto ? [dark, light] : [light, dark];
  wall(sheet, behind);
  photoOnDark(sheet, sheet.page);
  masthead(sheet, schedule.dates, schedule.headline, title, behind);
  const list = scheduleRoom(sheet, schedule, moved(rest, 0, 4), 220);
  slant(sheet, () => {
    for (const [entry, row] of stack(list, schedule.entries, { gap: 12 })) {
      const ground = entry.day.short === schedule.entries[0]?.day.short ? first : white;
      const [when, what, venue] = columns(inset(row, 0, Math.max(row.h * 0.13, row.h / 2 - 76)), [2.2, 6, 0.8], 40);
      sheet.rect(fullWidth(row.y, bottomOf(row)), ground.fill);
      entryWhen(sheet, entry, when, ground);
      sheet.stroke(down(when, rightOf(when) + 20), ground.text, 4, { square: true });
      entryWhat(sheet, entry, what, ground);
      venueMark(sheet, entry, venue, ground);
    }
  });
  const [, name, badge] = columns(foot, [3, 5.6, 1.2], 16);
  block(sheet, schedule.club.name, partOf(name, 0, 0.35, 1, 0.65), behind.text, { size: 40, lines: 2, align: "end" });
  crest(sheet, schedule.club, badge);
  storyEnds(sheet, behind);
}
