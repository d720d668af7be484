import { crest } from "../../../art/crest";
import { crowd } from "../../../art/field";
import { firework } from "../../../art/party";
import type { BirthdayCopy } from "../../../copy/player";
import { bottomOf, fullWidth, inset, pointIn, rows } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { photoRing, playerName } from "../../../styles/floodlight/parts";
import { centreSpot, haze, stadium } from "../../../styles/floodlight/stadium";
import { frameOf, headline, ruledLabel } from "../../../styles/floodlight/type";

const BURSTS = [
  [0.06, 0.26, 160],
  [0.93, 0.2, 150],
  [0.27, 0.06, 90],
  [0.91, 0.7, 100],
  [0.08, 0.76, 85],
  [0.72, 0.02, 70],
] as const;

export function fireworks(sheet: Sheet, birthday: BirthdayCopy): void {
  const { accent, night, beam, glow } = sheet.colors;
  const [sky, name, wish] = rows(frameOf(sheet), [900, 220, 50], 26);
  const [badge, title, fans] = rows(sky, sheet.hasPhoto ? [420, 300, 180] : [170, 500, 230], 10);
  stadium(sheet, { ownPhoto: true });
  BURSTS.forEach(([x, y, radius], index) => {
    firework(sheet, pointIn(fullWidth(sky.y + 90, bottomOf(sky)), x, y), radius, index % 2 ? beam : accent);
  });
  haze(sheet, pointIn(fans, 0.5, 1), 420, beam, 0.28);
  crowd(sheet, fullWidth(fans.y + 10, bottomOf(fans) + 10), night, glow);
  sheet.rect(fullWidth(bottomOf(fans), sheet.page.h), night);
  centreSpot(sheet);
  if (sheet.hasPhoto) photoRing(sheet, inset(badge, 0, 12));
  else crest(sheet, birthday.club, inset(badge, 0, 10));
  headline(sheet, birthday.headline, inset(title, 150, 10), { shadow: night, stacked: true });
  playerName(sheet, birthday, name);
  ruledLabel(sheet, birthday.tagline, wish);
}
