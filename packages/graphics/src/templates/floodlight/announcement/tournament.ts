import { laurel, trophy } from "../../../art/honours";
import { confetti } from "../../../art/party";
import { mix, WHITE } from "../../../color/rgb";
import type { NoticeCopy } from "../../../copy/match";
import { bottomOf, inset, partOf, pointIn, rows } from "../../../layout/box";
import { sunburst } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { plate } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline, kicker, label } from "../../../styles/floodlight/type";

export function tournament(sheet: Sheet, notice: NoticeCopy): void {
  const { accent, beam, night } = sheet.colors;
  const [top, title, stage, subject, note, details] = rows(frameOf(sheet), [44, 190, 600, 110, 40, 90], 22);
  const centre = pointIn(stage, 0.5, 0.42);
  stadium(sheet, { horizon: bottomOf(stage) - 24 });
  sheet.fill(
    sunburst(centre, 520, 20),
    sheet.radial(centre, 520, [
      [0, beam, 0.4],
      [1, beam, 0],
    ]),
  );
  laurel(sheet, inset(stage, 0, -10), sheet.gloss(accent), mix(accent, night, 0.45));
  for (const x of [0, 0.8]) confetti(sheet, partOf(stage, x, 0, 0.2, 0.9), [accent, WHITE], 16);
  trophy(sheet, partOf(stage, 0, 0.06, 1, 0.76), sheet.gloss(accent), night);
  kicker(sheet, notice.club.name, top);
  headline(sheet, notice.headline, title, { lines: 1 });
  display(sheet, notice.subject, subject, { size: 92, lines: 2 });
  label(sheet, notice.note, note, { color: accent, lines: 2 });
  plate(sheet, notice.when, notice.place, details);
}
