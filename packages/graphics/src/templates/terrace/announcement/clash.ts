import type { MatchCopy } from "../../../copy/match";
import { WIDTH } from "../../../formats";
import { around, boxAt, fullWidth, inset, type Point, pointIn, rows, spread } from "../../../layout/box";
import { polygon, polyline, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, halftone, photoOnDark, storyEnds, wall } from "../../../styles/terrace/ground";
import { burst, sticker, teamColumn, tilted } from "../../../styles/terrace/parts";
import { block, footer, tape, withFooter } from "../../../styles/terrace/type";

export function clash(sheet: Sheet, match: MatchCopy): void {
  const { light, dark, tape: white } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [, title, , duel, when] = rows(body, [76, 170, 110, 600, 130], 10);
  const { h } = sheet.page;
  const bolt: Point[] = [
    [640, 0],
    [500, duel.y + duel.h * 0.42],
    [580, duel.y + duel.h * 0.38],
    [470, h],
  ];
  wall(sheet, light);
  const right = polygon([...bolt, [WIDTH, h], [WIDTH, 0]]);
  sheet.fill(right, dark.fill);
  sheet.clipped(right, () => halftone(sheet, fullWidth(0, 520), dark.dots, "up"));
  photoOnDark(sheet, boxAt(470, 0, 610, h), right);
  sheet.stroke(polyline(bolt), white.fill, 16, { square: true });
  tape(sheet, match.headline, match.venue, title);
  for (const [side, half, index] of spread(inset(duel, -16, 20), match.sides, { gap: 150 }))
    teamColumn(sheet, side, half, index ? dark.text : light.text);
  burst(sheet, match.label("vs"), around(pointIn(duel, 0.5, 0.4), 190), white);
  const plate = inset(when, 40, 8);
  tilted(sheet, -2, plate, () => {
    sticker(sheet, rectangle(plate), white.fill);
    block(sheet, match.when, inset(plate, 30, 20), white.text, { align: "middle" });
  });
  footer(sheet, match.place, match.kicker, foot, { ...dark, fill: sheet.colors.deep });
  storyEnds(sheet, { ...dark, second: sheet.colors.deep });
}
