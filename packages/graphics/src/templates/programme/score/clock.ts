import { mix, WHITE } from "../../../color/rgb";
import type { ScoreCopy } from "../../../copy/score";
import { around, partOf, rows } from "../../../layout/box";
import { combined, fitting, placement, rotation } from "../../../layout/matrix";
import { arc, circle, polar, polygon, spokes } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { fineLines, page } from "../../../styles/programme/page";
import { faceOff } from "../../../styles/programme/parts";
import { headline, italic, label, serif } from "../../../styles/programme/type";

export function clock(sheet: Sheet, live: ScoreCopy): void {
  const { ink, paper, spot } = sheet.colors;
  const [title, watch, teams] = rows(page(sheet, live.label("latest"), live.kicker), [150, 730, 200], 14);
  headline(sheet, live.headline, title, { lines: 1 });
  fineLines(sheet, partOf(watch, 0, 0.26, 1, 0.6));
  sheet.transformed(combined(fitting(watch, 700, 760), placement([0, 50])), () => {
    sheet.outlined(`${circle([0, -384], 42)}${circle([0, 0], 338)}`, paper, paper, 14);
    sheet.stroke(circle([0, -384], 40), ink, 9);
    for (const degrees of [-42, 0, 42])
      sheet.transformed(rotation(degrees, [0, 0]), () => sheet.fill("M-14-320v-28h-18v-28h64v28h-18v28Z", ink));
    sheet.outlined(circle([0, 0], 318), mix(paper, WHITE, 0.6), ink, 18);
    sheet.stroke(arc([0, 0], 274, live.progress), spot, 52, { square: true });
    sheet.stroke(spokes([0, 0], 280, 300, 60) + circle([0, 0], 300) + circle([0, 0], 248), ink, 2);
    sheet.stroke(spokes([0, 0], 256, 300, 12), ink, 6, { square: true });
    sheet.fill(
      polygon([
        polar([0, 0], 250, live.progress),
        polar([0, 0], 218, live.progress - 0.014),
        polar([0, 0], 218, live.progress + 0.014),
      ]),
      ink,
    );
    label(sheet, live.date, around([0, -160], 240, 34));
    serif(sheet, live.score, around([0, -14], 410, 200));
    italic(sheet, live.note, around([0, 140], 300, 76), { size: 48 });
  });
  faceOff(sheet, live.sides, { ...teams, y: teams.y - 50, h: teams.h + 50 }, 260);
}
