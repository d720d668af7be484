import { ball } from "../../../art/ball";
import type { ScoreCopy } from "../../../copy/score";
import { around, bottomOf, boxAt, inset, partOf, pointIn, rows, spread } from "../../../layout/box";
import { circle, polygon, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { hatching, plate, turf } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, highlight, page } from "../../../styles/programme/page";
import { headline, ruledAside, serif } from "../../../styles/programme/type";

export function scoreboard(sheet: Sheet, live: ScoreCopy): void {
  const { ink, paper } = sheet.colors;
  const [title, scene, note] = rows(page(sheet, live.label("latest"), live.kicker, FRAMES_PHOTO), [160, 860, 64], 20);
  const [roof, board] = rows(partOf(scene, 0.07, 0.04, 0.86, 0.78), [1, 4.2]);
  const [names, plates] = rows(inset(board, 30, 26), [1, 2.3], 16);
  headline(sheet, live.headline, title, { lines: 1 });
  plate(sheet, scene, () => {
    hatching(sheet, partOf(scene, 0, 0, 1, 0.86));
    turf(sheet, partOf(scene, 0, 0.9, 1, 0.1));
  });
  for (const x of [0.14, 0.82])
    sheet.outlined(rectangle(boxAt(board.x + board.w * x, bottomOf(board), 32, scene.h * 0.14)), ink, paper, 4);
  sheet.outlined(rectangle(board), ink, paper, 6);
  sheet.outlined(
    polygon([pointIn(roof, -0.04, 1), pointIn(roof, 0.5, 0), pointIn(roof, 1.04, 1)]),
    sheet.colors.spot,
    ink,
    6,
  );
  ball(sheet, around(pointIn(roof, 0.5, 0.58), roof.h * 0.62), paper, ink);
  for (const [side, cell] of spread(names, live.sides, { gap: 44 }))
    serif(sheet, side.name, cell, { color: paper, size: 52, lines: 3 });
  for (const [side, cell] of spread(plates, live.sides, { gap: 44 })) {
    sheet.fill(rectangle(cell, 10), side.ours ? highlight(sheet) : paper);
    sheet.fill([0.12, 0.88].map((x) => circle([cell.x + cell.w * x, cell.y + 22], 8)).join(""), ink);
    serif(sheet, side.score, inset(cell, 30, cell.h * 0.14));
  }
  ruledAside(sheet, live.note ?? live.date, note);
}
