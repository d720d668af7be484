import { crest } from "../../art/crest";
import { bust, type FigureLook, shirt } from "../../art/figure";
import { luminance, mix, WHITE } from "../../color/rgb";
import type { Badge, ClubCopy } from "../../copy/clubs";
import type { LineupCopy, PlayerCopy } from "../../copy/lineup";
import type { MatchCopy } from "../../copy/match";
import type { PersonCopy } from "../../copy/player";
import type { EntryCopy, ScheduleCopy } from "../../copy/schedule";
import type { ScoreCopy } from "../../copy/score";
import type { Copy } from "../../copy/wording";
import {
  type Align,
  around,
  type Box,
  clamp,
  columns,
  contained,
  inset,
  moved,
  pointIn,
  rows,
  spread,
} from "../../layout/box";
import { ifAny, listBelow, textList, tokenRows } from "../../layout/lists";
import { leaning, oval, rectangle, sunburst } from "../../layout/paths";
import type { Sheet } from "../../layout/sheet";
import type { TextStyle } from "../../text/fit";
import { haze, stadium } from "./stadium";
import { DISPLAY, display, frameOf, headline, kicker, LABEL, label, ruledLabel } from "./type";

/** A pane of dark glass. */
export function pane(sheet: Sheet, outline: string): void {
  const { night, glow, beam } = sheet.colors;
  sheet.fill(
    outline,
    sheet.linear([
      [0, mix(night, glow, 0.3)],
      [1, night],
    ]),
    0.9,
  );
  sheet.stroke(outline, beam, 1.5, { opacity: 0.28 });
}

export function glowingLine(sheet: Sheet, path: string, width: number, color = sheet.colors.accent): void {
  sheet.stroke(path, color, width + 34, { opacity: 0.06 });
  sheet.stroke(path, color, width + 14, { opacity: 0.14 });
  sheet.stroke(path, color, width);
}

/** The bar in the club's colour, with a main line and perhaps an aside. */
export function plate(sheet: Sheet, main: Copy | undefined, aside: Copy | undefined, row: Box): void {
  if (!main) return;
  const { accent, night } = sheet.colors;
  const bar = inset(row, aside ? 0 : row.w * 0.14, 0);
  const [left, right] = columns(inset(bar, 44, row.h * 0.13), [1, ifAny(aside, 1)], 24);
  sheet.fill(leaning(bar), accent);
  display(sheet, main, left, { color: night, size: 54, align: aside ? "start" : "middle" });
  label(sheet, aside, right, { color: night, size: 30, tracking: 0.05, align: "end", lines: 2 });
}

/** Each side's crest over its name. */
export function faceOff(sheet: Sheet, sides: ClubCopy[], box: Box, gap = 60): void {
  const cells = spread(box, sides, { gap }).map(
    ([side, cell]) => [side, ...rows(cell, [Math.max(box.h - 110, 80), 96], 14)] as const,
  );
  const style = { lines: 3, size: 54 };
  for (const [side, badge, name] of cells) {
    crest(sheet, side, badge);
    display(sheet, side.name, name, {
      ...style,
      size: sheet.evenSize(
        sides.map((each) => each.name ?? ""),
        name,
        { ...DISPLAY, ...style },
      ),
    });
  }
}

/** Both names, one over the other. */
export function fixture(sheet: Sheet, match: MatchCopy, box: Box): void {
  const [home, versus, away] = rows(box, [3, 1.5, 3], 8);
  display(sheet, match.sides[0].name, home, { size: 66, lines: 2 });
  ruledLabel(sheet, match.label("vs"), inset(versus, versus.w * 0.32, 0));
  display(sheet, match.sides[1].name, away, { size: 66, lines: 2 });
}

/** The crests left and right of the box's middle, which it returns. */
export function flanked(sheet: Sheet, sides: [Badge, Badge], row: Box, width: number): Box {
  const [left, middle, right] = columns(row, [width, row.w - 2 * width, width], 28);
  crest(sheet, sides[0], left);
  crest(sheet, sides[1], right);
  return middle;
}

export function sideColor(sheet: Sheet, side: Badge): string {
  return side.ours ? sheet.colors.accent : WHITE;
}

export function bigScore(sheet: Sheet, { sides, separator }: ScoreCopy, box: Box): void {
  const [left, dash, right] = columns(box, [5, 1, 5], box.w * 0.04);
  const size = Math.min(...sides.map((side) => sheet.evenSize([side.score], left, { ...DISPLAY, tracking: 0 })));
  headline(sheet, sides[0].score, left, { size, color: sideColor(sheet, sides[0]), align: "end" });
  headline(sheet, sides[1].score, right, { size, color: sideColor(sheet, sides[1]), align: "start" });
  const marks =
    separator === ":"
      ? [-0.16, 0.16].map((y) => moved(around(pointIn(dash), size * 0.11), 0, size * y))
      : [around(pointIn(dash), Math.min(dash.w, size * 0.24), size * 0.07)];
  for (const mark of marks) sheet.rect(mark, WHITE);
}

export function scorerColumns(sheet: Sheet, { sides }: ScoreCopy, box: Box): void {
  for (const [side, cell] of spread(box, sides, { gap: 60 })) {
    textList(sheet, side.scorers, cell, { ...LABEL, tracking: 0.06, size: 30, valign: "start" });
  }
}

export function benchLine(sheet: Sheet, lineup: LineupCopy, box: Box): void {
  if (!lineup.bench) return;
  const [title, names] = rows(box, [2, 4], 4);
  ruledLabel(sheet, lineup.label("bench"), inset(title, box.w * 0.16, 0));
  label(sheet, lineup.bench, names, { size: 30, tracking: 0.04, lines: 2 });
}

/** Our shirt with the player's number, over their name. */
export function shirtToken(sheet: Sheet, player: PlayerCopy, cell: Box): void {
  const { accent, night } = sheet.colors;
  const [top, name] = tokenRows(inset(cell, 4));
  const keeper = luminance(accent) > 0.8 ? mix(night, WHITE, 0.62) : WHITE;
  const back = shirt(sheet, top, sheet.gloss(player.keeper ? keeper : accent), night);
  display(sheet, player.mark, inset(back, 0, back.h * 0.12), { color: night });
  const style = { ...DISPLAY, size: name.h * 0.76, lines: 2 };
  const ink = sheet.measure(player.shortName, inset(name, 8, 3), style);
  sheet.fill(rectangle(around(pointIn(name), ink.w + 16, name.h), 4), night, 0.88);
  sheet.text(player.shortName, inset(name, 8, 3), style);
}

export function figureLook(sheet: Sheet): FigureLook {
  const { night, glow, accent, beam } = sheet.colors;
  return { skin: mix(night, glow, 0.2), shirt: mix(night, glow, 0.55), trim: accent, rim: mix(beam, glow, 0.3) };
}

/** The photo, or else a silhouette against the light. */
export function portrait(sheet: Sheet, club: Badge | undefined, box: Box, outline: string, silhouette = box): void {
  const { glow, beam, night } = sheet.colors;
  const head = pointIn(silhouette, 0.5, 0.34);
  if (sheet.hasPhoto) sheet.photo(box, outline);
  else
    sheet.clipped(outline, () => {
      sheet.rect(box, mix(night, glow, 0.62));
      sheet.fill(
        sunburst(head, 1100, 16),
        sheet.radial(head, box.h * 0.8, [
          [0, beam, 0.34],
          [1, beam, 0],
        ]),
      );
      haze(sheet, head, silhouette.h * 0.55, beam, 0.55);
      bust(sheet, silhouette, figureLook(sheet), club);
    });
}

/** A first name, small, over a last name, large. */
export function playerName(sheet: Sheet, person: PersonCopy, box: Box, align: Align = "middle"): void {
  const [first, last] = rows(box, [ifAny(person.firstName, 1), 3.2], 8);
  label(sheet, person.firstName, first, { size: 38, tracking: 0.35, align });
  headline(sheet, person.lastName, last, { align, accent: undefined });
}

/** A value over its label. */
export function statBlock(sheet: Sheet, value: string, name: string | undefined, box: Box): void {
  const [top, bottom] = rows(box, [2.2, 1], 4);
  display(sheet, value, top, { color: sheet.colors.accent });
  label(sheet, name, bottom, { size: 26, tracking: 0.1 });
}

/** The club, the headline and the dates. Returns the room below, and fills what a short list leaves. */
export function scheduleTop(sheet: Sheet, schedule: ScheduleCopy, listHeight: number): Box {
  const [club, title, dates, rest] = rows(frameOf(sheet), [50, 190, 44, 880], 16);
  const [spare, list] = listBelow(rest, listHeight);
  stadium(sheet, { horizon: spare && list.y - 14 });
  kicker(sheet, schedule.club.name, club);
  headline(sheet, schedule.headline, title);
  ruledLabel(sheet, schedule.dates, dates, WHITE);
  if (spare) crest(sheet, schedule.club, inset(spare, 0, spare.h * 0.1));
  return list;
}

/** An entry's title over its detail. */
export function entryLines(sheet: Sheet, entry: EntryCopy, box: Box, style: Partial<TextStyle> = {}): void {
  const [title, detail] = rows(box, [3, ifAny(entry.detail, 2)], 2);
  display(sheet, entry.title, title, { size: clamp(box.h * 0.5, 56, 100), lines: 2, ...style });
  label(sheet, entry.detail, detail, { caps: false, tracking: 0, size: 30, lines: 2, ...style });
}

/** The photo in a ring of light, for a template that has no portrait of its own. */
export function photoRing(sheet: Sheet, box: Box): void {
  if (!sheet.hasPhoto) return;
  const disc = contained(box);
  sheet.photo(disc, oval(disc));
  glowingLine(sheet, oval(disc), 8);
}
