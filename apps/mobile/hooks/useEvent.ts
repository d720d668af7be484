import { type CalendarEvent, eventById } from "@coach/domain/calendar";
import { useEffect, useMemo } from "react";
import { loadAttendance } from "@/store/history";
import { useRecords } from "./useTeam";

/** An event of the active team, with its attendance loaded however old it is. Nothing once it is deleted. */
export function useEvent(eventId: string | undefined): CalendarEvent | undefined {
  const records = useRecords();
  const event = useMemo(() => (eventId ? eventById(records, eventId) : undefined), [records, eventId]);
  const { teamId, day } = event ?? {};
  useEffect(() => {
    if (teamId && day) void loadAttendance(teamId, { start: day, end: day });
  }, [teamId, day]);
  return event;
}
