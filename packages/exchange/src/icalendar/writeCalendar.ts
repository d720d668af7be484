import { addDays, type EventType, instantOf, type Team } from "@coach/domain";
import type { CalendarEvent, EventFacts } from "@coach/domain/calendar";
import ICAL from "ical.js";
import { eventUid, OWN_FIELDS } from "./ownFields";

/** Whatever is given is written, so a caller that must hide a field leaves it out. A `CalendarEvent` fits. */
export type EventToWrite = EventFacts & Pick<CalendarEvent, "id" | "status">;

/** In the reader's language. `meet` stands before the meeting time. */
export type CalendarLabels = Record<EventType | "cancelled" | "meet", string>;

export interface CalendarToWrite {
  team: Pick<Team, "id" | "name" | "timeZone">;
  events: EventToWrite[];
  labels: CalendarLabels;
  /** Milliseconds since 1970, for DTSTAMP. */
  now: number;
}

type Property = [name: string, parameters: Record<string, string>, type: string, value: string];

const LONGEST_EVENT_MIN = 366 * 24 * 60;

// A folded line starts with a space, which counts towards the standard's 75 bytes.
ICAL.foldLength = 74;

function text(name: string, value: string | undefined): Property[] {
  // The library escapes line feeds only. Any other control character could end a line for some reader.
  const safe = value?.replace(/\r\n?|[\u2028\u2029]/g, "\n").replace(/[^\P{Cc}\n]/gu, " ");
  return safe ? [[name, {}, "text", safe]] : [];
}

function utc(name: string, instant: number): Property {
  return [name, {}, "date-time", `${new Date(instant).toISOString().slice(0, 19)}Z`];
}

function span({ day, time, durationMin }: EventToWrite, timeZone: string): Property[] {
  if (!time) {
    return [
      ["dtstart", {}, "date", day],
      ["dtend", {}, "date", addDays(day, 1)],
    ];
  }
  const start = instantOf(`${day}T${time}`, timeZone);
  return [utc("dtstart", start), utc("dtend", start + Math.min(durationMin, LONGEST_EVENT_MIN) * 60_000)];
}

function titleOf({ type, title, opponent, homeAway }: EventToWrite, { team, labels }: CalendarToWrite): string {
  if (type !== "match" || !opponent) return title || `${labels[type]}: ${team.name}`;
  return homeAway === "away" ? `${opponent} – ${team.name}` : `${team.name} – ${opponent}`;
}

function propertiesOf(event: EventToWrite, calendar: CalendarToWrite): Property[] {
  const { team, labels, now } = calendar;
  const cancelled = event.status === "cancelled";
  const details = [event.competition, event.meetTime && `${labels.meet} ${event.meetTime}`];
  return [
    ...text("uid", eventUid(team.id, event.id)),
    utc("dtstamp", now),
    ...span(event, team.timeZone),
    // Not every calendar app shows STATUS, so the title says it too.
    ...text("summary", `${cancelled ? `${labels.cancelled}: ` : ""}${titleOf(event, calendar)}`),
    ...text("status", cancelled ? "CANCELLED" : "CONFIRMED"),
    ...text("location", event.place),
    ...text("description", details.filter(Boolean).join("\n")),
    ...Object.entries(OWN_FIELDS).flatMap(([field, name]) => text(name, event[field as keyof typeof OWN_FIELDS])),
  ];
}

/** An .ics file with one VEVENT for each event. Times are in UTC, so no reader needs our zone's rules. */
export function writeCalendar(calendar: CalendarToWrite): string {
  const { team, events } = calendar;
  const name = team.name.replace(/\p{Cc}/gu, " ");
  const head: Property[] = [
    ...text("version", "2.0"),
    ...text("prodid", "-//Soccer Coaching Planner//EN"),
    ...text("calscale", "GREGORIAN"),
    ["x-wr-calname", {}, "unknown", name.replace(/[\\;,]/g, "\\$&")],
    ["refresh-interval", {}, "duration", "PT6H"],
  ];
  return ICAL.stringify(["vcalendar", head, events.map((event) => ["vevent", propertiesOf(event, calendar), []])]);
}
