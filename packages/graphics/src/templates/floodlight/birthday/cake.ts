import { crest } from "../../../art/crest";
import { balloon, cake } from "../../../art/party";
import { mix, WHITE } from "../../../color/rgb";
import type { BirthdayCopy } from "../../../copy/player";
import { around, bottomOf, partOf, pointIn, rows } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { photoRing } from "../../../styles/floodlight/parts";
import { haze, stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline, kicker, ruledLabel } from "../../../styles/floodlight/type";

export function candlelight(sheet: Sheet, birthday: BirthdayCopy): void {
  const { accent, night, glow, beam } = sheet.colors;
  const [top, title, name, table, wish] = rows(frameOf(sheet), [40, 110, 210, 720, 50], 24);
  stadium(sheet, { horizon: bottomOf(table) - table.h * 0.16, ownPhoto: true });
  kicker(sheet, birthday.club.name, top);
  headline(sheet, birthday.headline, title, { color: accent, lines: 1 });
  headline(sheet, birthday.name, name, { accent: undefined });
  photoRing(sheet, partOf(table, 0, 0.02, 0.52, 0.8));
  const stand = sheet.hasPhoto ? partOf(table, 0.5, 0.24, 0.52, 0.76) : table;
  for (const side of sheet.hasPhoto ? [1] : [-1, 1]) {
    balloon(sheet, around(pointIn(table, 0.5 + side * 0.47, 0.36), table.h * 0.24), sheet.gloss(WHITE), night, 1.6);
    balloon(sheet, around(pointIn(table, 0.5 + side * 0.36, 0.18), table.h * 0.3), sheet.gloss(accent), night, 1.2);
  }
  haze(sheet, pointIn(stand, 0.5, 0.14), stand.h * 0.34, beam, 0.55);
  const front = cake(sheet, stand, { sponge: mix(night, glow, 0.7), icing: WHITE, flame: accent, line: night });
  if (birthday.age) display(sheet, birthday.age, front);
  else crest(sheet, birthday.club, front);
  ruledLabel(sheet, birthday.tagline, wish);
}
