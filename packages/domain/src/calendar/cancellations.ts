// Sync keeps whole records, so a colleague's edit of an event can replace the version that says "cancelled". A
// cancellation is therefore a record of its own, from which the event's status is written, and written again if lost.
// The status stays on the event, where viewers, the calendar subscription and older apps read it.
import { type Edit, setRecord } from "../records/edits";
import type { Entity, TeamRecords } from "../records/registry";
import { pinEvent } from "./events";
import type { CalendarEvent } from "./types";

/** Generated, so that it never costs a colleague their edit. */
function markCancelled({ teamId, id, serial, cancelReason }: Omit<Entity<"cancellation">, "updatedAt">): Edit {
  const fields = { status: "cancelled", cancelReason, cancelSerial: serial } as const;
  return setRecord(teamId, "event", id, fields, { generated: true });
}

export function cancelEvent(records: Pick<TeamRecords, "event">, event: CalendarEvent, reason: string): Edit[] {
  const { teamId, id } = event;
  const fields = { serial: (records.event[id]?.cancelSerial ?? 0) + 1, cancelReason: reason.trim() || undefined };
  return [
    ...pinEvent(records, event),
    markCancelled({ teamId, id, ...fields }),
    setRecord(teamId, "cancellation", id, fields),
  ];
}

/** Cancels again each event that sync replaced by a version which never knew of its cancellation. */
export function upholdCancellations(records: Pick<TeamRecords, "event" | "cancellation">): Edit[] {
  return Object.values(records.cancellation)
    .filter(({ id, serial }) => Object.hasOwn(records.event, id) && (records.event[id]?.cancelSerial ?? 0) < serial)
    .map(markCancelled);
}
