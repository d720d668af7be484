import { figure } from "../../../art/figure";
import { confetti } from "../../../art/party";
import { WHITE } from "../../../color/rgb";
import type { MatchCopy } from "../../../copy/match";
import { bottomOf, boxAt, fullWidth, partOf, pointIn, rows } from "../../../layout/box";
import { rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { figureLook, fixture, flanked, plate } from "../../../styles/floodlight/parts";
import { fadeOut, haze, stadium } from "../../../styles/floodlight/stadium";
import { frameOf, headline, kicker } from "../../../styles/floodlight/type";

export function teamSpirit(sheet: Sheet, match: MatchCopy): void {
  const { accent, beam, night } = sheet.colors;
  const [top, title, team, tagline, teams] = rows(frameOf(sheet), [44, 360, 440, 80, 200], 24);
  stadium(sheet, { ownPhoto: true });
  kicker(sheet, match.date, top);
  headline(sheet, match.headline, title);
  const scene = fullWidth(team.y, pointIn(tagline)[1]);
  if (sheet.hasPhoto) sheet.photo(scene);
  else
    sheet.clipped(rectangle(fullWidth(0, bottomOf(scene))), () => {
      haze(sheet, pointIn(team, 0.5, 0.8), 460, beam, 0.55);
      confetti(sheet, partOf(scene, 0, 0, 1, 0.5), [accent, WHITE], 44);
      for (const place of [-2, 2, -1, 1, 0]) {
        const w = team.h * (0.92 - Math.abs(place) * 0.1);
        figure(
          sheet,
          boxAt(540 + place * 205 - w / 2, team.y + Math.abs(place) * team.h * 0.1, w, 0),
          { ...figureLook(sheet), mate: place + 2 },
          place ? undefined : match.club,
        );
      }
    });
  fadeOut(sheet, partOf(scene, 0, 0.7, 1, 0.3));
  sheet.rect(
    fullWidth(bottomOf(scene) - 1, bottomOf(teams) + 70),
    sheet.linear([
      [0, night],
      [1, night, 0],
    ]),
  );
  plate(sheet, match.tagline, undefined, tagline);
  fixture(sheet, match, flanked(sheet, match.sides, teams, 140));
}
