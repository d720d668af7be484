import { crest } from "../../../art/crest";
import { pennantShape } from "../../../art/honours";
import type { MatchCopy } from "../../../copy/match";
import { around, inset, partOf, pointIn, rows, spread, takeTop } from "../../../layout/box";
import { polyline, rectangle, star } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { page } from "../../../styles/programme/page";
import { factColumns } from "../../../styles/programme/parts";
import { headline, italic, serif } from "../../../styles/programme/type";

export function pennants(sheet: Sheet, match: MatchCopy): void {
  const { ink, paper, spot, onSpot } = sheet.colors;
  const [title, wall, facts] = rows(page(sheet, match.label("programme"), match.kicker), [150, 760, 150], 26);
  headline(sheet, match.headline, title, { lines: 1 });
  for (const [side, hook] of spread(wall, match.sides, { gap: 70 })) {
    const [cord, cloth] = takeTop(inset(hook, 12, 0), 56);
    const [badge, name] = rows(partOf(cloth, 0.09, 0.07, 0.82, 0.66), [1.3, 1], 16);
    sheet.stroke(polyline([pointIn(cord, 0, 1), pointIn(cord, 0.5, 0), pointIn(cord, 1, 1)]), ink, 3);
    sheet.stroke(pennantShape({ ...cloth, h: cloth.h - 14 }, 0.26), ink, 26, { dash: "2 6", square: true });
    sheet.outlined(pennantShape({ ...cloth, h: cloth.h - 14 }, 0.26), side.ours ? spot : ink, ink, 4);
    sheet.stroke(pennantShape({ ...inset(cloth, 16, 22), h: cloth.h - 58 }, 0.255), side.ours ? onSpot : paper, 1.5);
    sheet.outlined(rectangle(around(pointIn(cloth, 0.5, 0), cloth.w + 44, 20), 10), paper, ink, 4);
    crest(sheet, side, badge);
    serif(sheet, side.name, name, { size: 60, lines: 4, color: side.ours ? onSpot : paper });
    sheet.fill(star(pointIn(cloth, 0.5, 0.83), 24), side.ours ? onSpot : paper);
  }
  italic(sheet, match.label("versus"), around(pointIn(wall, 0.5, 0.93), 220, 70), { size: 64 });
  factColumns(sheet, match, facts);
}
