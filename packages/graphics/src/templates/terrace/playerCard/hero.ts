import { crest } from "../../../art/crest";
import type { CardCopy } from "../../../copy/player";
import { boxAt, columns, fullWidth, inset, moved, rows } from "../../../layout/box";
import { rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, lowerField, RISE, slant, storyEnds } from "../../../styles/terrace/ground";
import { portrait, statBars, sticker } from "../../../styles/terrace/parts";
import { block, tag, tape, tapeRows } from "../../../styles/terrace/type";

export function hero(sheet: Sheet, card: CardCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [view, , band, bars] = tapeRows(frameOf(sheet), [700, 0, 150, 300]);
  const scene = fullWidth(0, band.y + RISE + 10);
  portrait(sheet, undefined, scene, undefined, boxAt(320, view.y - 70, 760, view.h + 130));
  const rating = boxAt(view.x, view.y, 300, view.h * 0.44);
  sticker(sheet, rectangle(rating), dark.fill);
  const [value, role] = rows(inset(rating, 26), [3, 1], 12);
  block(sheet, card.rating, value, dark.second, { align: "middle" });
  block(sheet, card.role ?? card.label("rating"), role, dark.text, { align: "middle", size: 40 });
  lowerField(sheet, dark, band.y);
  slant(sheet, () => tag(sheet, card.firstName, boxAt(band.x, band.y - 84, 500, 76), dark));
  tape(sheet, card.lastName, card.number && `#${card.number}`, band);
  const [stats, badge] = columns(bars, [3.4, 1], 50);
  statBars(sheet, card, stats, dark);
  crest(sheet, card.club, moved(badge, 0, -20));
  storyEnds(sheet, { ...dark, second: light.fill });
}
