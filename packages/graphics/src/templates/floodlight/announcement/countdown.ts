import { WHITE } from "../../../color/rgb";
import type { MatchCopy } from "../../../copy/match";
import { joined } from "../../../copy/wording";
import { around, contained, inset, partOf, pointIn, rows } from "../../../layout/box";
import { arc, circle, spokes } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { faceOff, glowingLine, pane, plate } from "../../../styles/floodlight/parts";
import { photoOnNight, stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline, kicker, label } from "../../../styles/floodlight/type";

export function countdown(sheet: Sheet, match: MatchCopy): void {
  const [top, dial, teams, details] = rows(frameOf(sheet), [44, 760, 240, 88], 24);
  const face = contained(dial);
  const [centre, radius] = [pointIn(face), face.w / 2];
  stadium(sheet, { horizon: teams.y - 60, ownPhoto: true });
  kicker(sheet, match.kicker, top);
  pane(sheet, circle(centre, radius - 50));
  photoOnNight(sheet, face, circle(centre, radius - 50));
  sheet.stroke(spokes(centre, radius - 26, radius - 4, 60), WHITE, 5, { opacity: 0.5 });
  sheet.stroke(spokes(centre, radius - 30, radius, 12), sheet.colors.accent, 10);
  glowingLine(sheet, arc(centre, radius - 50, 0.92), 8);
  const [weekday, day, month] = rows(partOf(face, 0.22, 0.2, 0.56, 0.6), [0.8, 4.2, 1.2], 20);
  label(sheet, match.day.weekday, inset(weekday, 20, 0), { size: 40 });
  headline(sheet, match.day.dayNumber, day, { color: sheet.colors.accent });
  display(sheet, joined([match.day.month, match.time]), month);
  faceOff(sheet, match.sides, teams, 130);
  headline(sheet, match.label("vs"), around(pointIn(teams), 90, 70), { color: sheet.colors.accent });
  plate(sheet, match.headline, match.place ?? match.venue, details);
}
