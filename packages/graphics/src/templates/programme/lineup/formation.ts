import { crest } from "../../../art/crest";
import { formationCells, mownStripes, pitchLines } from "../../../art/field";
import { shirt } from "../../../art/figure";
import { mix } from "../../../color/rgb";
import type { LineupCopy } from "../../../copy/lineup";
import { bottomOf, boxAt, inset, rightOf, rows } from "../../../layout/box";
import { ifAny, tokenRows } from "../../../layout/lists";
import { rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { page } from "../../../styles/programme/page";
import { benchLine } from "../../../styles/programme/parts";
import { headline, italic, ruledAside, serif } from "../../../styles/programme/type";

export function formation(sheet: Sheet, lineup: LineupCopy): void {
  const { ink, paper, spot, onSpot } = sheet.colors;
  const [title, against, field, bench] = rows(
    page(sheet, lineup.club.name, lineup.when),
    [110, 50, 860, ifAny(lineup.bench, 108)],
    14,
  );
  const lawn = mix(paper, ink, 0.07);
  headline(sheet, lineup.headline, title, { lines: 1 });
  ruledAside(sheet, lineup.against, against);
  sheet.fill(mownStripes(field, 10), lawn);
  sheet.stroke(pitchLines(field), ink, 2, { opacity: 0.3 });
  sheet.stroke(rectangle(field), ink, 3.5);
  for (const [player, cell] of formationCells(inset(field, 6, 10), lineup.lines, 300)) {
    const [top, name] = tokenRows(inset(cell, 4, cell.h * 0.04));
    const back = shirt(sheet, top, player.keeper ? ink : spot, player.keeper ? spot : ink, ink);
    serif(sheet, player.mark, inset(back, 0, back.h * 0.2), { color: player.keeper ? paper : onSpot });
    serif(sheet, player.shortName, name, { size: name.h * 0.82, lines: 2 });
  }
  crest(sheet, lineup.club, boxAt(field.x + 22, bottomOf(field) - 116, 84, 96));
  italic(sheet, lineup.formation, boxAt(rightOf(field) - 180, bottomOf(field) - 70, 156, 50), {
    align: "end",
    lines: 1,
  });
  benchLine(sheet, lineup, bench);
}
