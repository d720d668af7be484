import { ball } from "../../../art/ball";
import { crest } from "../../../art/crest";
import { ribbonShape } from "../../../art/honours";
import type { MatchCopy } from "../../../copy/match";
import { columns, inset, rows } from "../../../layout/box";
import type { Sheet } from "../../../layout/sheet";
import { FRAMES_PHOTO, highlight, inkCartouche, page } from "../../../styles/programme/page";
import { fixture } from "../../../styles/programme/parts";
import { headline, label, serif, starRule } from "../../../styles/programme/type";

export function playbill(sheet: Sheet, match: MatchCopy): void {
  const { paper, ink } = sheet.colors;
  const card = page(sheet, match.venue ?? match.label("programme"), match.kicker, FRAMES_PHOTO);
  const [crests, title, teams, stars, when, where] = rows(inset(card, 56, 48), [170, 110, 440, 30, 110, 56], 16);
  const [left, emblem, right] = columns(inset(crests, 130, 0), [1, 0.8, 1], 40);
  inkCartouche(sheet, card);
  crest(sheet, match.sides[0], left);
  ball(sheet, inset(emblem, 14), paper, ink);
  crest(sheet, match.sides[1], right);
  headline(sheet, match.headline, title, { font: "italic", color: highlight(sheet), lines: 1 });
  fixture(sheet, match, teams, paper, 112);
  starRule(sheet, stars, highlight(sheet));
  sheet.fill(ribbonShape(inset(when, -20, 6)), highlight(sheet));
  serif(sheet, match.when, inset(when, 40, when.h * 0.18), { size: 70 });
  label(sheet, match.place ?? match.tagline, where, { color: paper, size: 28, lines: 2 });
}
