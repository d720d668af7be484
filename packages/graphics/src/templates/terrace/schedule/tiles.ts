import { crest } from "../../../art/crest";
import { BLACK, mix } from "../../../color/rgb";
import type { ScheduleCopy } from "../../../copy/schedule";
import { around, chunks, columns, inset, partOf, pointIn, rows, spread, stack } from "../../../layout/box";
import { rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, halftone, photoOnDark, storyEnds } from "../../../styles/terrace/ground";
import { entryWhat, entryWhen, teamRow, venueMark } from "../../../styles/terrace/parts";
import { headline } from "../../../styles/terrace/type";

export function tiles(sheet: Sheet, schedule: ScheduleCopy): void {
  const { light, dark, tape: white } = groundsOf(sheet);
  const places = [undefined, ...schedule.entries];
  sheet.rect(sheet.page, mix(sheet.colors.deep, BLACK, 0.7));
  storyEnds(sheet, dark);
  const board = inset(sheet.safe, 16);
  const across = places.length > 3 ? 2 : 1;
  for (const [line, row, level] of stack(board, chunks(places, across), { gap: 12 })) {
    for (const [entry, tile, index] of spread(row, line, { gap: 12 })) {
      const ground = entry ? ((level + index) % 2 ? light : white) : dark;
      const inside = inset(tile, 32, Math.min(36, tile.h * 0.08));
      sheet.rect(tile, ground.fill);
      sheet.clipped(rectangle(tile), () => halftone(sheet, partOf(tile, 0, 0.6, 1, 0.42), ground.dots));
      const [top, bottom] = rows(inside, [1, 1], 14);
      const [lead, badge] = columns(top, [2.4, 1], 20);
      if (entry) {
        entryWhen(sheet, entry, around(pointIn(lead), lead.w, Math.min(lead.h, 170)), ground);
        crest(sheet, entry.badge, badge);
        const [what, venue] = columns(around(pointIn(bottom), bottom.w, Math.min(bottom.h, 220)), [6.4, 1], 22);
        entryWhat(sheet, entry, what, ground);
        venueMark(sheet, entry, venue, ground);
      } else {
        photoOnDark(sheet, tile);
        const [club, title] = rows(inside, [1, 2.4], 18);
        teamRow(sheet, schedule.club, { ...club, h: Math.min(club.h, 96) }, dark.text);
        headline(sheet, schedule.headline, title, dark.text, { accent: dark.second, valign: "end" });
      }
    }
  }
}
