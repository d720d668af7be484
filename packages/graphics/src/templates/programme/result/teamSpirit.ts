import { ball } from "../../../art/ball";
import { bunting } from "../../../art/party";
import type { MatchCopy } from "../../../copy/match";
import { around, partOf, pointIn, rows } from "../../../layout/box";
import { rectangle, svgPath } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { halo, plate, teamRank } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, page } from "../../../styles/programme/page";
import { crestedFixture } from "../../../styles/programme/parts";
import { headline, ruledAside } from "../../../styles/programme/type";

export function teamSpirit(sheet: Sheet, match: MatchCopy): void {
  const { ink, paper } = sheet.colors;
  const [title, picture, tagline, teams] = rows(
    page(sheet, match.label("report"), match.date, FRAMES_PHOTO),
    [160, 580, 64, 250],
    22,
  );
  const { x, y, w, h } = picture;
  headline(sheet, match.headline, title, { lines: 1 });
  plate(
    sheet,
    picture,
    () => {
      halo(sheet, picture, rectangle(picture));
      bunting(sheet, partOf(picture, 0, 0.08, 1, 0.24), [ink, paper], ink);
      teamRank(sheet, partOf(picture, 0.02, 0.52, 0.96, 0.48), 4);
      ball(sheet, around(pointIn(picture, 0.5, 0.48), h * 0.17), paper, ink);
    },
    svgPath`M${x} ${y + h}V${y + h * 0.3}Q${x + w / 2} ${y - h * 0.3} ${x + w} ${y + h * 0.3}V${y + h}Z`,
  );
  ruledAside(sheet, match.tagline, tagline);
  crestedFixture(sheet, match, teams);
}
