import ICAL from "ical.js";
import { OWN_FIELDS } from "../../icalendar/ownFields";
import { ImportError, MAX_ROWS } from "../../model";

/** A property in jCal form. */
export type Property = [
  name: string,
  parameters: { tzid?: string; range?: string },
  type: string,
  ...values: unknown[],
];

export interface RawEvent {
  line: number;
  properties: Property[];
  /** The names of properties whose lines could not be read. */
  broken: string[];
}

export interface RawCalendar {
  head: RawEvent;
  events: RawEvent[];
  /** Each VTIMEZONE's text, by its TZID. */
  zones: Map<string, string>;
}

// biome-ignore format: one list
const READ = new Set<string>([
  "uid", "summary", "location", "status", "categories", "dtstart", "dtend", "duration", "rrule", "rdate", "exdate",
  "recurrence-id", "sequence", "x-wr-timezone", "x-wr-calname", "x-microsoft-cdo-alldayevent", ...Object.values(OWN_FIELDS),
]);
const DATES = /^(dtstart|dtend|rdate|exdate|recurrence-id)$/;

// Real files give a bare date where the standard wants VALUE=DATE.
ICAL.design.strict = false;

function addProperty(target: RawEvent, name: string, line: string): void {
  // Some writers spell dates as ISO 8601 does, or drop the seconds.
  const mended = DATES.test(name)
    ? line
        .replace(
          /(\d{4})-(\d\d)-(\d\d)(?:T(\d\d):(\d\d):?)?/g,
          (_, y, m, d, h, min) => `${y}${m}${d}${h ? `T${h}${min}` : ""}`,
        )
        .replace(/T\d{4}(?=Z|,|$)/g, (time) => `${time}00`)
    : line;
  try {
    target.properties.push(ICAL.parse.property(mended, ICAL.design.icalendar) as Property);
  } catch {
    target.broken.push(name);
  }
}

function* unfoldedLines(text: string): Generator<[number, string]> {
  const lines = text.split(/\r{0,2}\n|\r/);
  for (let index = 0; index < lines.length; ) {
    const first = index;
    let line = lines[index++] ?? "";
    while (/^[ \t]/.test(lines[index] ?? "")) line += lines[index++]?.slice(1);
    yield [first + 1, line.trim()];
  }
}

/** Hands the library one line at a time, so that a bad line spoils its own event at most. */
export function parseCalendar(text: string): RawCalendar {
  const calendar: RawCalendar = { head: { line: 1, properties: [], broken: [] }, events: [], zones: new Map() };
  let event: RawEvent | undefined;
  let zone: string[] | undefined;
  let inAlarm = false;
  let complete = false;
  for (const [number, line] of unfoldedLines(text)) {
    const name = /^[\w-]+(?=[:;])/.exec(line)?.[0].toLowerCase() ?? "";
    const marker = name === "begin" || name === "end" ? line.toUpperCase() : "";
    if (marker === "BEGIN:VTIMEZONE") zone = [];
    zone?.push(line);
    if (marker === "BEGIN:VEVENT") {
      event = { line: number, properties: [], broken: [] };
      [zone, inAlarm, complete] = [undefined, false, false];
      if (calendar.events.push(event) > MAX_ROWS) throw new ImportError("tooManyRows");
    } else if (marker === "END:VTIMEZONE" && zone) {
      const id = zone.find((own) => /^TZID[:;]/i.test(own))?.replace(/^[^:]*:|\\/g, "");
      calendar.zones.set(id ?? "", zone.join("\r\n"));
      zone = undefined;
    } else if (marker === "END:VEVENT") event = undefined;
    else if (marker === "END:VCALENDAR") complete = true;
    else if (marker.endsWith(":VALARM")) inAlarm = name === "begin";
    else if (!zone && !inAlarm && READ.has(name)) addProperty(event ?? calendar.head, name, line);
  }
  // A download that broke off would otherwise pass for a shorter season.
  if (!complete) throw new ImportError("damagedCalendar");
  if (calendar.events.length === 0) throw new ImportError("noEvents");
  return calendar;
}

export function propertyOf({ properties }: RawEvent, name: string): Property | undefined {
  return properties.find((property) => property[0] === name);
}

export function textOf(event: RawEvent, name: string): string {
  return propertyOf(event, name)?.slice(3).join(", ") ?? "";
}
