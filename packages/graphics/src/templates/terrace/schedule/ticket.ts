import { crest } from "../../../art/crest";
import { WHITE } from "../../../color/rgb";
import type { ScheduleCopy } from "../../../copy/schedule";
import { columns, inset, stack, takeTop } from "../../../layout/box";
import { down, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, photoOnDark, storyEnds, stripedWall } from "../../../styles/terrace/ground";
import { entryWhat, entryWhen, scheduleRoom, sticker, tilted, venueMark } from "../../../styles/terrace/parts";
import { footer, masthead, withFooter } from "../../../styles/terrace/type";

export function tickets(sheet: Sheet, schedule: ScheduleCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [title, rest] = takeTop(body, 215, 14);
  const paper = { ...light, fill: WHITE };
  stripedWall(sheet, dark);
  photoOnDark(sheet, sheet.page);
  masthead(sheet, schedule.dates, schedule.headline, title, dark);
  for (const [entry, row, index] of stack(scheduleRoom(sheet, schedule, rest, 230), schedule.entries, { gap: 24 })) {
    const [stub, main] = columns(row, [1, 2.7]);
    const [badge, what, venue] = columns(inset(main, 24, Math.max(row.h * 0.12, row.h / 2 - 76)), [1, 5.4, 0.8], 16);
    tilted(sheet, index % 2 ? 0.8 : -0.8, row, () => {
      sticker(sheet, rectangle(row, 10), WHITE, WHITE, 1);
      sheet.fill(rectangle(stub, 10), light.fill);
      sheet.dots(down(inset(row, -1), main.x) + down(inset(row, -1), row.x), dark.fill, 11, (row.h + 1) / 8);
      entryWhen(sheet, entry, { ...inset(stub, 26), y: what.y, h: what.h }, light, "middle");
      crest(sheet, entry.badge, badge);
      entryWhat(sheet, entry, what, paper);
      venueMark(sheet, entry, venue, paper);
    });
  }
  footer(sheet, schedule.club.name, schedule.hashtags, foot, light);
  storyEnds(sheet, dark);
}
