import { ball } from "../../../art/ball";
import type { ScoreCopy } from "../../../copy/score";
import { bottomOf, columns, inset, rows, times } from "../../../layout/box";
import { scorerRoom } from "../../../layout/lists";
import { rectangle, svgPath } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { halo } from "../../../styles/programme/engravings";
import { page } from "../../../styles/programme/page";
import { scorerRuns, scoreTable } from "../../../styles/programme/parts";
import { headline, italic } from "../../../styles/programme/type";

export function telegram(sheet: Sheet, live: ScoreCopy): void {
  const { ink, paper, spot } = sheet.colors;
  const letter = page(sheet, live.label("latest"), live.kicker);
  const [head, table, scorers] = rows(inset(letter, 62, 58), [370, 400, Math.max(50, scorerRoom(live, 70, 200))], 30);
  const [words, corner] = columns(head, [2.5, 1], 20);
  const [title, note] = rows(words, [3.4, 1], 10);
  const stamp = { ...corner, h: Math.min(corner.h, corner.w * 1.2) };
  sheet.stroke(rectangle(inset(letter, 12)), ink, 24, { dash: "44 76", square: true });
  sheet.stroke(rectangle(inset(letter, 12)), spot, 24, { dash: "0 60 44 16", square: true });
  sheet.stroke(rectangle(letter) + rectangle(inset(letter, 24)), ink, 1.5);
  headline(sheet, live.headline, title, { align: "start", size: 260 });
  italic(sheet, live.note ?? live.date, note, { align: "start", size: 66 });
  sheet.rect(stamp, ink);
  sheet.dots(rectangle(stamp), paper, 12, 20);
  halo(sheet, stamp, rectangle(inset(stamp, 18)));
  ball(sheet, inset(stamp, 40), paper, ink);
  sheet.stroke(
    times(4, (wave) => svgPath`M${stamp.x - 10} ${bottomOf(stamp) - 20 + wave * 16}q28-18 56 0t56 0t56 0t56 0`).join(
      "",
    ),
    ink,
    2.5,
  );
  scoreTable(sheet, live, table);
  scorerRuns(sheet, live, scorers);
}
