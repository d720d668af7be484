import { instantOf, isTimeZone, wallClockAt } from "@coach/domain";
import ICAL from "ical.js";
import { WINDOWS_TO_IANA_MAP } from "windows-iana";
import { validDay } from "../cells/dates";
import { remembering } from "../cells/text";
import { type Property, type RawCalendar, textOf } from "./parseCalendar";

/** A day, `2027-02-28`, or a wall-clock time, `2027-02-28T11:30`, with the TZID that the file gives it. */
export interface Moment {
  local: string;
  zone: string;
}

export interface Clock {
  /** As the team's clocks show it. A day stays as it is. */
  inTeamZone(moment: Moment): string;
  minutesBetween(start: Moment, end: Moment): number;
}

const UTC = "UTC";
/** Each one costs the library centuries of clock changes. */
const MOST_DEFINED_ZONES = 12;

export function readMoment(value: unknown, zone = ""): Moment | undefined {
  const found = /^(\d{4})-(\d\d)-(\d\d)(?:(T(?:[01]\d|2[0-3]):[0-5]\d):\d\d(Z)?)?$/.exec(String(value));
  const day = found && validDay(Number(found[1]), Number(found[2]), Number(found[3]));
  return day ? { local: day + (found[4] ?? ""), zone: found[5] ? UTC : zone } : undefined;
}

/** A period counts by its start. */
export function momentsOf(property: Property | undefined): Moment[] {
  const [, parameters, , ...values] = property ?? [];
  return values.flatMap((value) => readMoment(Array.isArray(value) ? value[0] : value, parameters?.tzid) ?? []);
}

function namedZone(id: string): string | undefined {
  const windows = WINDOWS_TO_IANA_MAP.find(({ windowsName, territory }) => windowsName === id && territory === "001");
  // Some writers put a path of their own before the name.
  const names = [windows?.iana[0], id, id.split("/").slice(-3).join("/"), id.split("/").slice(-2).join("/")];
  // Intl also takes abbreviations, but its BST is in Bangladesh and its EST has no summer time.
  return names.find((name) => name && /^([a-z]+\/|(utc|gmt|cet)$)/i.test(name) && isTimeZone(name));
}

function definedZone(definition: string | undefined): ((local: string) => number) | undefined {
  const rules = definition?.match(/^RRULE.*/gim) ?? [];
  const isPlain = (rule: string): boolean =>
    /FREQ=YEARLY/.test(rule) && /BYMONTH=\d/.test(rule) && !/BY(HOUR|MIN|SEC)/.test(rule);
  if (!definition || rules.length > 20 || !rules.every(isPlain)) return undefined;
  try {
    const zone = new ICAL.Timezone(new ICAL.Component(ICAL.parse(definition)));
    const instant = (local: string): number =>
      Date.parse(`${local}Z`) - zone.utcOffset(ICAL.Time.fromDateTimeString(`${local}:00`)) * 1000;
    return Number.isNaN(instant("2099-12-31T12:00")) ? undefined : instant;
  } catch {
    return undefined;
  }
}

/** A TZID is an IANA or Windows name, else the file's own definition, else the calendar's zone, else the team's. */
export function clockFor(calendar: RawCalendar, teamZone: string): Clock {
  const fallback = namedZone(textOf(calendar.head, "x-wr-timezone")) ?? teamZone;
  let defined = 0;
  const zoneOf = remembering((id: string) => {
    const named = id ? namedZone(id) : undefined;
    return (
      named ?? (id && defined++ < MOST_DEFINED_ZONES ? definedZone(calendar.zones.get(id)) : undefined) ?? fallback
    );
  });
  const instant = ({ local, zone: id }: Moment): number => {
    const zone = zoneOf(id);
    if (zone === UTC) return Date.parse(`${local}Z`);
    return typeof zone === "string" ? instantOf(local, zone) : zone(local);
  };
  return {
    inTeamZone: (moment) =>
      moment.local.length === 10 || zoneOf(moment.zone) === teamZone
        ? moment.local
        : wallClockAt(instant(moment), teamZone),
    minutesBetween: (start, end) =>
      (start.zone === end.zone
        ? Date.parse(`${end.local}Z`) - Date.parse(`${start.local}Z`)
        : instant(end) - instant(start)) / 60_000,
  };
}
