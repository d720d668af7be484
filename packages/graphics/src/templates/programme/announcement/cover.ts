import type { MatchCopy } from "../../../copy/match";
import { rows } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { groundPlate } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, page } from "../../../styles/programme/page";
import { crestedFixture, factColumns } from "../../../styles/programme/parts";
import { headline } from "../../../styles/programme/type";

export function cover(sheet: Sheet, match: MatchCopy): void {
  const body = page(sheet, match.label("programme"), match.kicker, FRAMES_PHOTO);
  const [title, picture, teams, facts] = rows(body, [170, 450, 270, 150], 24);
  headline(sheet, match.headline, title, { lines: 1 });
  groundPlate(sheet, picture);
  crestedFixture(sheet, match, teams);
  factColumns(sheet, match, facts);
}
