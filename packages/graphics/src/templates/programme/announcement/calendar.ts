import { mix, WHITE } from "../../../color/rgb";
import type { MatchCopy } from "../../../copy/match";
import { joined } from "../../../copy/wording";
import { contained, inset, moved, pointIn, rows } from "../../../layout/box";
import { rotation } from "../../../layout/matrix";
import { circle, rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { halo, plate } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, highlight, page } from "../../../styles/programme/page";
import { crestedFixture } from "../../../styles/programme/parts";
import { doubleRule, headline, italic, label, rule, serif } from "../../../styles/programme/type";

export function calendar(sheet: Sheet, match: MatchCopy): void {
  const { ink, paper } = sheet.colors;
  const body = page(sheet, match.venue ?? match.label("programme"), match.kicker, FRAMES_PHOTO);
  const [wall, title, teams, where] = rows(body, [580, 130, 270, 50], 30);
  const leaf = moved(
    contained(inset(wall, sheet.hasPhoto ? wall.h * 0.2 : 46), 0.94),
    sheet.hasPhoto ? 270 : -6,
    sheet.hasPhoto ? wall.h * 0.12 : -6,
  );
  plate(sheet, wall, () => halo(sheet, wall, rectangle(wall)));
  sheet.transformed(rotation(-3, pointIn(leaf)), () => {
    const [month, day, weekday] = rows(leaf, [1.1, 3.2, 1]);
    for (const depth of [14, 7, 0])
      sheet.outlined(rectangle(moved(leaf, depth, depth)), mix(paper, WHITE, 0.6), ink, 3);
    sheet.rect(month, ink);
    sheet.fill([0.14, 0.86].map((x) => circle(pointIn(month, x, 0.5), 10)).join(""), highlight(sheet));
    label(sheet, match.day.month, inset(month, month.w * 0.19, 10), { color: paper, size: 40 });
    serif(sheet, match.day.dayNumber, inset(day, 30, day.h * 0.1));
    rule(sheet, inset(weekday, 30), weekday.y);
    italic(sheet, joined([match.day.weekday, match.time]), inset(weekday, 24, 10), { size: 52, lines: 1 });
  });
  headline(sheet, match.headline, title, { lines: 1 });
  crestedFixture(sheet, match, teams);
  doubleRule(sheet, where, where.y - 10);
  label(sheet, match.place ?? match.tagline, moved(where, 0, 10), { size: 27, lines: 2 });
}
