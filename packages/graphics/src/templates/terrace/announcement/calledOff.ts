import { WHITE } from "../../../color/rgb";
import type { NoticeCopy } from "../../../copy/match";
import { around, type Box, boxAt, fullWidth, inset, pointIn, rightOf, rows, times } from "../../../layout/box";
import { leaning, oval, rectangle, spokes } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, photoField, wall } from "../../../styles/terrace/ground";
import { sticker, teamRow, tilted } from "../../../styles/terrace/parts";
import { footer, masthead, tag, withFooter } from "../../../styles/terrace/type";

function hazardTape(sheet: Sheet, row: Box, degrees: number): void {
  const strip = inset(row, -140, row.h * 0.12);
  const lean = strip.h * 0.7;
  tilted(sheet, degrees, row, () => {
    sheet.outlined(rectangle(strip), WHITE, sheet.colors.deep, 8);
    sheet.fill(
      times(11, (index) => leaning(boxAt(strip.x + index * 120, strip.y, 60 + lean, strip.h), lean)).join(""),
      sheet.colors.deep,
    );
  });
}

export function calledOff(sheet: Sheet, notice: NoticeCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [title, band, , subject, note] = rows(body, [590, 110, 84, 220, 84], 14);
  wall(sheet, light, band.y + 60);
  const { lastLine } = masthead(sheet, notice.kicker, notice.headline, { ...title, h: title.h - 50 }, light);
  photoField(sheet, pointIn(band)[1]);
  hazardTape(sheet, inset(band, 0, -14), -8);
  const sign =
    rightOf(lastLine) < 640
      ? around(pointIn(band, 0.82, -0.15), band.h * 2.6)
      : around(pointIn(band, 0.86, 0.4), band.h * 1.8);
  sticker(sheet, oval(sign), light.fill, sheet.colors.deep, 10);
  tilted(sheet, 45, sign, () =>
    sheet.stroke(spokes(pointIn(sign), 0, sign.w * 0.32, 4), dark.fill, sign.w * 0.16, { square: true }),
  );
  teamRow(sheet, { ...notice.club, name: notice.subject }, inset(subject, 0, 14), dark.text);
  tag(sheet, notice.note, note, light);
  footer(sheet, notice.when, notice.place, foot, groundsOf(sheet).tape);
  if (sheet.isStory) for (const y of [70, 1700]) hazardTape(sheet, fullWidth(y, y + 110), -8);
}
