import { minuteText, type ResultCopy } from "../../../copy/score";
import { type Box, bottomOf, columns, pointIn, rows, spread } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { across, circle, svgPath } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { grandstand } from "../../../styles/programme/engravings";
import { page } from "../../../styles/programme/page";
import { scorerRuns, scoreTable } from "../../../styles/programme/parts";
import { headline, label, serif } from "../../../styles/programme/type";

/** More goals than this would crowd the line's labels. */
const MOST_LABELS = 8;

function goalLine(sheet: Sheet, { goals }: ResultCopy, box: Box): void {
  const { ink, paper, spot } = sheet.colors;
  const [above, axis, below] = rows(box, [3, 1.5, 3]);
  const y = pointIn(axis)[1];
  sheet.stroke(across(axis, y), ink, 2.5);
  sheet.stroke(across(axis, y), ink, 14, { dash: "1.5 48.6", square: true });
  for (const [goal, cell] of spread(axis, goals)) {
    const [x] = pointIn(cell);
    const row = goal.home ? above : below;
    const [name, minute] = rows({ ...row, x: cell.x + 4, w: cell.w - 8 }, [ifAny(goal.scorer, 1.6), 1]);
    sheet.stroke(svgPath`M${x} ${y}V${goal.home ? axis.y : bottomOf(axis)}`, ink, 1.5);
    sheet.outlined(circle([x, y], 15), goal.ours ? spot : paper, ink, 3);
    serif(sheet, goal.scorer, name, { size: 42, lines: 2 });
    label(sheet, minuteText(goal.minute), minute, { size: 27, tracking: 0.04 });
  }
}

export function timeline(sheet: Sheet, result: ResultCopy): void {
  const { goals } = result;
  const [title, table, heading, story] = rows(page(sheet, result.headline, result.kicker), [320, 390, 44, 290], 26);
  const [left, right] = columns(heading, [1, 2], 20);
  const lettered = goals.length <= MOST_LABELS && goals.every((goal) => goal.scorer.length * goals.length <= 64);
  headline(sheet, result.tagline, title, { align: "start", size: 160 });
  scoreTable(sheet, result, table);
  label(sheet, goals.length ? result.label("goals") : result.date, left, { align: "start" });
  label(sheet, result.note ?? result.place, right, { align: "end", lines: 2 });
  if (!result.sides.some((side) => side.scorers.length)) grandstand(sheet, story);
  else if (lettered) goalLine(sheet, result, story);
  else scorerRuns(sheet, result, story);
}
