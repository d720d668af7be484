import { crest } from "../../../art/crest";
import { WHITE } from "../../../color/rgb";
import type { MatchCopy } from "../../../copy/match";
import { around, bottomOf, inset, moved, rows, spread } from "../../../layout/box";
import { ifAny } from "../../../layout/lists";
import { leaning, oval, polyline } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { glowingLine } from "../../../styles/floodlight/parts";
import { stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline, kicker, label } from "../../../styles/floodlight/type";

export function versus(sheet: Sheet, match: MatchCopy): void {
  const { accent, glow } = sheet.colors;
  const [top, title, duel, when, where] = rows(
    frameOf(sheet),
    [50, 190, 640, 130, ifAny(match.place ?? match.venue, 44)],
    26,
  );
  stadium(sheet, { horizon: when.y - 20 });
  kicker(sheet, match.kicker, top);
  headline(sheet, match.headline, title, { lines: 1 });
  const halves = spread(duel, match.sides, { gap: 16 });
  for (const [side, half, index] of halves) {
    const slab = moved(inset(half, -34, 0), index ? -4 : 4, 0);
    sheet.fill(
      leaning(slab, 70),
      sheet.linear([
        [0, side.ours ? glow : WHITE, side.ours ? 0.9 : 0.16],
        [1, sheet.colors.night, 0.85],
      ]),
    );
    sheet.stroke(leaning(slab, 70), side.ours ? accent : WHITE, 2.5, { opacity: 0.7 });
    const [badge, name] = rows(inset(half, 44, 44), [3, 1.3], 30);
    crest(sheet, side, inset(moved(badge, index ? 30 : -4, 0), 40, 0));
    display(sheet, side.name, moved(inset(name, 8, 0), index ? -10 : -22, 0), { size: 64, lines: 3 });
  }
  glowingLine(
    sheet,
    polyline([
      [579, duel.y - 8],
      [501, bottomOf(duel) + 8],
    ]),
    6,
  );
  const medal = around([546, duel.y + duel.h * 0.42], 128);
  sheet.outlined(oval(medal), sheet.colors.night, accent, 5);
  headline(sheet, match.label("vs"), inset(medal, 30), { color: accent });
  headline(sheet, match.when, inset(when, 0, 10), { lines: 1 });
  label(sheet, match.place ?? match.venue, where, { size: 32 });
}
