import { crowd } from "../../../art/field";
import { confetti } from "../../../art/party";
import { WHITE } from "../../../color/rgb";
import type { ScoreCopy } from "../../../copy/score";
import { around, bottomOf, fullWidth, inset, pointIn, rows } from "../../../layout/box";
import { rotation } from "../../../layout/matrix";
import { leaning, sunburst } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { bigScore, faceOff, pane, plate } from "../../../styles/floodlight/parts";
import { centreSpot, stadium } from "../../../styles/floodlight/stadium";
import { frameOf, headline, kicker } from "../../../styles/floodlight/type";

export function roar(sheet: Sheet, live: ScoreCopy): void {
  const { night, glow, accent, beam } = sheet.colors;
  const [top, word, fans, note, bug] = rows(frameOf(sheet), [44, 470, 250, 84, 270], 22);
  stadium(sheet);
  sheet.fill(
    sunburst(pointIn(fans, 0.5, 1), 820, 22),
    sheet.radial(pointIn(fans, 0.5, 1), 820, [
      [0, beam, 0.5],
      [0.5, beam, 0.1],
      [1, beam, 0],
    ]),
  );
  if (live.ourGoal) confetti(sheet, fullWidth(fans.y - 30, fans.y + 120), [accent, WHITE], 50);
  kicker(sheet, live.kicker, top);
  sheet.transformed(rotation(-5, pointIn(word)), () =>
    headline(sheet, live.headline, inset(word, 10, 44), { color: accent, accent: undefined, shadow: night }),
  );
  crowd(sheet, fullWidth(fans.y, bottomOf(fans) + 50), night, glow);
  sheet.rect(fullWidth(bottomOf(fans) + 48, sheet.page.h), night);
  centreSpot(sheet);
  plate(sheet, live.note ?? live.date, undefined, note);
  pane(sheet, leaning(inset(bug, -30, 0), 30));
  const inside = inset(bug, 10, 18);
  faceOff(sheet, live.sides, inside, 330);
  bigScore(sheet, live, around(pointIn(inside), 310, inside.h * 0.8));
}
