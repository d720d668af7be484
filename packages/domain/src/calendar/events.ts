import type { OccurrenceFacts } from "../records/calendar";
import { type Edit, setRecord } from "../records/edits";
import type { Day } from "../records/fields";
import type { Entity } from "../records/registry";
import { type DayRange, dayNumber, isWithin } from "../time/days";
import { parseOccurrenceId, plannedBetween, plannedInWeek, seriesParts } from "./occurrences";
import type { Break, CalendarEvent, ScheduleRecords, Series } from "./types";
import { compareText, weekStartOf } from "./weeks";

type StoredEvent = Entity<"event">;

interface Schedule {
  parts: Map<string, Series[]>;
  breaks: Break[];
  hasAttendance(eventId: string): boolean;
}

function readSchedule(records: ScheduleRecords): Schedule {
  // Attendance is by far the largest table and seldom decides anything, so it is read on first need.
  let attended: Set<string> | undefined;
  return {
    parts: seriesParts(records),
    breaks: Object.values(records.break),
    hasAttendance(eventId: string): boolean {
      attended ??= new Set(Object.values(records.attendance).map((mark) => mark.eventId));
      return attended.has(eventId);
    },
  };
}

function ownDay(stored: StoredEvent): Day | undefined {
  return stored.day ?? stored.start?.slice(0, 10);
}

/** Lays what is stored over what the series plans, if there is a series. */
function withOwnFields(stored: StoredEvent, planned?: OccurrenceFacts, seriesId?: string): CalendarEvent | undefined {
  const type = stored.type ?? planned?.type;
  const day = ownDay(stored) ?? planned?.day;
  if (!type || !day) return undefined;
  return {
    id: stored.id,
    teamId: stored.teamId,
    seriesId,
    type,
    day,
    time: (stored.time ?? stored.start?.slice(11) ?? planned?.time) || undefined,
    durationMin: stored.durationMin ?? planned?.durationMin ?? 90,
    title: (stored.title ?? planned?.title) || undefined,
    place: (stored.place ?? planned?.place) || undefined,
    meetTime: (stored.meetTime ?? planned?.meetTime) || undefined,
    opponent: stored.opponent || undefined,
    homeAway: stored.homeAway,
    competition: stored.competition || undefined,
    status: stored.status ?? "planned",
    cancelReason: stored.cancelReason || undefined,
    postponedFrom: stored.postponedFrom,
    importKey: stored.importKey,
    kept: stored.kept,
  };
}

function isPaused(id: string, { type, day }: Pick<CalendarEvent, "type" | "day">, schedule: Schedule): boolean {
  return type !== "match" && schedule.breaks.some((pause) => isWithin(day, pause)) && !schedule.hasAttendance(id);
}

function resolveStored(stored: StoredEvent, schedule: Schedule): CalendarEvent | undefined {
  if (stored.skipped) return undefined;
  const key = parseOccurrenceId(stored.id);
  if (!key) return withOwnFields(stored);
  const week = plannedInWeek(schedule.parts.get(key.rootId) ?? [], key.week);
  const planned = week.get(key.slot);
  // One that has outlived its series stands alone from then on.
  const event = withOwnFields(stored, planned ?? stored.lastKnown, planned && key.rootId);
  if (!event || (planned && !isPaused(event.id, event, schedule))) return event;
  const isReplaced = !planned && !ownDay(stored) && [...week.values()].some(({ day }) => day === event.day);
  const shows = (stored.kept && !isReplaced) || stored.status === "done" || schedule.hasAttendance(stored.id);
  return shows ? event : undefined;
}

function fromSeries(id: string, facts: OccurrenceFacts, { teamId, rootId }: Series): CalendarEvent {
  return { ...facts, id, teamId, seriesId: rootId, status: "planned" };
}

/** Whether a stored event can fall in the range, told without resolving it. */
function mayFallIn(stored: StoredEvent, range: DayRange, firstWeek: Day): boolean {
  const day = ownDay(stored);
  if (day) return isWithin(day, range);
  const weekEnd = stored.id.lastIndexOf("~");
  const week = stored.id.slice(weekEnd - 10, weekEnd);
  return week >= firstWeek && week <= range.end;
}

/** By day and time; an event with no time comes last on its day. */
function compareEvents(a: CalendarEvent, b: CalendarEvent): number {
  return compareText(a.day, b.day) || compareText(a.time ?? "~", b.time ?? "~") || compareText(a.id, b.id);
}

/** The events that start in a range, in order, with cancelled ones and the computed occurrences of every series. */
export function eventsBetween(records: ScheduleRecords, range: DayRange): CalendarEvent[] {
  const schedule = readSchedule(records);
  const events: CalendarEvent[] = [];
  const firstWeek = dayNumber(range.start) ? weekStartOf(range.start) : "";
  // An occurrence that has outlived its slot keeps its day to itself, so that the day never has the training twice.
  const takenDays = new Set<string>();
  for (const stored of Object.values(records.event)) {
    const event = mayFallIn(stored, range, firstWeek) ? resolveStored(stored, schedule) : undefined;
    if (!event || !isWithin(event.day, range)) continue;
    const rootId = !event.seriesId && !ownDay(stored) && parseOccurrenceId(event.id)?.rootId;
    if (rootId) takenDays.add(`${rootId}/${event.day}`);
    events.push(event);
  }
  for (const parts of schedule.parts.values()) {
    const [first] = parts;
    for (const [id, facts] of plannedBetween(parts, range)) {
      if (!first || records.event[id] || takenDays.has(`${first.rootId}/${facts.day}`)) continue;
      if (!isPaused(id, facts, schedule)) events.push(fromSeries(id, facts, first));
    }
  }
  return events.sort(compareEvents);
}

/** What the series plans under an occurrence's id, whatever was changed in it since. */
export function plannedFacts(records: Pick<ScheduleRecords, "series">, id: string): OccurrenceFacts | undefined {
  const key = parseOccurrenceId(id);
  return key && plannedInWeek(seriesParts(records).get(key.rootId) ?? [], key.week).get(key.slot);
}

/** Gives nothing for an event that is deleted, paused by a break, or no longer part of its series. */
export function eventById(records: ScheduleRecords, id: string): CalendarEvent | undefined {
  const schedule = readSchedule(records);
  const stored = Object.hasOwn(records.event, id) ? records.event[id] : undefined;
  if (stored) return resolveStored(stored, schedule);
  const [first] = schedule.parts.get(parseOccurrenceId(id)?.rootId ?? "") ?? [];
  const facts = plannedFacts(records, id);
  return first && facts && !isPaused(id, facts, schedule) ? fromSeries(id, facts, first) : undefined;
}

/** The events that a break pauses on one day, any of which the coach may keep. */
export function pausedOn(records: ScheduleRecords, day: Day): CalendarEvent[] {
  const range = { start: day, end: day };
  if (!Object.values(records.break).some((pause) => isWithin(day, pause))) return [];
  const shown = new Set(eventsBetween(records, range).map(({ id }) => id));
  return eventsBetween({ ...records, break: {} }, range).filter(({ id }) => !shown.has(id));
}

/** Every id in a range whose attendance matters: attendance also brings a paused or dropped occurrence into view. */
export function attendableIds(records: ScheduleRecords, range: DayRange): string[] {
  const dropped = Object.values(records.event).filter(
    ({ day, lastKnown }) => lastKnown && isWithin(day ?? lastKnown.day, range),
  );
  return [...new Set([...eventsBetween({ ...records, break: {} }, range), ...dropped].map(({ id }) => id))];
}

export function occurrenceFacts(event: CalendarEvent): OccurrenceFacts {
  const { type, day, time, durationMin, title, place, meetTime } = event;
  return { type, day, time, durationMin, title, place, meetTime };
}

/** Stores an occurrence before it gets attendance or a session. It loses to any hand edit made on another device. */
export function pinEvent(records: Pick<ScheduleRecords, "event">, event: CalendarEvent): Edit[] {
  if (records.event[event.id] || !event.seriesId) return [];
  const lastKnown = occurrenceFacts(event);
  return [setRecord(event.teamId, "event", event.id, { lastKnown }, { generated: true, ifAbsent: true })];
}
