import type { CalendarEvent } from "@coach/domain/calendar";
import type { Format } from "@/lib/format";
import { eventName, joinFacts } from "@/services/calendar/eventTexts";

export function matchLabel(match: CalendarEvent, format: Format): string {
  return joinFacts([format.day(match.day, "dayMonth"), eventName(match)]);
}
