import { addDays, type DayRange, setRecord } from "@coach/domain";
import { type CalendarEvent, eventsBetween } from "@coach/domain/calendar";
import type { ImportedBreak, ImportedEvent, ImportedSeries, Plan, PlanRow, ScheduleItem } from "../../model";
import { fold } from "../cells/text";
import { AS_NEW, changesIn, idMaker, knownRow, newRow, newValues, type PlanContext } from "./context";
import { isSameSession, matchEvents } from "./matchEvents";
import { identityOf, knownEventRow, newEventRow, playedTest } from "./planEvent";
import { knownSeriesRow, newSeriesRow, seriesId } from "./planSeries";
import { withEdits } from "./withEdits";

const firstDayOf = (item: ScheduleItem): string => (item.kind === "break" ? item.start : item.day);

/** A year to either side, since a match may have moved anywhere within its season. */
function rangeAround(items: ScheduleItem[]): DayRange {
  const days = items.flatMap((item) => (item.kind === "event" ? item.day : [firstDayOf(item), item.end])).sort();
  return { start: addDays(days[0] ?? "2000-01-01", -366), end: addDays(days.at(-1) ?? "2000-01-01", 366) };
}

function planBreaks(breaks: ImportedBreak[], context: PlanContext): PlanRow[] {
  const { records, team } = context;
  const open = new Set(Object.values(records.break));
  const newId = idMaker(records.break);
  return breaks.map((item) => {
    const { name, start, end } = item;
    const overlapping = [...open].filter((known) => known.start <= end && known.end >= start);
    const known =
      overlapping.find((other) => other.start === start && other.end === end) ??
      overlapping.find((other) => fold(other.name) === fold(name));
    if (!known) {
      const id = newId([start.slice(0, 7), fold(name)]);
      return newRow(item, id, [setRecord(team.id, "break", id, { name, start, end }, AS_NEW)], context);
    }
    open.delete(known);
    const changes = changesIn(["start", "end"], known, item);
    return knownRow(item, changes, [setRecord(team.id, "break", known.id, newValues(changes))]);
  });
}

/** Series that an earlier import made. Their rows, and the roots that are thereby spoken for. */
function planKnownSeries(all: ImportedSeries[], range: DayRange, context: PlanContext): Map<string, PlanRow> {
  const rows = new Map<string, PlanRow>();
  const stored = Object.values(context.records.series);
  const events = all.length > 0 ? eventsBetween(context.records, range) : [];
  for (const series of all) {
    const id = seriesId(series);
    const open = stored.filter(({ rootId }) => !rows.has(rootId));
    const known =
      open.find(({ rootId }) => rootId === id) ?? open.find(({ importKey }) => importKey && importKey === series.key);
    if (!known) continue;
    const own = events.filter((event) => event.seriesId === known.rootId);
    rows.set(known.rootId, knownSeriesRow(series, known.rootId, own, context));
  }
  return rows;
}

/** A rule whose trainings the calendar mostly has already, say from a series typed by hand, goes in one by one. */
function planNewSeries(
  all: ImportedSeries[],
  knowns: CalendarEvent[],
  context: PlanContext,
): [PlanRow[], ImportedEvent[]] {
  const byDay = new Map<string, CalendarEvent[]>();
  for (const known of all.length > 0 ? knowns : []) byDay.set(known.day, [...(byDay.get(known.day) ?? []), known]);
  const ids = new Set(Object.keys(context.records.series));
  const [rows, singles]: [PlanRow[], ImportedEvent[]] = [[], []];
  for (const series of all) {
    const events = series.occurrences.flatMap(({ event }) => event ?? []);
    const taken = events.filter((event) => byDay.get(event.day)?.some((known) => isSameSession(event, known)));
    const id = seriesId(series);
    if (taken.length > events.length / 2 || ids.has(id)) singles.push(...events);
    else rows.push(newSeriesRow(series, id, new Set(taken), context));
    ids.add(id);
  }
  return [rows, singles];
}

/** Matches that the coach typed and then deleted. */
function deletedByHand(range: DayRange, { records, deletedEvents = {} }: PlanContext): CalendarEvent[] {
  const events = eventsBetween({ ...records, series: {}, event: deletedEvents }, range);
  return events.filter(({ type, importKey }) => type === "match" && !importKey);
}

/** What importing would do, row by row. Nothing is written until the rows' edits are. */
export function planSchedule(items: ScheduleItem[], given: PlanContext): Plan {
  const range = rangeAround(items);
  const allSeries = items.filter((item) => item.kind === "series");
  const knownSeries = planKnownSeries(allSeries, range, given);
  const seriesRows = [...knownSeries.values()];
  // A file may end one series and go on with another, so the rest is compared with the calendar after that change.
  const context = {
    ...given,
    records: withEdits(
      given.records,
      seriesRows.flatMap(({ edits }) => edits),
    ),
  };
  const knowns = eventsBetween(context.records, range).filter(({ seriesId: root }) => !root || !knownSeries.has(root));
  const unknownSeries = allSeries.filter((series) => !seriesRows.some(({ item }) => item === series));
  const [newSeries, singles] = planNewSeries(unknownSeries, knowns, context);

  const events = [...items.filter((item) => item.kind === "event"), ...singles];
  const isPlayed = playedTest(context);
  const matched = matchEvents(events, knowns, isPlayed, context);
  const newId = idMaker(context.records.event);
  const unmatched = events.filter((event) => !matched.has(event));
  const deleted = matchEvents(unmatched, deletedByHand(range, context), () => false, context);
  const eventRows = events.map((event): PlanRow => {
    const known = matched.get(event);
    if (known) return knownEventRow(event, known, isPlayed(known), context);
    const row = newEventRow(event, newId(identityOf(event, context)), context);
    return deleted.has(event) ? { ...row, note: "deleted" } : row;
  });

  const found = new Set(matched.values());
  const listed = new Set(events.map(({ type }) => type));
  const isMissing = (known: CalendarEvent): boolean =>
    (known.type === "match" || known.type === "tournament") &&
    listed.has(known.type) &&
    Boolean(known.importKey) &&
    known.status === "planned" &&
    known.day >= context.today &&
    !found.has(known);
  const breakRows = planBreaks(
    items.filter((item) => item.kind === "break"),
    context,
  );
  const dayOf = ({ item }: PlanRow): string => firstDayOf(item as ScheduleItem);
  return {
    rows: [...breakRows, ...seriesRows, ...newSeries, ...eventRows].sort(
      (a, b) => Number(dayOf(a) > dayOf(b)) - Number(dayOf(a) < dayOf(b)),
    ),
    missing: knowns.filter(isMissing),
  };
}
