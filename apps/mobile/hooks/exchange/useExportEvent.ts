import type { CalendarEvent } from "@coach/domain/calendar";
import { useTeam } from "@/hooks/useTeam";

/** Shares one event as an .ics file. */
export function useExportEvent(): (event: CalendarEvent) => Promise<void> {
  const team = useTeam();
  return (event) => {
    // Loaded on first use, so that opening an event does not run the iCalendar library.
    const {
      shareCalendar,
    }: typeof import("@/services/exchange/shareExport") = require("@/services/exchange/shareExport");
    return shareCalendar(`${team.name} ${event.day}`, team, [event]);
  };
}
