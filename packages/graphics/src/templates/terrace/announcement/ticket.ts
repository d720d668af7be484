import { ball } from "../../../art/ball";
import { WHITE } from "../../../color/rgb";
import type { MatchCopy } from "../../../copy/match";
import { bottomOf, boxAt, columns, inset, partOf, rightOf, rows, times } from "../../../layout/box";
import { across, noise, rectangle, svgPath } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { frameOf, groundsOf, halftone, photoOnDark, storyEnds, stripedWall } from "../../../styles/terrace/ground";
import { fixture, sticker, tilted } from "../../../styles/terrace/parts";
import { block, headline, tag } from "../../../styles/terrace/type";

export function ticket(sheet: Sheet, match: MatchCopy): void {
  const { light, dark } = groundsOf(sheet);
  const paper = inset(frameOf(sheet), 56, 30);
  const [main, stub] = rows(paper, [3.1, 1]);
  stripedWall(sheet, dark);
  photoOnDark(sheet, sheet.page);
  storyEnds(sheet, dark);
  tilted(sheet, -3, paper, () => {
    const notched = svgPath`M${paper.x} ${paper.y}h${paper.w}V${stub.y - 30}a30 30 0 0 0 0 60V${bottomOf(paper)}H${paper.x}V${stub.y + 30}a30 30 0 0 0 0-60Z`;
    sticker(sheet, notched, light.fill, WHITE, 8);
    sheet.clipped(notched, () => {
      halftone(sheet, partOf(main, 0, 0, 1, 0.4), light.dots, "up");
      sheet.rect(stub, WHITE);
    });
    sheet.stroke(across(inset(stub, 44), stub.y), dark.fill, 6, { dash: "18 14", square: true });
    const [top, title, teams] = rows(inset(main, 48, 40), [60, 360, 330], 28);
    tag(sheet, match.kicker, top, dark);
    const { lastLine } = headline(sheet, match.headline, title, light.text, { stacked: true });
    const room = rightOf(title) - rightOf(lastLine) - 24;
    if (room > 110) ball(sheet, boxAt(rightOf(lastLine) + 24, lastLine.y, room, lastLine.h + 10), WHITE, dark.fill);
    fixture(sheet, match, teams, light);
    const [details, code] = columns(inset(stub, 48, 40), [2.7, 1], 30);
    const [when, where] = rows(details, [1.3, 1], 8);
    block(sheet, match.when, when, dark.fill, { size: 72 });
    block(sheet, match.place ?? match.venue ?? match.tagline, where, dark.fill, { size: 36, lines: 2 });
    sheet.fill(
      times(18, (bar) => rectangle(partOf(code, bar / 18, 0, (0.2 + noise(bar, 3) * 0.65) / 18, 1))).join(""),
      dark.fill,
    );
  });
}
