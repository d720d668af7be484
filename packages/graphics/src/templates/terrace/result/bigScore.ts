import { crest } from "../../../art/crest";
import type { ResultCopy } from "../../../copy/score";
import { columns, rows } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, photoField, RISE, storyEnds, wall } from "../../../styles/terrace/ground";
import { scorerList } from "../../../styles/terrace/parts";
import { block, tape } from "../../../styles/terrace/type";

export function bigScore(sheet: Sheet, result: ResultCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [upper, band, lower] = rows(frameOf(sheet), [520, 130, 520], 22);
  wall(sheet, light, band.y);
  photoField(sheet, band.y);
  tape(sheet, result.headline, result.verdict, band);
  const [homeGoals, home] = columns(upper, [1, 1], 40);
  const [away, awayGoals] = columns(lower, [1.15, 1], 40);
  block(sheet, result.sides[0].score, homeGoals, light.text, { shadow: sheet.colors.tape, align: "middle" });
  block(sheet, result.sides[1].score, awayGoals, dark.text, { shadow: sheet.colors.deep, align: "middle" });
  const [awayTeam, note] = rows({ ...away, y: away.y + RISE, h: away.h - RISE }, [8, 1], 8);
  const teams = [
    [result.sides[0], { ...home, h: home.h - RISE }, light],
    [result.sides[1], awayTeam, dark],
  ] as const;
  for (const [side, box, ground] of teams) {
    const [badge, name, scorers] = rows(box, [150, 130, Math.min(side.scorers.length * 50, 200)], 12);
    crest(sheet, side, { ...badge, w: Math.min(badge.h * 0.86, 190) });
    block(sheet, side.name, name, ground.text, { size: 58, lines: 3 });
    scorerList(sheet, side, scorers, ground.second);
  }
  block(sheet, result.note ?? result.kicker, note, dark.text, { size: 26, valign: "end" });
  storyEnds(sheet, dark);
}
