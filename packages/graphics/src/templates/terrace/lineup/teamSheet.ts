import { crest } from "../../../art/crest";
import { formationCells, pitchLines } from "../../../art/field";
import { WHITE } from "../../../color/rgb";
import type { LineupCopy } from "../../../copy/lineup";
import { textOf } from "../../../copy/wording";
import { boxAt, columns, inset, moved, rows, stack, takeTop } from "../../../layout/box";
import { ifAny, textList } from "../../../layout/lists";
import { polygon, polyline, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, photoOnDark, slant, storyEnds, wall } from "../../../styles/terrace/ground";
import { numberDisc, sticker, tilted } from "../../../styles/terrace/parts";
import { block, headline, smallPrint } from "../../../styles/terrace/type";

export function teamSheet(sheet: Sheet, lineup: LineupCopy): void {
  const { light, dark, tape: white } = groundsOf(sheet);
  const [main, side] = columns(frameOf(sheet), [2.05, 1], 76);
  const [title, against, list] = rows(main, [190, 70, 940], 12);
  const { h } = sheet.page;
  wall(sheet, light);
  const left = polygon([
    [0, 0],
    [740, 0],
    [670, h],
    [0, h],
  ]);
  sheet.fill(left, dark.fill);
  photoOnDark(sheet, boxAt(0, 0, 740, h), left);
  sheet.stroke(
    polyline([
      [740, 0],
      [670, h],
    ]),
    white.fill,
    14,
    { square: true },
  );
  slant(sheet, () =>
    headline(sheet, lineup.headline, moved(inset(title, 0, 36), 0, -24), dark.text, { accent: dark.second, lines: 1 }),
  );
  smallPrint(sheet, lineup.against, against, dark.second, { size: 34 });
  for (const [player, row] of stack(list, lineup.players, { max: 260 })) {
    const [number, name] = columns(inset(row, 0, row.h * 0.06), [ifAny(lineup.numbered, 1), 5.6], 22);
    const size = Math.min(row.h * 0.66, 110);
    if (row.h > 130) sheet.rect({ ...row, h: 4 }, dark.second);
    block(sheet, player.number, number, dark.second, { size, align: "end" });
    block(sheet, player.shortName, name, dark.text, { size, lines: 2 });
  }
  const [badge, board, bench] = rows(moved(side, 14, 0), [300, 480, ifAny(lineup.bench, 330)], 44);
  crest(sheet, lineup.club, inset(badge, 30, 0));
  tilted(sheet, 3, board, () => {
    sticker(sheet, rectangle(board), dark.fill);
    sheet.stroke(pitchLines(inset(board, 14)), WHITE, 2, { opacity: 0.5 });
    for (const [player, cell] of formationCells(
      inset(board, 14, 20),
      lineup.lines,
      lineup.players.length > 7 ? 58 : 80,
    ))
      numberDisc(sheet, player, inset(cell, 2));
  });
  if (lineup.bench)
    tilted(sheet, 3, bench, () => {
      const [heading, names] = takeTop(inset(bench, 20), 36, 10);
      sticker(sheet, rectangle(bench), dark.fill);
      block(sheet, lineup.label("bench"), heading, dark.second, { size: 28 });
      textList(sheet, textOf(lineup.bench).split(" · "), names, { font: "outfit", color: dark.text, size: 34 });
    });
  storyEnds(sheet, { ...dark, second: sheet.colors.deep });
}
