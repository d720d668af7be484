import { changedFields, type Edit, removeRecord, setRecord } from "../records/edits";
import type { Day } from "../records/fields";
import type { TeamRecords } from "../records/registry";
import { addDays, weekdayOf } from "../time/days";
import { firstDayOn } from "./drafts";
import { updateEvent } from "./eventEdits";
import { eventById, eventsBetween, occurrenceFacts, plannedFacts } from "./events";
import { parseOccurrenceId, plannedBetween, seriesParts } from "./occurrences";
import { reassignSlots, slotsOn } from "./slots";
import type { CalendarEvent, EventFacts, ScheduleRecords, Series } from "./types";
import { ALL_TIME, earlier, later, weekStartOf } from "./weeks";

export type SeriesScope = "following" | "all";

export interface SeriesRule {
  weekdays: number[];
  everyWeeks: 1 | 2;
  until: Day;
}

type SharedFacts = Pick<EventFacts, "time" | "durationMin" | "title" | "place" | "meetTime">;
type SeriesChanges = Partial<SharedFacts & SeriesRule>;
type Records = ScheduleRecords & Pick<TeamRecords, "session">;

export function createSeries(teamId: string, id: string, facts: EventFacts, rule: SeriesRule): Edit[] {
  const { type, time, durationMin, title, place, meetTime } = facts;
  const { weekdays, everyWeeks, until } = rule;
  const days = { slots: slotsOn(weekdays), everyWeeks, start: firstDayOn(facts.day, weekdays), end: until };
  return [setRecord(teamId, "series", id, { rootId: id, type, time, durationMin, title, place, meetTime, ...days })];
}

function partsOf(records: ScheduleRecords, event: CalendarEvent): Series[] {
  return seriesParts(records).get(event.seriesId ?? "") ?? [];
}

function plannedDay(records: ScheduleRecords, event: CalendarEvent): Day {
  return plannedFacts(records, event.id)?.day ?? event.day;
}

/** The rule behind an occurrence, as the form for its series shows it. */
export function seriesOf(records: ScheduleRecords, event: CalendarEvent): (EventFacts & SeriesRule) | undefined {
  const parts = partsOf(records, event);
  const planned = plannedFacts(records, event.id);
  const part = parts.filter(({ start }) => planned && start <= planned.day).at(-1);
  if (!planned || !part) return undefined;
  const weekdays = part.slots.map(({ weekday }) => weekday);
  return { ...planned, weekdays, everyWeeks: part.everyWeeks, until: (parts.at(-1) ?? part).end };
}

function eventsOfSeries(records: ScheduleRecords, rootId: string | undefined, range = ALL_TIME): CalendarEvent[] {
  return eventsBetween(records, range).filter(({ id }) => parseOccurrenceId(id)?.rootId === rootId);
}

/** Today, unless today's training has been held already. */
function firstOpenDay(records: ScheduleRecords, event: CalendarEvent, today: Day): Day {
  const marks = Object.values(records.attendance);
  const held = eventsOfSeries(records, event.seriesId, { start: today, end: today }).some(
    ({ id, status }) => status === "done" || marks.some((mark) => mark.eventId === id && mark.state === "present"),
  );
  return held ? addDays(today, 1) : today;
}

function endOn(parts: Series[], until: Day): Series[] {
  const remaining = parts.filter(({ start }) => start <= until);
  const extendable = parts.at(-1);
  return remaining.map((part, index) =>
    index < remaining.length - 1 ? part : { ...part, end: part === extendable ? until : earlier(part.end, until) },
  );
}

/** The earlier part is left unwritten, so that a split never competes with another device's edit of it. */
function splitAt(parts: Series[], from: Day): Series[] {
  return parts.flatMap((part) => {
    if (part.start >= from || part.end < from) return [part];
    return [part, { ...part, id: `${part.rootId}~${from}`, start: from, anchor: part.anchor ?? part.start }];
  });
}

function saveParts(before: Series[], after: Series[]): Edit[] {
  const removed = before.filter(({ id }) => !after.some((part) => part.id === id));
  const saved = after.flatMap(({ id, teamId, updatedAt: _updatedAt, ...fields }) => {
    const old = before.find((part) => part.id === id);
    if (!old) return [setRecord(teamId, "series", id, fields, { ifAbsent: true })];
    const changes = changedFields(old, fields);
    // A part that the next one cut short would run on again once that one is gone.
    const isNowLast = id === after.at(-1)?.id && removed.length > 0;
    const set = isNowLast ? { ...changes, end: fields.end } : changes;
    return Object.keys(set).length > 0 ? [setRecord(teamId, "series", id, set)] : [];
  });
  return [...removed.map(({ teamId, id }) => removeRecord(teamId, "series", id)), ...saved];
}

function withParts(records: Records, parts: Series[]): Records {
  return { ...records, series: Object.fromEntries(parts.map((part) => [part.id, part])) };
}

/** Generated, so that it never overrules a cancellation made on another device. */
function standAlone(records: Records, event: CalendarEvent, facts: Partial<EventFacts> = {}): Edit {
  const lastKnown = { ...occurrenceFacts(event), ...facts };
  const options = { generated: true, ifAbsent: !records.event[event.id] };
  return setRecord(event.teamId, "event", event.id, { lastKnown, kept: true }, options);
}

function hasOwnPlans(records: Records, event: CalendarEvent): boolean {
  const planned = plannedFacts(records, event.id);
  const changed = planned && Object.keys(changedFields(planned, occurrenceFacts(event))).length > 0;
  return event.status !== "cancelled" && Boolean(changed || event.kept || records.session[event.id]);
}

function attendedIds(records: Records): Set<string> {
  return new Set(Object.values(records.attendance).map(({ eventId }) => eventId));
}

/** Where "this and following" begins. A training that moves to an earlier weekday takes the split with it. */
function followingFrom(records: Records, event: CalendarEvent, weekdays: number[] | undefined): Day {
  const day = plannedDay(records, event);
  if (!weekdays || weekdays.includes(weekdayOf(day))) return day;
  const week = weekStartOf(day);
  const before = [...plannedBetween(partsOf(records, event), { start: week, end: addDays(day, -1) }).values()];
  return before.reduce((from, facts) => later(from, addDays(facts.day, 1)), week);
}

/** Changes a series from an occurrence on, or as a whole. Neither touches a day before today. */
export function updateSeries(
  records: Records,
  event: CalendarEvent,
  scope: SeriesScope,
  changes: SeriesChanges,
  today: Day,
): Edit[] {
  const { weekdays, everyWeeks, until, ...facts } = changes;
  const before = partsOf(records, event);
  const open = firstOpenDay(records, event, today);
  const from = scope === "all" ? open : later(open, followingFrom(records, event, weekdays));

  let after = until ? endOn(before, until) : before;
  if (weekdays || everyWeeks || Object.keys(facts).length > 0) {
    after = splitAt(after, from).map((part) => {
      if (part.start < from) return part;
      const slots = weekdays ? reassignSlots(part.slots, weekdays, before) : part.slots;
      const rhythm = everyWeeks && { everyWeeks, anchor: plannedDay(records, event) };
      // A series that has not begun starts in the same week as before, on whichever weekday now comes first.
      const isFirst = part.id === before[0]?.id;
      const start = weekdays && isFirst ? startWith(part, slots, from) : part.start;
      return { ...part, ...facts, ...rhythm, slots, start };
    });
  }

  const next = withParts(records, after);
  const attended = attendedIds(records);
  const rescued = eventsOfSeries(records, event.seriesId).flatMap((old): Edit[] => {
    if (!old.seriesId) return [];
    if (plannedFacts(next, old.id)) return old.day < open ? holdAsItWas(next, old) : [];
    const day = dayInSplitWeek(after, old, from, open);
    if (day) return [standAlone(records, old, { ...facts, day })];
    const stays = attended.has(old.id) || old.status === "done" || hasOwnPlans(records, old);
    return stays ? [standAlone(records, old)] : [];
  });
  return [...saveParts(before, after), ...rescued, ...followAgain(next, event, facts, open)];
}

function startWith(part: Series, slots: Series["slots"], from: Day): Day {
  const first = part.slots.find(({ weekday }) => weekday === weekdayOf(part.start));
  const weekday = slots.find(({ slot }) => slot === first?.slot)?.weekday ?? weekdayOf(part.start);
  return earlier(part.start, later(from, addDays(weekStartOf(part.start), weekday - 1)));
}

/** A slot that moves to a weekday before the split would miss that week: it takes its new day if that is still ahead. */
function dayInSplitWeek(parts: Series[], event: CalendarEvent, from: Day, open: Day): Day | undefined {
  const key = parseOccurrenceId(event.id);
  const part = parts.find(({ start }) => start >= from && weekStartOf(start) === key?.week);
  const slot = part?.slots.find((candidate) => candidate.slot === key?.slot);
  const day = key && slot && addDays(key.week, slot.weekday - 1);
  if (!part || !day || day >= part.start) return undefined;
  return day >= open ? day : event.day;
}

/** A training that was brought forward into the past keeps the facts that it was held with. */
function holdAsItWas(next: Records, held: CalendarEvent): Edit[] {
  const now = next.event[held.id] && eventById(next, held.id);
  if (!now) return [];
  const edits = updateEvent(next, now, changedFields(occurrenceFacts(now), occurrenceFacts(held)));
  return edits.map((edit) => ({ ...edit, generated: true }));
}

/** The event that the coach opened takes the new values even where it had its own. */
function followAgain(next: Records, opened: CalendarEvent, facts: Partial<SharedFacts>, open: Day): Edit[] {
  const event = opened.day >= open && plannedFacts(next, opened.id) && eventById(next, opened.id);
  return event ? updateEvent(next, event, changedFields(event, facts)) : [];
}

/** Trainings with attendance stay: they are the squad's history. */
export function deleteSeries(records: Records, event: CalendarEvent, scope: SeriesScope): Edit[] {
  const before = partsOf(records, event);
  const from = scope === "all" ? ALL_TIME.start : plannedDay(records, event);
  const after = scope === "all" ? [] : endOn(before, addDays(from, -1));
  const next = withParts(records, after);
  const attended = attendedIds(records);
  const leftovers = eventsOfSeries(records, event.seriesId).flatMap((old): Edit[] => {
    if (plannedFacts(next, old.id)) return [];
    const stays = attended.has(old.id) || old.status === "done" || (old.day < from && old.id !== event.id);
    if (stays) return old.seriesId ? [standAlone(records, old)] : [];
    return old.kept ? [setRecord(old.teamId, "event", old.id, { kept: undefined }, { generated: true })] : [];
  });
  return [...saveParts(before, after), ...leftovers];
}
