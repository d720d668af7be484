import { crest } from "../../../art/crest";
import { radarChart } from "../../../art/radar";
import type { CardCopy } from "../../../copy/player";
import { joined } from "../../../copy/wording";
import { boxAt, columns, contained, inset, rows } from "../../../layout/box";
import { oval, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { glowingLine, pane, plate, playerName, portrait, statBlock } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { frameOf, kicker, ruledLabel } from "../../../styles/floodlight/type";

export function radar(sheet: Sheet, card: CardCopy): void {
  const { accent, beam } = sheet.colors;
  const [top, head, chart, footer] = rows(frameOf(sheet), [60, sheet.isSquare ? 270 : 340, 740, 40], 22);
  const [face, identity] = columns(head, [head.h, head.w - head.h], 40);
  const disc = contained(face);
  stadium(sheet, { ownPhoto: true });
  kicker(sheet, card.club.name, top);
  portrait(sheet, card.club, disc, oval(disc));
  glowingLine(sheet, oval(disc), 7);
  const [name, details] = rows(inset(identity, 0, 16), [3, 1], 20);
  playerName(sheet, card, name, "start");
  plate(
    sheet,
    `${card.rating} ${card.label("rating")}`,
    joined([card.shortRole, card.number && `#${card.number}`]) || undefined,
    details,
  );
  pane(sheet, rectangle(chart, 28));
  for (const [stat, cell] of radarChart(sheet, inset(chart, 22), card.stats, {
    web: beam,
    shape: accent,
    edge: accent,
  }))
    statBlock(sheet, stat.value, stat.short, cell);
  crest(sheet, card.club, boxAt(chart.x + 26, chart.y + 26, 90, 104));
  ruledLabel(sheet, joined([card.role, card.season]), footer);
}
