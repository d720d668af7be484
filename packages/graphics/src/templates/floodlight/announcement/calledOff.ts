import { crest } from "../../../art/crest";
import { rain } from "../../../art/field";
import type { NoticeCopy } from "../../../copy/match";
import { bottomOf, boxAt, fullWidth, inset, pointIn, rows, times } from "../../../layout/box";
import { across, leaning } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { stadium } from "../../../styles/floodlight/stadium";
import { display, frameOf, headline, label } from "../../../styles/floodlight/type";

export function calledOff(sheet: Sheet, notice: NoticeCopy): void {
  const { accent, night, beam } = sheet.colors;
  const [badge, title, tape, subject, when] = rows(frameOf(sheet), [130, 600, 130, 130, 60], 34);
  stadium(sheet, { horizon: tape.y + tape.h / 2, lightsOff: true });
  sheet.stroke(rain(sheet.page, 150), beam, 2, { opacity: 0.2 });
  crest(sheet, notice.club, badge);
  headline(sheet, notice.headline, title, { stacked: true });
  const band = fullWidth(tape.y, bottomOf(tape));
  sheet.rect(band, accent);
  const hatching = [band.y, bottomOf(band) - 16].flatMap((y) =>
    times(23, (index) => leaning(boxAt(index * 48 - 10, y, 40, 16), 16)),
  );
  sheet.fill(hatching.join(""), night);
  display(sheet, notice.note, inset(tape, 0, 26), { color: night, size: 62, lines: 2 });
  display(sheet, notice.subject, subject, { size: 60, lines: 3 });
  const date = label(sheet, notice.when, when, { size: 40 });
  sheet.stroke(across(inset(date, -20), pointIn(when)[1]), accent, 3);
}
