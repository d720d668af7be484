import { ball } from "../../../art/ball";
import { WHITE } from "../../../color/rgb";
import type { ScoreCopy } from "../../../copy/score";
import { around, clamp, contained, partOf, pointIn, rows } from "../../../layout/box";
import { scorerRoom } from "../../../layout/lists";
import { arc, circle, polar, spokes } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { bigScore, faceOff, glowingLine, pane, scorerColumns } from "../../../styles/floodlight/parts";
import { photoOnNight, stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline, kicker } from "../../../styles/floodlight/type";

export function clock(sheet: Sheet, live: ScoreCopy): void {
  const [top, dial, teams, scorers] = rows(frameOf(sheet), [40, 820, 220, scorerRoom(live, 42, 130)], 20);
  const face = contained(dial);
  const [centre, radius] = [pointIn(face), face.w / 2 - 22];
  stadium(sheet, { horizon: teams.y - 40, ownPhoto: true });
  kicker(sheet, live.kicker, top);
  pane(sheet, circle(centre, radius));
  photoOnNight(sheet, face, circle(centre, radius));
  sheet.stroke(circle(centre, radius), WHITE, 22, { opacity: 0.14 });
  sheet.stroke(spokes(centre, radius - 44, radius - 28, 90), WHITE, 2.5, { opacity: 0.45 });
  glowingLine(sheet, arc(centre, radius, live.progress), 22);
  ball(sheet, around(polar(centre, radius, clamp(live.progress, 0.07, 0.93)), 70), WHITE, sheet.colors.night);
  headline(sheet, live.headline, partOf(face, 0.27, 0.17, 0.46, 0.14), { lines: 1 });
  bigScore(sheet, live, partOf(face, 0.15, 0.35, 0.7, 0.35));
  display(sheet, live.note ?? live.date, partOf(face, 0.28, 0.74, 0.44, 0.09), {
    color: sheet.colors.accent,
    size: 52,
    lines: 2,
  });
  faceOff(sheet, live.sides, teams);
  scorerColumns(sheet, live, scorers);
}
