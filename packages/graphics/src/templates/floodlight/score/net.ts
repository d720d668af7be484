import { ball } from "../../../art/ball";
import { goalMouth } from "../../../art/field";
import { WHITE } from "../../../color/rgb";
import type { ScoreCopy } from "../../../copy/score";
import { around, bottomOf, partOf, pointIn, rows } from "../../../layout/box";
import { polygon } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { scoreRows } from "../../../styles/floodlight/scoreRows";
import { haze, photoOnNight, stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline, kicker } from "../../../styles/floodlight/type";

export function net(sheet: Sheet, live: ScoreCopy): void {
  const { accent, night, beam } = sheet.colors;
  const [top, goal, note, table] = rows(frameOf(sheet), [70, 640, 70, 340], 30);
  stadium(sheet, { horizon: bottomOf(goal) - goal.h * 0.14, ownPhoto: true });
  kicker(sheet, live.kicker, partOf(top, 0, 0, 1, 0.7));
  photoOnNight(sheet, goal);
  goalMouth(sheet, goal, WHITE, beam, 0.3);
  const shot = around(pointIn(goal, 0.86, 0.2), goal.h * 0.27);
  const [x, y] = pointIn(shot);
  sheet.fill(
    polygon([pointIn(goal, 0.02, 1), [x - 20, y - shot.h * 0.46], [x + 30, y + shot.h * 0.44]]),
    sheet.linear(
      [
        [0, accent, 0],
        [1, accent, 0.3],
      ],
      "across",
    ),
  );
  haze(sheet, [x, y], shot.w, beam, 0.7);
  ball(sheet, shot, sheet.gloss(WHITE), night);
  headline(sheet, live.headline, partOf(goal, 0.07, 0.38, 0.86, 0.52), { lines: 1, shadow: night });
  display(sheet, live.note ?? live.date, note, { color: accent, size: 64 });
  scoreRows(sheet, live, table);
}
