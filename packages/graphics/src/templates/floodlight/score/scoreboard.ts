import { WHITE } from "../../../color/rgb";
import type { ScoreCopy } from "../../../copy/score";
import { bottomOf, boxAt, inset, pointIn, rows, spread, times } from "../../../layout/box";
import { across, circle, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { faceOff, glowingLine, pane, plate, sideColor } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { frameOf, headline, kicker } from "../../../styles/floodlight/type";

export function scoreboard(sheet: Sheet, live: ScoreCopy): void {
  const { night, accent, beam } = sheet.colors;
  const [top, title, board, note] = rows(frameOf(sheet), [44, 270, 720, 96], 38);
  stadium(sheet, { horizon: bottomOf(board) + 14 });
  kicker(sheet, live.kicker, top);
  headline(sheet, live.headline, title, { lines: 1 });
  for (const x of [0.16, 0.8]) sheet.rect(boxAt(board.x + board.w * x, bottomOf(board), 36, 38), beam, 0.4);
  sheet.fill(rectangle(board, 22), night);
  sheet.dots(
    times(board.h / 16 - 1.5, (row) => across(inset(board, 18), board.y + 18 + row * 16)).join(""),
    WHITE,
    5,
    16,
    0.08,
  );
  glowingLine(sheet, rectangle(board, 22), 5);
  const [digits, teams] = rows(inset(board, 36), [3, 2], 24);
  for (const [side, cell] of spread(digits, live.sides, { gap: 80 })) {
    pane(sheet, rectangle(cell, 12));
    headline(sheet, side.score, inset(cell, 30), { color: sideColor(sheet, side) });
    sheet.stroke(across(cell, pointIn(cell)[1]), night, 4, { square: true });
  }
  sheet.fill(circle(pointIn(digits, 0.5, 0.36), 14) + circle(pointIn(digits, 0.5, 0.64), 14), accent);
  faceOff(sheet, live.sides, teams, 80);
  plate(sheet, live.note ?? live.date, undefined, note);
}
