import { ball } from "../../../art/ball";
import { WHITE } from "../../../color/rgb";
import type { MatchCopy } from "../../../copy/match";
import { around, bottomOf, type Point, rightOf } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, onSlant, photoField, storyEnds, wall } from "../../../styles/terrace/ground";
import { fixture } from "../../../styles/terrace/parts";
import { footer, masthead, tape, tapeRows, withFooter } from "../../../styles/terrace/type";

export function poster(sheet: Sheet, match: MatchCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [title, , band, teams] = tapeRows(body, [580, 0, 128, 340]);
  wall(sheet, light, band.y);
  const { lastLine } = masthead(sheet, match.kicker, match.headline, { ...title, h: title.h - 22 }, light);
  const beside = rightOf(lastLine) < 800;
  const centre: Point = beside
    ? [Math.max(rightOf(lastLine) + 260, 850), lastLine.y + 250]
    : [850, bottomOf(lastLine) + 260];
  ball(sheet, around(onSlant(centre), 480), WHITE, dark.fill);
  photoField(sheet, band.y);
  tape(sheet, match.when, undefined, band);
  fixture(sheet, match, teams, dark);
  footer(sheet, match.place, match.venue, foot, light);
  storyEnds(sheet, dark);
}
