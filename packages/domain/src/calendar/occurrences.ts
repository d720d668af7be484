import type { OccurrenceFacts } from "../records/calendar";
import type { Day } from "../records/fields";
import type { TeamRecords } from "../records/registry";
import { addDays, type DayRange, dayFromNumber, dayNumber, daysBetween, isWithin, weekdayOf } from "../time/days";
import type { Series } from "./types";
import { compareText, earlier, later, rangesOverlap, weekStartOf } from "./weeks";

export const MAX_SERIES_EVENTS = 500;

const OCCURRENCE_ID = /^(.+)~(\d{4}-\d\d-\d\d)~(\d+)$/;

interface OccurrenceKey {
  rootId: string;
  /** Always a Monday, whatever day a device starts its weeks on. */
  week: Day;
  slot: number;
}

/** `day` is any day of the occurrence's week as the series planned it, Monday to Sunday. */
export function occurrenceId(rootId: string, day: Day, slot: number): string {
  return `${rootId}~${weekStartOf(day)}~${slot}`;
}

export function parseOccurrenceId(id: string): OccurrenceKey | undefined {
  const [, rootId, week, slot] = OCCURRENCE_ID.exec(id) ?? [];
  if (!rootId || !week || !(week >= "0001" && week < "9999") || weekdayOf(week) !== 1) return undefined;
  return Number.isNaN(dayNumber(week)) ? undefined : { rootId, week, slot: Number(slot) };
}

/** A series also arrives by sync, so nothing about its size is taken on trust. */
function bounded(series: Series, next: Series | undefined): Series {
  const slots = series.slots
    .slice(0, 7)
    .filter((a, index, all) => index === all.findIndex((b) => b.slot === a.slot || b.weekday === a.weekday));
  const longest = Math.ceil(MAX_SERIES_EVENTS / slots.length) * series.everyWeeks * 7 + 7;
  const last = Math.min(dayNumber(series.start) + longest, next ? dayNumber(next.start) - 1 : Infinity);
  return { ...series, slots, end: last < dayNumber(series.end) ? dayFromNumber(last) : series.end };
}

/**
 * Each series' records by `rootId`, in order, with every `end` cut to the day before the next part starts. One part
 * alone thus rules any day, even after two devices have split the series in different places.
 */
export function seriesParts(records: Pick<TeamRecords, "series">): Map<string, Series[]> {
  const byRoot = new Map<string, Series[]>();
  const ordered = Object.values(records.series)
    .filter(({ start }) => start >= "0001" && start < "9950")
    .sort((a, b) => compareText(a.start, b.start) || compareText(a.id, b.id));
  for (const series of ordered) {
    const parts = byRoot.get(series.rootId) ?? [];
    parts.push(series);
    byRoot.set(series.rootId, parts);
  }
  for (const [rootId, parts] of byRoot) {
    byRoot.set(
      rootId,
      parts.map((part, index) => bounded(part, parts[index + 1])),
    );
  }
  return byRoot;
}

/**
 * What a series plans for one week, by slot. Where a slot changes its weekday in mid-week, the earlier part's
 * occurrence stands, since it may already have happened.
 */
export function plannedInWeek(parts: Series[], week: Day): Map<number, OccurrenceFacts> {
  const planned = new Map<number, OccurrenceFacts>();
  const days = { start: week, end: addDays(week, 6) };
  for (const part of parts) {
    if (!rangesOverlap(part, days)) continue;
    if (part.everyWeeks === 2 && daysBetween(weekStartOf(part.anchor ?? part.start), week) % 14 !== 0) continue;
    const { type, time, durationMin, title, place, meetTime } = part;
    for (const { slot, weekday } of part.slots) {
      const day = addDays(week, weekday - 1);
      if (isWithin(day, part) && !planned.has(slot)) {
        planned.set(slot, { type, day, time, durationMin, title, place, meetTime });
      }
    }
  }
  return planned;
}

/** What one series plans in a range, by occurrence id, before breaks and single changes. */
export function plannedBetween(parts: Series[], range: DayRange): Map<string, OccurrenceFacts> {
  const planned = new Map<string, OccurrenceFacts>();
  for (const part of parts) {
    if (!rangesOverlap(part, range)) continue;
    const last = earlier(part.end, range.end);
    for (let week = weekStartOf(later(part.start, range.start)); week <= last; week = addDays(week, 7)) {
      for (const [slot, facts] of plannedInWeek(parts, week)) {
        if (isWithin(facts.day, range)) planned.set(`${part.rootId}~${week}~${slot}`, facts);
      }
    }
  }
  return planned;
}
