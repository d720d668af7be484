import type { CalendarEvent } from "@coach/domain/calendar";

/** Shares one event as an .ics file. */
export function useExportEvent(): (event: CalendarEvent) => Promise<void> {
  return async () => {};
}
