import { crowd } from "../../../art/field";
import { trophy } from "../../../art/honours";
import { bunting } from "../../../art/party";
import type { NoticeCopy } from "../../../copy/match";
import { partOf, pointIn, rows } from "../../../layout/box";
import { circle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { hatching, plate, turf } from "../../../styles/programme/engravings";
import { FRAMES_PHOTO, highlight, page } from "../../../styles/programme/page";
import { factColumns } from "../../../styles/programme/parts";
import { headline, ruledAside, serif } from "../../../styles/programme/type";

export function tournament(sheet: Sheet, notice: NoticeCopy): void {
  const { ink, paper, spot } = sheet.colors;
  const body = page(sheet, notice.label("programme"), notice.club.name, FRAMES_PHOTO);
  const [title, picture, subject, note, facts] = rows(body, [140, 560, 110, 54, 150], 20);
  headline(sheet, notice.headline, title, { lines: 1 });
  plate(sheet, picture, () => {
    const [sky, field] = rows(picture, [4.4, 1]);
    hatching(sheet, sky);
    sheet.fill(circle(pointIn(picture, 0.5, 0.52), picture.h * 0.46), paper);
    turf(sheet, field);
    for (const x of [0, 0.5]) bunting(sheet, partOf(picture, x, 0, 0.5, 0.2), [ink, spot, paper], ink);
    for (const x of [0, 0.68]) crowd(sheet, partOf(picture, x, 0.56, 0.3, 0.26), ink, spot);
    trophy(sheet, partOf(picture, 0, 0.17, 1, 0.76), highlight(sheet), ink);
  });
  serif(sheet, notice.subject, subject, { size: 88, lines: 2 });
  ruledAside(sheet, notice.note, note);
  factColumns(sheet, notice, facts, "start");
}
