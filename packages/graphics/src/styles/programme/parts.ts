import { crest } from "../../art/crest";
import type { BaseCopy, ClubCopy } from "../../copy/clubs";
import type { LineupCopy, PlayerCopy } from "../../copy/lineup";
import type { MatchCopy, OccasionCopy } from "../../copy/match";
import type { CardCopy } from "../../copy/player";
import type { EntryCopy, ScheduleCopy } from "../../copy/schedule";
import type { ScoreCopy } from "../../copy/score";
import { joined } from "../../copy/wording";
import {
  type Align,
  around,
  type Box,
  bottomOf,
  clamp,
  columns,
  contained,
  inset,
  partOf,
  pointIn,
  rightOf,
  rows,
  spread,
  stack,
} from "../../layout/box";
import { ifAny, listBelow, textList } from "../../layout/lists";
import { circle, down, oval, rectangle, svgPath } from "../../layout/paths";
import type { Sheet } from "../../layout/sheet";
import type { TextStyle } from "../../text/fit";
import { grandstand } from "./engravings";
import { highlight } from "./page";
import { doubleRule, headline, italic, label, rule, ruledAside, serif, starRule } from "./type";

/** Labelled facts side by side, under a double rule. Missing ones leave no gap. */
export function factColumns(sheet: Sheet, occasion: OccasionCopy, box: Box, timeLabel = "kickOff"): void {
  const all = [
    ["date", occasion.date, 1],
    [timeLabel, occasion.time, 0.85],
    ["ground", occasion.place, 1.6],
  ] as const;
  const facts = all.filter(([, value]) => value);
  doubleRule(sheet, box, box.y);
  columns(
    { ...box, y: box.y + 30, h: box.h - 30 },
    facts.map(([, , weight]) => weight),
  ).forEach((cell, index) => {
    const [key = "", value] = facts[index] ?? [];
    const [title, text] = rows(inset(cell, 20, 0), [1, 2.2], 2);
    if (index) sheet.stroke(down(cell, cell.x), sheet.colors.ink, 1.5);
    label(sheet, occasion.label(key), title);
    serif(sheet, value, text, { size: 46, lines: 2 });
  });
}

/** Both names, one over the other. */
export function fixture(sheet: Sheet, match: MatchCopy, box: Box, color = sheet.colors.ink, size = 78): void {
  const [home, versus, away] = rows(box, [3, 1.1, 3], 12);
  serif(sheet, match.sides[0].name, home, { size, lines: 3, color });
  ruledAside(sheet, match.label("versus"), inset(versus, versus.w * 0.18, 0), color);
  serif(sheet, match.sides[1].name, away, { size, lines: 3, color });
}

export function crestedFixture(sheet: Sheet, match: MatchCopy, box: Box): void {
  const [left, names, right] = columns(box, [1, 5.6, 1], 16);
  crest(sheet, match.sides[0], left);
  crest(sheet, match.sides[1], right);
  fixture(sheet, match, names);
}

/** Each side's crest over its name. */
export function faceOff(sheet: Sheet, sides: ClubCopy[], box: Box, gap: number): void {
  for (const [side, cell] of spread(box, sides, { gap })) {
    const [badge, name] = rows(cell, [Math.max(110, box.h - 110), 96], 10);
    crest(sheet, side, inset(badge, cell.w * 0.12, 0));
    serif(sheet, side.name, name, { size: 48, lines: 3 });
  }
}

/** A headline with the crest at its right. */
export function crestedHeadline(sheet: Sheet, copy: BaseCopy, row: Box): void {
  const width = Math.min(row.h * 0.8, 190);
  const [title, badge] = columns(row, [row.w - width, width], 36);
  headline(sheet, copy.headline, title, { align: "start" });
  crest(sheet, copy.club, badge);
}

/** A ruled row for each side, with our goals on the club's colour. */
export function scoreTable(sheet: Sheet, { sides }: ScoreCopy, box: Box): void {
  const { spot, onSpot, ink } = sheet.colors;
  for (const [side, row] of stack(box, sides)) {
    const [badge, name, goals] = columns(row, [1.1, 5, 1.8], 22);
    if (side.ours) sheet.rect(goals, spot);
    crest(sheet, side, inset(badge, 0, row.h * 0.12));
    serif(sheet, side.name, inset(name, 0, 12), { size: 72, lines: 3, align: "start" });
    serif(sheet, side.score, inset(goals, 16, row.h * 0.16), { color: side.ours ? onSpot : ink });
    sheet.stroke(down(row, goals.x), ink, 1.5);
    rule(sheet, row, row.y, side === sides[0] ? 5 : 1.5);
  }
  doubleRule(sheet, box, bottomOf(box));
}

export function scorerColumns(sheet: Sheet, { sides }: ScoreCopy, box: Box): void {
  for (const [side, cell] of spread(box, sides, { gap: 60 })) {
    textList(sheet, side.scorers, cell, { font: "italic", color: sheet.colors.ink, size: 34, align: "middle" });
  }
}

/** The scorers of each side that has any, in a run after its crest. */
export function scorerRuns(sheet: Sheet, { sides }: ScoreCopy, box: Box): void {
  const scoring = sides.filter((side) => side.scorers.length);
  if (!scoring.length) starRule(sheet, box);
  for (const [side, row] of stack(box, scoring, { gap: 10 })) {
    const [badge, names] = columns(row, [1, 11], 16);
    crest(sheet, side, around(pointIn(badge), 52));
    italic(sheet, side.scorers.join(", "), names, { align: "start", size: 36, lines: 4 });
  }
}

/** A round badge with a value over its label. */
export function medallion(sheet: Sheet, value: string | undefined, caption: string, box: Box): void {
  if (!value) return;
  const { ink, paper } = sheet.colors;
  sheet.outlined(oval(box), ink, paper, 8);
  sheet.stroke(oval(inset(box, box.w * 0.08)), highlight(sheet), 1.5);
  serif(sheet, value, partOf(box, 0.22, 0.24, 0.56, 0.34), { color: paper });
  label(sheet, caption, partOf(box, 0.22, 0.62, 0.56, 0.14), { color: paper, tracking: 0.08, ornament: true });
}

/** Each skill, a dotted leader, its level in dots and its value. */
export function statTable(sheet: Sheet, { stats }: CardCopy, box: Box): void {
  const { ink, spot, paper } = sheet.colors;
  for (const [stat, row] of stack(box, stats)) {
    const [title, dots, value] = columns(row, [5.4, 3, 1], 12);
    const size = Math.min(row.h * 0.72, 40);
    const name = serif(sheet, stat.name, title, { size, align: "start" });
    sheet.dots(svgPath`M${rightOf(name) + 14} ${row.y + row.h * 0.68}H${rightOf(title)}`, ink, 2.5, 10);
    for (const [level, cell] of spread(dots, [1, 2, 3, 4, 5]))
      sheet.outlined(circle(pointIn(cell), size * 0.3), level <= stat.level ? spot : paper, ink, 2);
    serif(sheet, stat.value, value, { size, align: "end" });
  }
}

export function roleLine(card: CardCopy): string {
  return joined([card.role, card.club.name], ", ");
}

export function benchLine(sheet: Sheet, lineup: LineupCopy, box: Box): void {
  if (!lineup.bench) return;
  const [title, names] = rows({ ...box, y: box.y + 22, h: box.h - 22 }, [1, 1.8]);
  doubleRule(sheet, box, box.y);
  label(sheet, lineup.label("bench"), title, { align: "start", size: 21 });
  serif(sheet, lineup.bench, names, { size: 36, lines: 2, align: "start" });
}

export function numberDisc(sheet: Sheet, player: PlayerCopy, box: Box): void {
  const { paper, ink } = sheet.colors;
  const disc = contained(box);
  sheet.outlined(oval(disc), player.keeper ? paper : highlight(sheet), ink, 3);
  serif(sheet, player.mark, inset(disc, disc.w * 0.18, disc.w * 0.27), { ornament: true });
}

/** An entry's title over its detail. */
export function entryLines(sheet: Sheet, entry: EntryCopy, box: Box, style: Partial<TextStyle> = {}): void {
  const [title, detail] = rows(around(pointIn(box), box.w, Math.min(box.h, 170)), [3, ifAny(entry.detail, 2.2)]);
  serif(sheet, entry.title, title, { size: clamp(box.h * 0.46, 56, 96), lines: 2, align: "start", ...style });
  italic(sheet, entry.detail, detail, { size: 34, align: "start", ...style });
}

/** An entry's time over "Home" or "Away". */
export function entryTime(sheet: Sheet, entry: EntryCopy, box: Box, align: Align = "end"): void {
  const [time, venue] = rows(around(pointIn(box), box.w, Math.min(box.h, 104)), [
    ifAny(entry.time, 3),
    ifAny(entry.venue, 2),
  ]);
  serif(sheet, entry.time, time, { size: 54, align });
  label(sheet, entry.venue, venue, { size: 21, align });
}

/** What a short schedule leaves over goes to a picture of the ground. Returns the list's box. */
export function scheduleRoom(sheet: Sheet, { entries }: ScheduleCopy, box: Box, rowHeight: number): Box {
  const [spare, list] = listBelow(box, entries.length * rowHeight);
  if (spare) grandstand(sheet, spare);
  if (spare) sheet.stroke(rectangle(spare), sheet.colors.ink, 3.5);
  return list;
}
