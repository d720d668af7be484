import { crest } from "../../../art/crest";
import type { CardCopy } from "../../../copy/player";
import { joined } from "../../../copy/wording";
import { around, bottomOf, boxAt, rows, spread } from "../../../layout/box";
import type { Stop } from "../../../layout/canvas";
import { textList } from "../../../layout/lists";
import { fitting } from "../../../layout/matrix";
import { rectangle } from "../../../layout/paths";
import type { Sheet } from "../../../layout/sheet";
import { glowingLine, playerName, portrait, statBlock } from "../../../styles/floodlight/parts";
import { fadeOut, stadium } from "../../../styles/floodlight/stadium";
import { DISPLAY, frameOf, headline, label } from "../../../styles/floodlight/type";

const OUTLINE =
  "M0-553C50-513 140-497 220-509C230-469 270-443 332-441V357C332 447 120 487 0 553C-120 487-332 447-332 357V-441C-270-443-230-469-220-509C-140-497-50-513 0-553Z";

/** On a photo it is only a tab, since a fade would cover half the face. */
function shadeBehindRating(sheet: Sheet, linesBelow: number): void {
  const { night } = sheet.colors;
  const fade: Stop[] = [
    [0, night, 0.9],
    [0.55, night, 0.7],
    [1, night, 0],
  ];
  if (sheet.hasPhoto) sheet.fill(rectangle(boxAt(-360, -410, 226, 172 + 70 * linesBelow), 22), night, 0.85);
  else sheet.rect(boxAt(-332, -553, 330, 690), sheet.linear(fade, "across"));
}

export function shield(sheet: Sheet, card: CardCopy): void {
  const { accent, night } = sheet.colors;
  const [stage, footer] = rows(frameOf(sheet), [1150, 40], 24);
  const facts = [card.shortRole ?? "", card.number && `#${card.number}`].filter(Boolean);
  stadium(sheet, { horizon: bottomOf(stage) - stage.h * 0.12, ownPhoto: true });
  sheet.transformed(fitting(stage, 680, 1116), () => {
    sheet.fill(OUTLINE, night);
    sheet.clipped(OUTLINE, () => {
      const picture = boxAt(-332, -553, 664, 690);
      portrait(sheet, card.club, picture, rectangle(picture), boxAt(-190, -490, 500, 600));
      shadeBehindRating(sheet, facts.length);
      fadeOut(sheet, boxAt(-332, -70, 664, 210));
    });
    glowingLine(sheet, OUTLINE, 10);
    headline(sheet, card.rating, boxAt(-296, -390, 150, 130), { color: accent });
    textList(sheet, facts, boxAt(-296, -246, 150, 140), { ...DISPLAY, size: 48 });
    playerName(sheet, card, boxAt(-290, 76, 580, 176));
    sheet.stroke("M-280 270H280", accent, 2, { opacity: 0.6 });
    for (const [stat, cell] of spread(boxAt(-290, 290, 580, 94), card.stats, { gap: 16 }))
      statBlock(sheet, stat.value, stat.short, cell);
    crest(sheet, card.club, around([0, 456], 92));
  });
  label(sheet, joined([card.club.name, card.season]), footer);
}
