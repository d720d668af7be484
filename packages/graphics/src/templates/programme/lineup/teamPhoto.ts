import type { LineupCopy } from "../../../copy/lineup";
import {
  bottomOf,
  boxAt,
  chunks,
  columns,
  inset,
  moved,
  partOf,
  pointIn,
  rows,
  spread,
  stack,
} from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { down } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { hatching, plate, sun, teamRank, turf } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, page } from "../../../styles/programme/page";
import { benchLine } from "../../../styles/programme/parts";
import { headline, italic, ruledAside, serif } from "../../../styles/programme/type";

export function teamPhoto(sheet: Sheet, lineup: LineupCopy): void {
  const body = page(sheet, lineup.club.name, lineup.when, FRAMES_PHOTO);
  const [title, against, picture, names, bench] = rows(
    body,
    [120, 50, 520, Math.max(150, 72 * Math.ceil(lineup.players.length / 3)), ifAny(lineup.bench, 108)],
    18,
  );
  const count = lineup.players.length;
  const back = count > 5 ? Math.floor(count / 2) : 0;
  headline(sheet, lineup.headline, title, { lines: 1 });
  ruledAside(sheet, lineup.against, against);
  plate(sheet, picture, () => {
    hatching(sheet, picture);
    sun(sheet, pointIn(picture, 0.5, 0.62), picture.h * 0.56);
    turf(sheet, partOf(picture, 0, 0.62, 1, 0.38));
    const height = back ? Math.min(picture.h * 0.54, 280) : Math.min(picture.h * 0.75, 1150 / count);
    const front = boxAt(picture.x + 20, bottomOf(picture) - height * 0.9, picture.w - 40, height * 0.9);
    teamRank(sheet, moved(inset(front, 72, 0), 0, -height * 0.68), back);
    teamRank(sheet, front, lineup.players.length - back, lineup.players[0]?.keeper ? 0 : -1);
  });
  const lists = chunks(lineup.players, Math.ceil(lineup.players.length / 3));
  for (const [players, column, index] of spread(names, lists, { gap: 36 })) {
    if (index) sheet.stroke(down(column, column.x - 18), sheet.colors.ink, 1.5);
    for (const [player, row] of stack(column, players, { max: names.h / (lists[0]?.length ?? 1), align: "start" })) {
      const [number, name] = columns(inset(row, 0, 2), [ifAny(lineup.numbered, 1), 5], 12);
      italic(sheet, player.number, number, { size: 38, align: "end" });
      serif(sheet, player.shortName, name, {
        size: count > 6 ? 40 : 56,
        lines: 2,
        align: lineup.numbered ? "start" : "middle",
      });
    }
  }
  benchLine(sheet, lineup, bench);
}
