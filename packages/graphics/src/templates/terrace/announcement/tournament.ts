import { ball } from "../../../art/ball";
import { crest } from "../../../art/crest";
import { trophy } from "../../../art/honours";
import { confetti } from "../../../art/party";
import { WHITE } from "../../../color/rgb";
import type { NoticeCopy } from "../../../copy/match";
import { around, boxAt, fullWidth, partOf, pointIn, rightOf, rows } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { groundsOf, lowerField, photoOnDark, RISE, raysWall, storyEnds } from "../../../styles/terrace/ground";
import { block, footer, masthead, tape, tapeRows, withFooter } from "../../../styles/terrace/type";

export function tournament(sheet: Sheet, notice: NoticeCopy): void {
  const { light, dark } = groundsOf(sheet);
  const [body, foot] = withFooter(sheet);
  const [title, stage, band, details] = tapeRows(body, [390, 400, 120, 140]);
  const cup = boxAt(560, stage.y - title.h * 0.36, 480, stage.h + title.h * 0.36 - 10);
  raysWall(sheet, dark, pointIn(cup));
  photoOnDark(sheet, fullWidth(0, band.y + RISE));
  const [words] = rows(title, [1, 0.1]);
  const { lastLine } = masthead(sheet, notice.club.name, notice.headline, words, dark);
  confetti(sheet, partOf(stage, 0, 0.1, 1, 0.9), [light.fill, WHITE], 40);
  trophy(
    sheet,
    rightOf(lastLine) < cup.x ? cup : { ...cup, y: stage.y - 50, h: stage.h + 40 },
    light.fill,
    sheet.colors.deep,
  );
  ball(sheet, around([470, band.y - stage.h * 0.17], stage.h * 0.5), WHITE, sheet.colors.deep);
  crest(sheet, notice.club, partOf(stage, 0, 0.2, 0.28, 0.75));
  lowerField(sheet, light, band.y);
  tape(sheet, notice.subject, undefined, band);
  const [when, note] = rows(details, [2, 1], 10);
  block(sheet, notice.when, when, light.text, { size: 90 });
  block(sheet, notice.note, note, light.text, { size: 34, lines: 2 });
  footer(sheet, notice.place, notice.hashtags, foot, dark);
  storyEnds(sheet, light);
}
