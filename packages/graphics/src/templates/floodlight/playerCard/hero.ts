import { crest } from "../../../art/crest";
import { pennantShape } from "../../../art/honours";
import { WHITE } from "../../../color/rgb";
import type { CardCopy } from "../../../copy/player";
import { joined } from "../../../copy/wording";
import {
  bottomOf,
  boxAt,
  columns,
  fullWidth,
  inset,
  partOf,
  pointIn,
  rightOf,
  rows,
  spread,
  stack,
} from "../../../layout/box";
import { leaning, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { playerName, portrait, statBlock } from "../../../styles/floodlight/parts";
import { centreSpot, fadeOut, haze } from "../../../styles/floodlight/stadium";
import { display, frameOf, label, ruledLabel } from "../../../styles/floodlight/type";

export function hero(sheet: Sheet, card: CardCopy): void {
  const { accent, night } = sheet.colors;
  const [view, name, role, bars] = rows(frameOf(sheet), [620, 230, 40, 280], 20);
  const scene = fullWidth(0, name.y + name.h * 0.6);
  sheet.rect(sheet.page, night);
  portrait(sheet, undefined, scene, rectangle(scene), fullWidth(view.y - 40, bottomOf(scene)));
  fadeOut(sheet, fullWidth(name.y - 190, name.y + 40));
  sheet.rect(fullWidth(name.y + 39, sheet.page.h), night);
  haze(sheet, pointIn(bars), 560, sheet.colors.glow, 0.35);
  centreSpot(sheet);
  const tab = boxAt(view.x, view.y, 190, 270);
  sheet.outlined(pennantShape(tab, 0.16), night, accent, 4);
  statBlock(sheet, card.rating, card.label("rating"), partOf(tab, 0.12, 0.1, 0.76, 0.66));
  crest(sheet, card.club, boxAt(rightOf(view) - 150, view.y, 150, 180));
  playerName(sheet, card, name);
  ruledLabel(sheet, joined([card.role, card.number && `#${card.number}`]) || card.club.name, role);
  for (const [stat, row] of stack(bars, card.stats, { gap: 8 })) {
    const [title, track, value] = columns(row, [2.6, 6.4, 0.8], 16);
    label(sheet, stat.name, title, { align: "start", tracking: 0.1 });
    for (const [level, cell] of spread(inset(track, 0, row.h * 0.24), [1, 2, 3, 4, 5], { gap: 4 }))
      sheet.fill(leaning(cell, 10), level <= stat.level ? accent : WHITE, level <= stat.level ? 1 : 0.14);
    display(sheet, stat.value, value, { align: "end", size: 44 });
  }
}
