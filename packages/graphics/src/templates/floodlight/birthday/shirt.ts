import { crest } from "../../../art/crest";
import { shirt } from "../../../art/figure";
import { confetti } from "../../../art/party";
import { WHITE } from "../../../color/rgb";
import type { BirthdayCopy } from "../../../copy/player";
import { bottomOf, fullWidth, partOf, pointIn, rows } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { photoRing, plate } from "../../../styles/floodlight/parts";
import { haze, stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline, kicker, label } from "../../../styles/floodlight/type";

export function birthdayShirt(sheet: Sheet, birthday: BirthdayCopy): void {
  const { accent, night, beam } = sheet.colors;
  const [top, stage, title, name, wish] = rows(frameOf(sheet), [50, 740, 190, 84, 40], 24);
  stadium(sheet, { horizon: bottomOf(stage) - 40, ownPhoto: true });
  kicker(sheet, birthday.club.name, top);
  haze(sheet, pointIn(stage), stage.h * 0.7, beam, 0.4);
  confetti(sheet, fullWidth(stage.y + 60, bottomOf(stage)), [accent, WHITE], 80);
  const back = shirt(sheet, sheet.hasPhoto ? partOf(stage, 0.26, 0, 0.8, 1) : stage, sheet.gloss(accent), night, night);
  const [lettering, number] = rows(back, [1, 3.6], 18);
  display(sheet, birthday.lastName, lettering, { color: night, tracking: 0.06, lines: 2 });
  if (birthday.age || birthday.number) display(sheet, birthday.age ?? birthday.number, number, { color: night });
  else crest(sheet, birthday.club, number);
  photoRing(sheet, partOf(stage, 0, 0.4, 0.43, 0.58));
  headline(sheet, birthday.headline, title, { lines: 1 });
  plate(sheet, birthday.name, undefined, name);
  label(sheet, birthday.tagline, wish);
}
