import { figure } from "../../../art/figure";
import type { MatchCopy } from "../../../copy/match";
import { WIDTH } from "../../../formats";
import { boxAt, fullWidth, pointIn } from "../../../layout/box";
import { polygon } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, lowerField, onSlant, RISE, raysWall, storyEnds } from "../../../styles/terrace/ground";
import { figureLook, fixture } from "../../../styles/terrace/parts";
import { masthead, tape, tapeRows } from "../../../styles/terrace/type";

export function teamSpirit(sheet: Sheet, match: MatchCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [title, team, band, teams] = tapeRows(
    frameOf(sheet),
    sheet.hasPhoto ? [330, 480, 104, 240] : [440, 320, 104, 290],
  );
  raysWall(sheet, light, pointIn(team, 0.5, 1));
  const scene = fullWidth(team.y - 110, band.y + RISE + 10);
  sheet.photo(
    scene,
    polygon([onSlant([0, team.y - 36]), onSlant([WIDTH, team.y - 36]), pointIn(scene, 1, 1), pointIn(scene, 0, 1)]),
  );
  for (const place of sheet.hasPhoto ? [] : [2, -2, 1, -1, 0]) {
    const w = team.h * (1.06 - Math.abs(place) * 0.08);
    const [x, y] = onSlant([540 + place * 215, team.y - 10 + Math.abs(place) * 16]);
    figure(sheet, boxAt(x - w / 2, y, w, 0), { ...figureLook(sheet), mate: place + 2 });
  }
  masthead(sheet, match.date, match.headline, { ...title, h: title.h - 24 }, light);
  lowerField(sheet, dark, band.y);
  tape(sheet, match.tagline, undefined, band);
  fixture(sheet, match, teams, dark);
  storyEnds(sheet, dark);
}
