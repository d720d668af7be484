import { type Edit, removeRecord, setRecord } from "../records/edits";
import type { ClockTime, Day } from "../records/fields";
import type { RecordData } from "../records/registry";
import { isWithin } from "../time/days";
import { meetTimeAfterMove } from "./clock";
import { eventById, occurrenceFacts, pinEvent, plannedFacts } from "./events";
import { parseOccurrenceId } from "./occurrences";
import type { CalendarEvent, EventFacts, ScheduleRecords } from "./types";

type EventFields = Partial<RecordData<"event">>;

function startOf({ day, time }: { day: Day; time?: ClockTime }): string {
  return time ? `${day}T${time}` : day;
}

function write(records: ScheduleRecords, event: CalendarEvent, fields: EventFields): Edit[] {
  return [...pinEvent(records, event), setRecord(event.teamId, "event", event.id, fields)];
}

function putBackOn(records: ScheduleRecords, event: CalendarEvent, fields: EventFields): Edit[] {
  const lifted = event.status === "cancelled" ? [removeRecord(event.teamId, "cancellation", event.id)] : [];
  return [...lifted, ...write(records, event, { ...fields, status: "planned", cancelReason: undefined })];
}

export function createEvent(teamId: string, id: string, { day, time, ...facts }: EventFacts): Edit[] {
  return [setRecord(teamId, "event", id, { ...facts, start: startOf({ day, time }), status: "planned" })];
}

/** An occurrence stores only what differs, so a field that is set back to the series' value follows it again. */
function occurrenceFields(records: ScheduleRecords, event: CalendarEvent, changes: Partial<EventFacts>): EventFields {
  const planned: Partial<EventFacts> | undefined = plannedFacts(records, event.id);
  const hasStart = Boolean(records.event[event.id]?.start);
  const own = hasStart ? { day: event.day, time: event.time, ...changes } : changes;
  const fields = Object.entries(own).map(([key, value]) => {
    const followsSeries = planned && value === planned[key as keyof EventFacts];
    return [key, followsSeries ? undefined : (value ?? (key === "homeAway" ? undefined : ""))];
  });
  const { day } = changes;
  const entersBreak = day && Object.values(records.break).some((pause) => isWithin(day, pause));
  return { ...Object.fromEntries(fields), ...(hasStart && { start: undefined }), ...(entersBreak && { kept: true }) };
}

function fieldsFor(records: ScheduleRecords, opened: CalendarEvent, changes: Partial<EventFacts>): EventFields {
  // Sync may have changed the event since its form was opened.
  const event = eventById(records, opened.id) ?? opened;
  if (parseOccurrenceId(event.id)) return occurrenceFields(records, event, changes);
  const { day: _day, time: _time, ...rest } = changes;
  return "day" in changes || "time" in changes ? { ...rest, start: startOf({ ...event, ...changes }) } : rest;
}

/** Changes one event, or one occurrence of a series. `changes` holds only what the coach changed. */
export function updateEvent(records: ScheduleRecords, event: CalendarEvent, changes: Partial<EventFacts>): Edit[] {
  return Object.keys(changes).length === 0 ? [] : write(records, event, fieldsFor(records, event, changes));
}

interface Target {
  day: Day;
  time?: ClockTime;
}

function changesToReach(event: CalendarEvent, { day, time }: Target): Partial<EventFacts> {
  return {
    ...(day !== event.day && { day }),
    ...(time !== event.time && { time, meetTime: meetTimeAfterMove(event, time) }),
  };
}

export function moveEvent(records: ScheduleRecords, event: CalendarEvent, target: Target): Edit[] {
  return updateEvent(records, event, changesToReach(event, target));
}

/** A move that remembers the day first planned. With no target the event waits there, struck through. */
export function postponeEvent(records: ScheduleRecords, event: CalendarEvent, target?: Target): Edit[] {
  const postponedFrom = event.postponedFrom ?? event.day;
  if (!target) return write(records, event, { status: "cancelled", postponedFrom: event.day });
  return putBackOn(records, event, {
    ...fieldsFor(records, event, changesToReach(event, target)),
    postponedFrom: postponedFrom === target.day ? undefined : postponedFrom,
  });
}

/** Postponed, and still without a new day. */
export function awaitsNewDay(event: CalendarEvent): boolean {
  return event.status === "cancelled" && event.postponedFrom === event.day;
}

export function duplicateEvent(event: CalendarEvent, id: string, target: Target): Edit[] {
  const { opponent, homeAway, competition } = event;
  const facts = { ...occurrenceFacts(event), opponent, homeAway, competition };
  return createEvent(event.teamId, id, { ...facts, ...changesToReach(event, target) });
}

export function reinstateEvent(records: ScheduleRecords, event: CalendarEvent): Edit[] {
  return putBackOn(records, event, awaitsNewDay(event) ? { postponedFrom: undefined } : {});
}

/** Lets one training of a series take place inside a break. */
export function keepEvent(records: ScheduleRecords, event: CalendarEvent): Edit[] {
  return write(records, event, { kept: true });
}

/** Its session, attendance and score stay stored, so that undoing brings everything back. */
export function deleteEvent(event: CalendarEvent): Edit[] {
  return parseOccurrenceId(event.id)
    ? [setRecord(event.teamId, "event", event.id, { skipped: true })]
    : [removeRecord(event.teamId, "event", event.id)];
}

export function markDone(records: ScheduleRecords, event: CalendarEvent, done: boolean): Edit[] {
  return write(records, event, { status: done ? "done" : "planned" });
}
