import { ribbonShape } from "../../../art/honours";
import type { NoticeCopy } from "../../../copy/match";
import { inset, rows } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { groundPlate } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, page } from "../../../styles/programme/page";
import { factColumns } from "../../../styles/programme/parts";
import { headline, italic, serif } from "../../../styles/programme/type";

export function calledOff(sheet: Sheet, notice: NoticeCopy): void {
  const body = page(sheet, notice.label("notice"), notice.club.name, FRAMES_PHOTO);
  const [title, picture, subject, note, facts] = rows(body, [170, 480, 130, 80, 150], 22);
  headline(sheet, notice.headline, title, { lines: 1 });
  groundPlate(sheet, picture, "rain");
  serif(sheet, notice.subject, subject, { size: 62, lines: 3 });
  sheet.fill(ribbonShape(note), sheet.colors.spot);
  italic(sheet, notice.note, inset(note, 50, 8), { size: 46, color: sheet.colors.onSpot });
  factColumns(sheet, notice, facts);
}
