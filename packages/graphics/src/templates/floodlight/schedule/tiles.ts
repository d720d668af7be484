import { crest } from "../../../art/crest";
import type { ScheduleCopy } from "../../../copy/schedule";
import { joined } from "../../../copy/wording";
import { grid, inset, rows } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { entryLines, pane, scheduleTop } from "../../../styles/floodlight/parts";
import { display, label } from "../../../styles/floodlight/type";

export function tiles(sheet: Sheet, schedule: ScheduleCopy): void {
  const { accent, night } = sheet.colors;
  const count = schedule.entries.length;
  const list = scheduleTop(sheet, schedule, count > 2 ? 900 : 520);
  for (const [entry, tile] of grid(list, schedule.entries, count > 4 ? 3 : Math.min(count, 2), { gap: 16 })) {
    const [tab, body] = rows(tile, [1, 6]);
    const [badge, what, venue] = rows(inset(body, 16, 14), [3, 2.9, ifAny(entry.venue, 0.7)], 8);
    pane(sheet, rectangle(tile));
    sheet.rect(tab, accent);
    display(sheet, joined([entry.day.short, entry.time]), inset(tab, 16, 8), { color: night, size: 40 });
    crest(sheet, entry.badge, badge);
    entryLines(sheet, entry, what);
    label(sheet, entry.venue, venue, { color: accent, size: 22 });
  }
}
