import type { MatchCopy } from "../../../copy/match";
import { bottomOf, partOf, rows } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { fixture, flanked, plate } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { frameOf, headline, kicker } from "../../../styles/floodlight/type";

export function poster(sheet: Sheet, match: MatchCopy): void {
  const [top, title, teams, details] = rows(frameOf(sheet), [56, 690, 220, 92], sheet.isSquare ? 26 : 52);
  stadium(sheet, { horizon: bottomOf(title) + 18 });
  kicker(sheet, match.kicker, top);
  const { lastLine } = headline(sheet, match.headline, title, { stacked: true });
  // The crests stand beside the last word where it leaves them room, and else beside the names.
  const room = lastLine.x - title.x - 20;
  if (room > 120) flanked(sheet, match.sides, partOf(title, 0, 0.55, 1, 0.42), Math.min(room, 180));
  fixture(sheet, match, room > 120 ? teams : flanked(sheet, match.sides, teams, 140));
  plate(sheet, match.when, match.place ?? match.venue, details);
}
