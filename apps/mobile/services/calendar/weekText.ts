import type { DayRange, Team, TeamRecords } from "@coach/domain";
import { type CalendarEvent, eventsBetween, rangesOverlap } from "@coach/domain/calendar";
import type { Format } from "@/lib/format";
import { i18n } from "@/lib/i18n";
import { cancelledText, eventFullName, eventTimes, joinFacts, meetingText, spanText } from "./eventTexts";

function eventLines(event: CalendarEvent, format: Format): string {
  const heading = `${format.day(event.day)}: ${eventFullName(event)}`;
  const facts =
    event.status === "cancelled"
      ? [cancelledText(event).toUpperCase(), event.cancelReason]
      : [eventTimes(event, format), meetingText(event, format), event.place];
  return `${heading}\n${joinFacts(facts)}`;
}

/** A week for a chat group: plain text with no markup, no players and no staff notes. */
export function weekText(team: Team, records: TeamRecords, week: DayRange, format: Format): string {
  const breaks = Object.values(records.break)
    .filter((pause) => rangesOverlap(pause, week))
    .map((pause) => `${pause.name}: ${spanText(pause, format)}`);
  const events = eventsBetween(records, week).map((event) => eventLines(event, format));
  const heading = [joinFacts([team.name, spanText(week, format)]), ...breaks].join("\n");
  return [heading, ...(events.length > 0 ? events : [i18n.t("calendar.weekOff")])].join("\n\n");
}
