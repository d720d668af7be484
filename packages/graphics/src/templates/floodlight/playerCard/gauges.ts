import { crest } from "../../../art/crest";
import { mix, WHITE } from "../../../color/rgb";
import type { CardCopy } from "../../../copy/player";
import { bottomOf, contained, inset, partOf, pointIn, rows, spread, times } from "../../../layout/box";
import { arc, leaning, oval, polar, polygon } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { glowingLine, playerName, portrait, statBlock } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, label, ruledLabel } from "../../../styles/floodlight/type";

export function gauges(sheet: Sheet, card: CardCopy): void {
  const { accent, night } = sheet.colors;
  const [stage, name, dials, footer] = rows(frameOf(sheet), [700, 190, 220, 40], 24);
  const gem = contained(stage);
  const hexagon = (radius: number): string => polygon(times(6, (corner) => polar(pointIn(gem), radius, corner / 6)));
  stadium(sheet, { horizon: bottomOf(stage) - 70, ownPhoto: true });
  sheet.stroke(hexagon(gem.w * 0.53), accent, 2, { opacity: 0.5 });
  portrait(sheet, card.club, gem, hexagon(gem.w * 0.49));
  glowingLine(sheet, hexagon(gem.w * 0.49), 9);
  const wings = [
    [card.rating, card.label("rating")],
    [card.number && `#${card.number}`, card.label("shirt")],
  ] as const;
  for (const [[value, caption], wing] of spread(partOf(stage, -0.02, 0.5, 1.04, 0.25), wings, {
    gap: stage.w * 0.66,
  })) {
    sheet.outlined(leaning(wing, 16), night, accent, 3);
    if (value) statBlock(sheet, value, caption, inset(wing, 26, 16));
    else crest(sheet, card.club, inset(wing, 16));
  }
  playerName(sheet, card, name);
  for (const [stat, cell] of spread(dials, card.stats, { gap: 14 })) {
    const [top, caption] = rows(cell, [5, 1], 10);
    const dial = inset(contained(top), 8);
    sheet.outlined(oval(dial), night, mix(night, WHITE, 0.18), 12);
    sheet.stroke(arc(pointIn(dial), dial.w / 2, Number(stat.value) / 100), accent, 12);
    display(sheet, stat.value, inset(dial, dial.w * 0.27));
    label(sheet, stat.name, caption, { size: 23, tracking: 0.08 });
  }
  ruledLabel(sheet, card.role ?? card.club.name, footer);
}
