import { type CalendarEvent, pinEvent } from "../calendar";
import type { AttendanceState } from "../records/calendar";
import { type Edit, removeRecord, setRecord } from "../records/edits";
import type { Day } from "../records/fields";
import { attendanceId } from "../records/ids";
import type { Entity, Player, TeamRecords } from "../records/registry";
import { hasLeft, sortedPlayers } from "../squad";

type MarkRecords = Pick<TeamRecords, "attendance" | "player">;

export function markOf(
  records: Pick<TeamRecords, "attendance">,
  eventId: string,
  playerId: string,
): AttendanceState | undefined {
  return records.attendance[attendanceId(eventId, playerId)]?.state;
}

/** Goes through the players, so that a deleted player's marks are hidden, late arrivals too. */
export function marksOf(records: MarkRecords, eventId: string): Entity<"attendance">[] {
  return Object.keys(records.player).flatMap((playerId) => records.attendance[attendanceId(eventId, playerId)] ?? []);
}

/** Who is on an event's checklist: that day's squad, and leavers who have a mark. */
export function rosterOf(records: MarkRecords, event: CalendarEvent): Player[] {
  return sortedPlayers(records).filter((player) => !hasLeft(player, event.day) || markOf(records, event.id, player.id));
}

export function isDone(event: CalendarEvent, records: MarkRecords, today: Day): boolean {
  if (event.status !== "planned") return event.status === "done";
  return event.day <= today && Object.keys(records.player).some((id) => markOf(records, event.id, id) === "present");
}

/** With no state, it clears the mark. */
export function markPlayer(
  records: Pick<TeamRecords, "event">,
  event: CalendarEvent,
  playerId: string,
  state: AttendanceState | undefined,
): Edit[] {
  const id = attendanceId(event.id, playerId);
  if (!state) return [removeRecord(event.teamId, "attendance", id)];
  return [
    ...pinEvent(records, event),
    setRecord(event.teamId, "attendance", id, { eventId: event.id, playerId, state }),
  ];
}

/** Keeps the marks already made, and yields to one that a colleague makes by hand meanwhile. */
export function markRest(
  records: MarkRecords & Pick<TeamRecords, "event">,
  event: CalendarEvent,
  state: AttendanceState,
): Edit[] {
  const marks = rosterOf(records, event)
    .filter(({ id }) => !markOf(records, event.id, id))
    .map(({ id: playerId }) =>
      setRecord(
        event.teamId,
        "attendance",
        attendanceId(event.id, playerId),
        { eventId: event.id, playerId, state },
        { generated: true, ifAbsent: true },
      ),
    );
  return marks.length > 0 ? [...pinEvent(records, event), ...marks] : [];
}
