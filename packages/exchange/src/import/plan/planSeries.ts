import { type Day, type Edit, setRecord, weekdayOf } from "@coach/domain";
import {
  type CalendarEvent,
  deleteEvent,
  eventById,
  occurrenceId,
  type Series,
  seriesOf,
  seriesParts,
  updateSeries,
} from "@coach/domain/calendar";
import type { Change, ImportedEvent, ImportedSeries, PlanRow } from "../../model";
import { fold } from "../cells/text";
import { AS_NEW, changesIn, derivedId, knownRow, newRow, newValues, type PlanContext } from "./context";
import { knownEventRow, playedTest, USUAL_MINUTES } from "./planEvent";
import { withEdits } from "./withEdits";

const SHARED = ["time", "durationMin", "title", "place"] as const;

export function seriesId({ type, day, weekdays, title = "" }: ImportedSeries): string {
  return derivedId([day, type, weekdays, fold(title)]);
}

/** What an occurrence has that its series does not. */
function ownValues(series: ImportedSeries, plannedDay: Day, event: ImportedEvent): Record<string, unknown> {
  const changes = changesIn(["day", ...SHARED], { ...series, day: plannedDay }, event);
  return { ...newValues(changes), ...(event.cancelled && { status: "cancelled" }) };
}

/** `taken` are its events that the calendar has already; the series leaves their days out. */
export function newSeriesRow(
  series: ImportedSeries,
  id: string,
  taken: Set<ImportedEvent>,
  context: PlanContext,
): PlanRow {
  const { type, time, durationMin = USUAL_MINUTES, title, place, everyWeeks, day: start, end } = series;
  const slots = series.weekdays.map((weekday) => ({ slot: weekday, weekday }));
  const fields = {
    rootId: id,
    type,
    slots,
    everyWeeks,
    start,
    end,
    time,
    durationMin,
    title,
    place,
    importKey: series.key,
  };
  const exceptions = series.occurrences.flatMap(({ plannedDay, event }) => {
    const own = event && !taken.has(event) ? ownValues(series, plannedDay, event) : { skipped: true };
    const eventId = occurrenceId(id, plannedDay, weekdayOf(plannedDay));
    return Object.keys(own).length > 0 ? setRecord(context.team.id, "event", eventId, own, AS_NEW) : [];
  });
  return newRow(series, id, [setRecord(context.team.id, "series", id, fields, AS_NEW), ...exceptions], context);
}

function ruleChanges(
  series: ImportedSeries,
  own: CalendarEvent[],
  { records, today }: PlanContext,
): [Change[], Edit[]] {
  const next = own.find(({ day }) => day > today);
  const opened = next ?? own.at(-1);
  const rule = opened && seriesOf(records, opened);
  if (!opened || !rule) return [[], []];
  const before = { ...rule, weekdays: [...rule.weekdays].sort(), end: rule.until };
  const changes = changesIn(next ? [...SHARED, "weekdays", "everyWeeks", "end"] : ["end"], before, series);
  const { end, ...values } = newValues(changes);
  const edits =
    changes.length > 0 ? updateSeries(records, opened, "all", { ...values, until: end as Day | undefined }, today) : [];
  return [changes, edits];
}

function exceptionChanges(series: ImportedSeries, parts: Series[], context: PlanContext): [Change[], Edit[]][] {
  const isPlayed = playedTest(context);
  return series.occurrences.flatMap(({ plannedDay, event }): [Change[], Edit[]][] => {
    if (event && Object.keys(ownValues(series, plannedDay, event)).length === 0) return [];
    const part = parts.filter(({ start }) => start <= plannedDay).at(-1);
    const slot = part?.slots.find(({ weekday }) => weekday === weekdayOf(plannedDay));
    const known = part && slot && eventById(context.records, occurrenceId(part.rootId, plannedDay, slot.slot));
    if (!known || isPlayed(known)) return [];
    if (!event)
      return [[[{ field: "status", before: known.status, after: "removed", on: plannedDay }], deleteEvent(known)]];
    const { changes, edits } = knownEventRow({ ...event, competition: undefined }, known, false, context);
    return [[changes.map((change) => ({ ...change, on: plannedDay })), edits]];
  });
}

/** `own` are the events that the stored series has now. As in the calendar, its past is not rewritten. */
export function knownSeriesRow(
  series: ImportedSeries,
  rootId: string,
  own: CalendarEvent[],
  context: PlanContext,
): PlanRow {
  const rule = ruleChanges(series, own, context);
  const records = withEdits(context.records, rule[1]);
  const steps = [rule, ...exceptionChanges(series, seriesParts(records).get(rootId) ?? [], { ...context, records })];
  return knownRow(
    series,
    steps.flatMap(([changes]) => changes),
    steps.flatMap(([, edits]) => edits),
  );
}
