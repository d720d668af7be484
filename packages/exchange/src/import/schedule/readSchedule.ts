import {
  type Answers,
  type Column,
  ImportError,
  type ImportedEvent,
  type Reading,
  type ReadOptions,
  type ScheduleItem,
  type Source,
} from "../../model";
import { calendarEntries } from "../calendars/calendarEntries";
import { fromOurSide } from "../cells/scores";
import { isPlaceholder } from "../cells/text";
import { findTable } from "../tables/findTable";
import { scheduleTable } from "../tables/scheduleTable";
import { tableEntries } from "../tables/tableEntries";
import { type Entries, type Entry, skip } from "./entry";
import { ourEntries } from "./sides";

function eventOf(entry: Entry, ref: string): ImportedEvent {
  const { type = "other", day, time, durationMin, place, meetTime, cancelled, key, score } = entry;
  const isMatch = type === "match";
  // A title that the opponent was read from says nothing more.
  const title =
    isMatch && entry.opponent && entry.title.includes(entry.opponent) ? undefined : entry.title || undefined;
  return {
    kind: "event",
    ref,
    ...{ type, day, time, durationMin, title, place, meetTime, cancelled, key },
    ...(isMatch && {
      opponent: isPlaceholder(entry.opponent ?? "") ? undefined : entry.opponent,
      homeAway: entry.homeAway,
    }),
    competition: entry.competition,
    ...(isMatch && score && !cancelled && fromOurSide(score, entry.homeAway === "away")),
  };
}

function itemOf(entry: Entry, ref: string): ScheduleItem {
  if (entry.breakEnd) return { kind: "break", ref, name: entry.title, start: entry.day, end: entry.breakEnd };
  if (!entry.weekly) return eventOf(entry, ref);
  const occurrences = entry.weekly.occurrences.map(({ plannedDay, entry: own }) => ({
    plannedDay,
    event: own && eventOf(own, `${ref}.${plannedDay}`),
  }));
  return { ...eventOf(entry, ref), ...entry.weekly, kind: "series", occurrences };
}

function entriesOf(source: Source, options: ReadOptions): Entries {
  if (source.kind === "calendar") return calendarEntries(source.text, options);
  const { table, question } = findTable(source.sheets, scheduleTable, options);
  return question ? { entries: [], skipped: [], question } : tableEntries(table, options);
}

function startOf(item: ScheduleItem): string {
  return item.kind === "break" ? item.start : `${item.day}T${item.time ?? "~"}`;
}

/** Our team's events, series and breaks in the order of their dates. Throws an `ImportError` for a file with none. */
export function readSchedule(source: Source, options: ReadOptions): Reading<ScheduleItem> {
  const read = entriesOf(source, options);
  const ours = read.question ? read : ourEntries(read.entries, options);
  if (ours.question) return { question: ours.question, items: [], skipped: [] };
  if (read.entries.length + read.skipped.length === 0) throw new ImportError("noEvents");

  const skipped = [...read.skipped, ...ours.skipped];
  const seen = new Set<string>();
  // Counted within each line, so that mending one row leaves the others' ticks and corrections where they are.
  const counts = new Map<number, number>();
  const items = ours.entries.flatMap((entry) => {
    const { day, time, type, title, opponent, homeAway, place, score, cancelled, breakEnd, weekly } = entry;
    const identity = JSON.stringify([
      day,
      time,
      type,
      title,
      opponent,
      homeAway,
      place,
      score,
      cancelled,
      breakEnd,
      weekly?.weekdays,
    ]);
    if (seen.has(identity)) {
      skipped.push(skip(entry, "duplicate"));
      return [];
    }
    seen.add(identity);
    const count = (counts.get(entry.line) ?? 0) + 1;
    counts.set(entry.line, count);
    return itemOf(entry, `${entry.line}.${count}`);
  });
  return {
    items: items.sort((a, b) => Number(startOf(a) > startOf(b)) - Number(startOf(a) < startOf(b))),
    skipped: skipped.sort((a, b) => a.line - b.line),
  };
}

/** What each column was taken for, so that the coach can say otherwise. A calendar has none. */
export function scheduleColumns(source: Source, answers: Answers): Column[] {
  return source.kind === "table" ? findTable(source.sheets, scheduleTable, answers).table.columns : [];
}
