import { formationCells, mownStripes, pitchLines } from "../../../art/field";
import { WHITE } from "../../../color/rgb";
import type { LineupCopy } from "../../../copy/lineup";
import { columns, inset, pointIn, rightOf, rows, stack } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { svgPath } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { page } from "../../../styles/programme/page";
import { benchLine, crestedHeadline, numberDisc } from "../../../styles/programme/parts";
import { italic, label, rule, serif } from "../../../styles/programme/type";

export function rollCall(sheet: Sheet, lineup: LineupCopy): void {
  const { ink, paper } = sheet.colors;
  const [title, against, body, bench] = rows(
    page(sheet, lineup.club.name, lineup.when),
    [140, 56, 790, ifAny(lineup.bench, 112)],
    14,
  );
  const [list, side] = columns({ ...body, y: body.y + 16, h: body.h - 20 }, [1.05, 1], 44);
  const [board, caption] = rows(side, [13, ifAny(lineup.formation, 1)], 8);
  crestedHeadline(sheet, lineup, title);
  italic(sheet, lineup.against, against, { align: "start" });
  rule(sheet, body, body.y);
  const even = sheet.evenSize(
    lineup.players.map((player) => player.name),
    { ...list, w: list.w * 0.84, h: (0.92 * list.h) / (lineup.players.length + 0.7 * lineup.lines.length) },
    { font: "serif", color: ink, size: lineup.players.length > 7 ? 42 : 76 },
  );
  rows(
    list,
    lineup.lines.map((line) => 0.7 + line.players.length),
  ).forEach((group, index) => {
    const { title: line, players = [] } = lineup.lines[index] ?? {};
    const [heading, names] = rows(group, [0.7, players.length]);
    const word = label(sheet, line, heading, { align: "start", size: 20, valign: "middle" });
    sheet.stroke(svgPath`M${rightOf(word) + 14} ${pointIn(heading)[1]}H${rightOf(heading)}`, ink, 1);
    for (const [player, row] of stack(names, players)) {
      const [number, name] = columns(row, [ifAny(lineup.numbered, 1), 7], 16);

      italic(sheet, player.number, number, { size: Math.min(even, 52), align: "end" });
      serif(sheet, player.name, name, { size: even, align: "start" });
    }
  });
  sheet.rect(board, ink);
  sheet.fill(mownStripes(board, 10), WHITE, 0.06);
  sheet.stroke(pitchLines(inset(board, 18)), paper, 2, { opacity: 0.6 });
  for (const [player, cell] of formationCells(inset(board, 18, 26), lineup.lines, lineup.players.length > 7 ? 72 : 96))
    numberDisc(sheet, player, inset(cell, 4));
  italic(sheet, lineup.formation, caption, { size: 34 });
  benchLine(sheet, lineup, bench);
}
