import { ball } from "../../../art/ball";
import { crest } from "../../../art/crest";
import { WHITE } from "../../../color/rgb";
import type { ScoreCopy } from "../../../copy/score";
import { around, columns, inset, partOf, pointIn, rows, spread, times } from "../../../layout/box";
import { noise, polar, polygon } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import {
  frameOf,
  groundsOf,
  lowerField,
  photoOnDark,
  raysWall,
  slant,
  storyEnds,
} from "../../../styles/terrace/ground";
import { sticker } from "../../../styles/terrace/parts";
import { block, headline, tag } from "../../../styles/terrace/type";

export function roar(sheet: Sheet, live: ScoreCopy): void {
  const { light, dark, tape: white } = groundsOf(sheet);
  const [bang, , bar] = rows(frameOf(sheet), [800, 110, 320]);
  const [x, y] = pointIn(bang);
  raysWall(sheet, light, [x, y]);
  const blast = polygon(
    times(32, (index) => {
      const [dx, dy] = polar([0, 0], index % 2 ? 0.8 : 1 + noise(index, 2) * 0.12, index / 32);
      return [x + dx * 560, y + dy * bang.h * 0.5];
    }),
  );
  sticker(sheet, blast, dark.fill, white.fill, 12);
  photoOnDark(sheet, inset(bang, -150, -bang.h * 0.07), blast);
  ball(sheet, around(pointIn(bang, 0.86, 0.1), bang.h * 0.26), WHITE, sheet.colors.deep);
  slant(sheet, () => {
    headline(sheet, live.headline, partOf(bang, 0.07, 0.31, 0.86, 0.32), dark.text, {
      align: "middle",
      shadow: sheet.colors.deep,
    });
    tag(sheet, live.note ?? live.date, partOf(bang, 0.2, 0.66, 0.6, 0.1), light, "middle");
  });
  lowerField(sheet, dark, bar.y - 72);
  const [score, names] = rows(bar, [2, 1.1], 14);
  const [left, digits, right] = columns(score, [1, 2.6, 1], 20);
  crest(sheet, live.sides[0], left);
  crest(sheet, live.sides[1], right);
  for (const [side, cell, index] of spread(names, live.sides, { gap: 50 }))
    block(sheet, side.name, cell, dark.text, { size: 44, lines: 3, align: index ? "end" : "start" });
  block(sheet, live.score, inset(digits, 0, 10), dark.second, { align: "middle" });
  storyEnds(sheet, dark);
}
