import { crest } from "../../../art/crest";
import type { LineupCopy } from "../../../copy/lineup";
import { columns, inset, rows, stack } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { down, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { highlight, page } from "../../../styles/programme/page";
import { benchLine } from "../../../styles/programme/parts";
import { headline, italic, label, rule, serif } from "../../../styles/programme/type";

export function teamSheet(sheet: Sheet, lineup: LineupCopy): void {
  const { ink, paper, spot, onSpot } = sheet.colors;
  const [form, bench] = rows(page(sheet, lineup.label("teamSheet"), lineup.when), [1030, ifAny(lineup.bench, 108)], 22);
  const [head, table] = rows(form, [1, 3.9]);
  const [badge, words] = columns(inset(head, 28, head.h * 0.12), [1, 5], 28);
  const [title, against] = rows(words, [2.3, 1], 4);
  sheet.rect(head, ink);
  crest(sheet, lineup.club, badge);
  headline(sheet, lineup.headline, title, { color: paper, align: "start", lines: 1 });
  italic(sheet, lineup.against, against, { color: highlight(sheet), align: "start" });
  sheet.rect({ ...table, w: 116 }, spot);
  const entries = lineup.lines.flatMap((line) => line.players.map((player) => ({ ...player, line: line.title })));
  for (const [player, row, index] of stack(table, entries)) {
    const [number, name, line] = columns(inset(row, 16, 3), [84, 560, 170], 40);
    const size = Math.min(row.h * 0.66, 84);
    const opens = player.line !== entries[index - 1]?.line;
    serif(sheet, player.mark, number, { size, color: onSpot });
    serif(sheet, player.name, name, { size, align: "start" });
    if (opens) label(sheet, player.line, line, { align: "end", size: 20 });
    rule(sheet, row, row.y, opens ? 3 : 1);
  }
  sheet.stroke(rectangle(form) + down(table, table.x + 116), ink, 3);
  benchLine(sheet, lineup, bench);
}
