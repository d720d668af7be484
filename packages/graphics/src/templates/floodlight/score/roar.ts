import { crowd } from "../../../art/field";
import { mix, WHITE } from "../../../color/rgb";
import type { ScoreCopy } from "../../../copy/score";
import { around, fullWidth, inset, pointIn, rows } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { leaning } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { bigScore, faceOff, pane, plate } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline, kicker } from "../../../styles/floodlight/type";

export function roar(sheet: Sheet, live: ScoreCopy): void {
  const { night, glow, accent } = sheet.colors;
  const [top, echoes, note, bug] = rows(frameOf(sheet), [40, 800, ifAny(live.note, 80), 260], 26);
  stadium(sheet);
  kicker(sheet, live.kicker, top);
  const [above, word, below] = rows(echoes, [1, 2.1, 1], 18);
  for (const echo of [above, below])
    display(sheet, live.headline, echo, { color: mix(glow, WHITE, 0.16), tracking: 0.5, ornament: true });
  headline(sheet, live.headline, word, { color: accent, accent: undefined, lines: 1, shadow: night });
  if (!sheet.isStory) crowd(sheet, fullWidth(bug.y - 190, bug.y + 60), night, glow);
  if (!sheet.isStory) sheet.rect(fullWidth(bug.y + 58, sheet.page.h), night);
  plate(sheet, live.note, undefined, note);
  pane(sheet, leaning(inset(bug, -30, 0), 30));
  const inside = inset(bug, 10, 18);
  faceOff(sheet, live.sides, inside, 330);
  bigScore(sheet, live, around(pointIn(inside), 310, inside.h * 0.8));
}
