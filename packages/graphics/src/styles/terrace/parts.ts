import { crest } from "../../art/crest";
import { bust, type FigureLook } from "../../art/figure";
import { BLACK, mix, WHITE } from "../../color/rgb";
import type { Badge, ClubCopy } from "../../copy/clubs";
import type { LineupCopy, PlayerCopy } from "../../copy/lineup";
import type { MatchCopy } from "../../copy/match";
import type { CardCopy } from "../../copy/player";
import type { EntryCopy, ScheduleCopy } from "../../copy/schedule";
import type { SideCopy } from "../../copy/score";
import { type Copy, textOf } from "../../copy/wording";
import {
  type Align,
  around,
  type Box,
  bottomOf,
  boxAt,
  clamp,
  columns,
  contained,
  inset,
  pointIn,
  rightOf,
  rows,
  spread,
  stack,
  times,
} from "../../layout/box";
import { ifAny, listBelow, textList } from "../../layout/lists";
import { placement, rotation } from "../../layout/matrix";
import { across, leaning, oval, rectangle, star, sunburst } from "../../layout/paths";
import type { Sheet } from "../../layout/sheet";
import type { Ground } from "./ground";
import { BLOCK, block, smallPrint } from "./type";

/** A shape with a hard shadow, like a sticker on a lamp post. */
export function sticker(sheet: Sheet, outline: string, fill: string, edge = sheet.colors.deep, width = 6): void {
  sheet.transformed(placement([14, 14]), () => sheet.outlined(outline, sheet.colors.deep, sheet.colors.deep, width));
  sheet.outlined(outline, fill, edge, width);
}

export function tilted(sheet: Sheet, degrees: number, box: Box, draw: () => void): void {
  sheet.transformed(rotation(degrees, pointIn(box)), draw);
}

/** A jagged badge with a word or a number. */
export function burst(sheet: Sheet, copy: Copy | undefined, box: Box, ground: Ground): void {
  if (!copy) return;
  const disc = contained(box);
  sheet.outlined(star(pointIn(disc), disc.w / 2, 14, 0.82), ground.fill, sheet.colors.deep, 6);
  tilted(sheet, -8, disc, () =>
    block(sheet, copy, inset(disc, disc.w * 0.2, disc.w * 0.28), ground.text, { align: "middle" }),
  );
}

export function teamRow(sheet: Sheet, side: ClubCopy, row: Box, color: string): void {
  const width = Math.min(row.h * 0.9, 150);
  const [badge, name] = columns(row, [width, row.w - width], 30);
  crest(sheet, side, badge);
  block(sheet, side.name, name, color, { size: 72, lines: 3 });
}

export function teamColumn(sheet: Sheet, side: ClubCopy, box: Box, color: string): void {
  const [badge, name] = rows(box, [Math.max(90, box.h - 150), 130], 20);
  crest(sheet, side, inset(badge, box.w * 0.12, 0));
  block(sheet, side.name, name, color, { size: 54, lines: 3, align: "middle" });
}

/** Both teams, one over the other. */
export function fixture(sheet: Sheet, match: MatchCopy, box: Box, ground: Ground): void {
  const [home, versus, away] = rows(box, [4, 1, 4], 8);
  const indent = Math.min(home.h * 0.9, 150) + 30;
  teamRow(sheet, match.sides[0], home, ground.text);
  const word = block(sheet, match.label("vs"), inset(versus, indent, 2), ground.second);
  sheet.rect(boxAt(rightOf(word) + 20, pointIn(versus)[1] - 2, rightOf(box) - rightOf(word) - 20, 5), ground.second);
  teamRow(sheet, match.sides[1], away, ground.text);
}

export function scorerList(sheet: Sheet, side: SideCopy, box: Box, color: string, align: Align = "start"): void {
  textList(sheet, side.scorers, box, { ...BLOCK, color, size: 32, align });
}

export function figureLook({ colors }: Sheet): FigureLook {
  return { skin: mix(colors.deep, BLACK, 0.3), shirt: colors.dark, trim: colors.light, rim: WHITE };
}

/** The photo, or else a silhouette on rays. */
export function portrait(
  sheet: Sheet,
  club: Badge | undefined,
  box: Box,
  outline = rectangle(box),
  silhouette = box,
): void {
  if (sheet.hasPhoto) sheet.photo(box, outline);
  else
    sheet.clipped(outline, () => {
      sheet.rect(box, sheet.colors.light);
      sheet.fill(sunburst(pointIn(silhouette, 0.5, 0.36), 1400, 14), sheet.colors.lightDots);
      bust(sheet, silhouette, figureLook(sheet), club);
    });
}

/** Five rows: the skill, its level in blocks, and its value. */
export function statBars(sheet: Sheet, { stats }: CardCopy, box: Box, ground: Ground): void {
  for (const [stat, row] of stack(box, stats, { gap: 8 })) {
    const [title, track, value] = columns(row, [1.7, 6, 1.1], 14);
    block(sheet, stat.short, title, ground.text, { size: Math.min(row.h * 0.8, 40) });
    for (const [level, cell] of spread(inset(track, 0, row.h * 0.18), [1, 2, 3, 4, 5], { gap: 2 })) {
      sheet.fill(leaning(cell, 8), ground.second, level <= stat.level ? 1 : 0.2);
    }
    block(sheet, stat.value, value, ground.second, { size: Math.min(row.h * 0.9, 44), align: "end" });
  }
}

/** The five skills side by side, each value over its label. */
export function statColumns(sheet: Sheet, { stats }: CardCopy, box: Box, ground: Ground): void {
  for (const [stat, cell] of spread(box, stats, { gap: 40 })) {
    const [value, name] = rows(cell, [2.2, 1], 8);
    block(sheet, stat.value, value, ground.second, { align: "middle" });
    block(sheet, stat.short, name, ground.text, { align: "middle", size: 28 });
  }
}

/** A knitted scarf with bars and fringes. Returns the plain part in its middle. */
export function scarf(sheet: Sheet, box: Box, ground: Ground): Box {
  const cloth = inset(box, 34, 0);
  sheet.stroke(times(box.h / 15 - 1, (index) => across(box, box.y + 10 + index * 15)).join(""), ground.fill, 7);
  sticker(sheet, rectangle(cloth), ground.fill);
  const bars = [14, 50, cloth.w - 68, cloth.w - 32].map((x) =>
    rectangle(boxAt(cloth.x + x, cloth.y + 3, 18, cloth.h - 6)),
  );
  sheet.fill(bars.join(""), ground.second);
  sheet.stroke(
    across(inset(cloth, 84), cloth.y + 16) + across(inset(cloth, 84), bottomOf(cloth) - 16),
    ground.second,
    6,
    { dash: "12 10", square: true },
  );
  return inset(cloth, 92, 32);
}

export function numberDisc(sheet: Sheet, player: PlayerCopy, box: Box): void {
  const disc = contained(box);
  sheet.outlined(oval(disc), player.keeper ? WHITE : sheet.colors.light, sheet.colors.deep, 4);
  block(sheet, player.mark, inset(disc, disc.w * 0.16, disc.w * 0.29), sheet.colors.dark, {
    align: "middle",
    ornament: true,
  });
}

export function benchText(lineup: LineupCopy): string | undefined {
  return lineup.bench && `${lineup.label("bench")}: ${textOf(lineup.bench)}`;
}

/** An entry's day over its time. */
export function entryWhen(sheet: Sheet, entry: EntryCopy, box: Box, ground: Ground, align: Align = "start"): void {
  const [day, time] = rows(box, [1, ifAny(entry.time, 1.9)], 6);
  block(sheet, entry.day.short, day, ground.text, { size: entry.time ? 28 : 60, lines: 2, align });
  block(sheet, entry.time, time, ground.second, { size: 84, align });
}

/** An entry's title over its detail. */
export function entryWhat(sheet: Sheet, entry: EntryCopy, box: Box, ground: Ground): void {
  const [title, detail] = rows(box, [3, ifAny(entry.detail, 2.2)], 2);
  block(sheet, entry.title, title, ground.text, { size: clamp(box.h * 0.5, 54, 96), lines: 2 });
  smallPrint(sheet, entry.detail, detail, ground.text);
}

/** H on a filled square, or A in an empty one. */
export function venueMark(sheet: Sheet, entry: EntryCopy, box: Box, ground: Ground): void {
  if (!entry.venueLetter) return;
  const square = around(pointIn(box), Math.min(box.w, box.h, 68));
  sheet.outlined(rectangle(square), entry.home ? ground.second : ground.fill, ground.second, 4);
  block(sheet, entry.venueLetter, inset(square, square.w * 0.25), entry.home ? ground.fill : ground.second, {
    align: "middle",
  });
}

/** What a short schedule leaves over goes to the crest. Returns the list's box. */
export function scheduleRoom(sheet: Sheet, { club, entries }: ScheduleCopy, box: Box, rowHeight: number): Box {
  const [spare, list] = listBelow(box, entries.length * rowHeight);
  if (spare) crest(sheet, club, inset(spare, 0, spare.h * 0.08));
  return list;
}
