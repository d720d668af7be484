import { addDays, type TeamRecords } from "@coach/domain";
import { type CalendarEvent, type EventFacts, eventsBetween, isPlannable, overlapsWith } from "@coach/domain/calendar";
import { useMemo } from "react";

/** The events that clash with one that exists, or with one still being typed. */
export function useOverlaps(records: TeamRecords, event: EventFacts & { id?: string }): CalendarEvent[] {
  const { day } = event;
  const nearby = useMemo(
    () => (isPlannable(day) ? eventsBetween(records, { start: addDays(day, -1), end: addDays(day, 1) }) : []),
    [records, day],
  );
  return overlapsWith(event, nearby);
}
