import { crest } from "../../../art/crest";
import { pennantShape } from "../../../art/honours";
import { mix } from "../../../color/rgb";
import type { ResultCopy } from "../../../copy/score";
import { bottomOf, inset, partOf, rows, spread } from "../../../layout/box";
import { scorerRoom, textList } from "../../../layout/lists";
import { across } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { glowingLine, sideColor } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline, kicker, LABEL, ruledLabel } from "../../../styles/floodlight/type";

export function banners(sheet: Sheet, result: ResultCopy): void {
  const { accent, glow, night } = sheet.colors;
  const [top, title, hall, note] = rows(frameOf(sheet), [40, 130, 940, 50], 26);
  stadium(sheet, { horizon: bottomOf(hall) - hall.h * 0.16 });
  kicker(sheet, result.kicker, top);
  headline(sheet, result.headline, title, { lines: 1 });
  for (const [side, cloth] of spread(inset(hall, 16, 0), result.sides, { gap: 44 })) {
    const color = sideColor(sheet, side);
    sheet.fill(
      pennantShape(cloth, 0.11),
      sheet.linear([
        [0, mix(night, glow, side.ours ? 0.8 : 0.22)],
        [1, night],
      ]),
      0.94,
    );
    sheet.stroke(pennantShape(inset(cloth, 12), 0.105), color, 3);
    const [badge, name, goals, scorers] = rows(
      partOf(cloth, 0.08, 0.05, 0.84, 0.83),
      [170, 110, 320, scorerRoom(result, 44, 200)],
      16,
    );
    crest(sheet, side, badge);
    display(sheet, side.name, name, { size: 54, lines: 3 });
    headline(sheet, side.score, goals, { color });
    textList(sheet, side.scorers, scorers, { ...LABEL, tracking: 0.05 });
  }
  glowingLine(sheet, across(hall, hall.y), 10, accent);
  ruledLabel(sheet, result.note ?? result.date, note);
}
