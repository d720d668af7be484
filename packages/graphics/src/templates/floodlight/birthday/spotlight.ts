import { crest } from "../../../art/crest";
import { confetti } from "../../../art/party";
import { WHITE } from "../../../color/rgb";
import type { BirthdayCopy } from "../../../copy/player";
import { around, bottomOf, contained, fullWidth, inset, pointIn, rows } from "../../../layout/box";
import { oval } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { glowingLine, playerName, portrait } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline, kicker, ruledLabel } from "../../../styles/floodlight/type";

export function spotlight(sheet: Sheet, birthday: BirthdayCopy): void {
  const { accent, night } = sheet.colors;
  const [top, title, stage, name, wish] = rows(frameOf(sheet), [40, 170, 660, 200, 50], 24);
  const disc = contained(inset(stage, 14));
  stadium(sheet, { horizon: bottomOf(stage) - 60, ownPhoto: true });
  confetti(sheet, fullWidth(stage.y, bottomOf(stage)), [accent, WHITE, sheet.colors.glow], 110);
  kicker(sheet, birthday.club.name, top);
  headline(sheet, birthday.headline, title, { lines: 1 });
  portrait(sheet, undefined, disc, oval(disc));
  glowingLine(sheet, oval(disc), 10);
  const medal = around(pointIn(disc, 0.88, 0.82), disc.w * 0.28);
  if (birthday.age) {
    sheet.outlined(oval(medal), sheet.gloss(accent), night, 8);
    display(sheet, birthday.age, inset(medal, medal.w * 0.22), { color: night });
  } else crest(sheet, birthday.club, medal);
  playerName(sheet, birthday, name);
  ruledLabel(sheet, birthday.tagline, wish);
}
