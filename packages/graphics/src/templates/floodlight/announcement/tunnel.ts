import { figure } from "../../../art/figure";
import type { MatchCopy } from "../../../copy/match";
import { bottomOf, boxAt, fullWidth, inset, pointIn, rows, times } from "../../../layout/box";
import { leaning, rectangle, svgPath } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { figureLook, fixture, flanked, glowingLine, pane, plate } from "../../../styles/floodlight/parts";
import { centreSpot, fadeOut, haze } from "../../../styles/floodlight/stadium";
import { frameOf, headline, label } from "../../../styles/floodlight/type";

export function tunnel(sheet: Sheet, match: MatchCopy): void {
  const { night, beam, glow } = sheet.colors;
  const [top, view, title, teams, details] = rows(frameOf(sheet), [40, 500, 250, 190, 88], 26);
  const scene = fullWidth(0, bottomOf(title));
  const [x, y] = pointIn(view, 0.5, 0.55);
  sheet.rect(sheet.page, night);
  if (sheet.hasPhoto) sheet.photo(scene);
  else
    sheet.clipped(rectangle(scene), () => {
      haze(sheet, [x, y], 900, glow, 0.95);
      haze(sheet, [x, y], 380, beam, 0.9);
      for (const step of times(6, Number)) {
        const r = view.h * 0.42 * 1.3 ** step;
        glowingLine(
          sheet,
          svgPath`M${x - r} ${y + r * 2}V${y - r * 0.45}l${r * 0.45} ${-r * 0.45}h${r * 1.1}l${r * 0.45} ${r * 0.45}V${y + r * 2}`,
          3 + step * 2,
          step % 2 ? sheet.colors.accent : beam,
        );
      }
      for (const side of [-1, 1, 0]) {
        const w = view.h * (side ? 0.62 : 0.92);
        figure(
          sheet,
          boxAt(x + side * view.h * 0.52 - w / 2, view.y + view.h * (side ? 0.42 : 0.16), w, 0),
          { ...figureLook(sheet), mate: side + 4 },
          side ? undefined : match.club,
        );
      }
    });
  fadeOut(sheet, fullWidth(title.y - 170, title.y + 90));
  sheet.rect(fullWidth(title.y + 89, sheet.page.h), night);
  haze(sheet, pointIn(teams), 520, glow, 0.4);
  centreSpot(sheet);
  pane(sheet, leaning(inset(top, 150, -10)));
  label(sheet, match.kicker, inset(top, 180, 0), { size: 26 });
  headline(sheet, match.headline, title, { lines: 1 });
  fixture(sheet, match, flanked(sheet, match.sides, teams, 140));
  plate(sheet, match.when, match.place ?? match.venue, details);
}
