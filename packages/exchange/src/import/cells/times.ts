import type { ClockTime } from "@coach/domain";

const MINUTES_A_DAY = 1440;
const CLOCK =
  "(\\d{1,2})(?:[:.,h] ?(\\d\\d?)(?::\\d\\d(?:\\.\\d+)?)?|(\\d\\d))?(?!\\d) ?(?:([ap])\\.? ?m\\b\\.?|([ap])\\b|uhr\\b|hrs\\b|h\\b)?";
const PREFIX = "(?:(?:ko|k\\.o\\.|kick[- ]?off|ansto(?:ß|ss)|ca\\.|ab|um|at|von|from):? ?)?";
const SPAN = new RegExp(`^${PREFIX}${CLOCK}(?: ?(?:[-–—]|to|bis) ?${CLOCK})?`, "i");
const OFFSET = /^ ?(?:z|utc|gmt(?=[+-]))?(?:([+-])(\d\d):?(\d\d)?)?$/i;

/** "Treffen 10:15" or "meet at 9.30am", at the end of a typed line. */
export const MEETING =
  /(?:^|[ (–-]+)(?:treff(?:en|punkt)?|meet):? (?:um |at )?(\d\d?(?:[:.]\d\d)? ?(?:uhr|[ap]m)?)\)?$/i;

/** Minutes since midnight. */
export interface TypedTime {
  start: number;
  end?: number;
  /** Minutes ahead of UTC, where the cell names an instant. */
  offset?: number;
  rest: string;
}

export function clockTime(minutes: number): ClockTime {
  const within = (minutes + MINUTES_A_DAY) % MINUTES_A_DAY;
  return [Math.floor(within / 60), within % 60].map((part) => String(part).padStart(2, "0")).join(":");
}

function minutesOf(hourText: string, minuteText = "0", half?: string): number | undefined {
  const hour = Number(hourText);
  // A spreadsheet shortens 10.30 to 10.3.
  const minute = Number(minuteText.padEnd(2, "0"));
  if (hour > 24 || minute > 59 || (hour === 24 && minute > 0)) return undefined;
  if (half && hour <= 12) return ((hour % 12) + (/p/i.test(half) ? 12 : 0)) * 60 + minute;
  // Nobody kicks off at 2:30 in the night; "02:30" is taken at its word.
  return (/^[1-6]$/.test(hourText) ? hour + 12 : hour) * 60 + minute;
}

function readInstant(text: string): TypedTime | undefined {
  const [, hour, minute, zone] = /^(\d\d):(\d\d)(?::\d\d(?:\.\d+)?|(?=[ z+]))(.+)$/i.exec(text) ?? [];
  const offset = zone ? OFFSET.exec(zone) : null;
  const start = hour && offset ? minutesOf(hour, minute) : undefined;
  if (!offset || start === undefined) return undefined;
  const ahead = Number(offset[2] ?? 0) * 60 + Number(offset[3] ?? 0);
  return { start, offset: offset[1] === "-" ? -ahead : ahead, rest: "" };
}

/** Reads the time, or the span of time, that a cell starts with. */
export function readTypedTime(text: string): TypedTime | undefined {
  if (/^0[.,](\d{3,}|5|75)$/.test(text)) {
    return { start: Math.round(Number(text.replace(",", ".")) * MINUTES_A_DAY), rest: "" };
  }
  const instant = readInstant(text);
  if (instant) return instant;
  const spelled = text.replace(/^(12 )?(noon|midday)/i, "12:00");
  const found = SPAN.exec(spelled);
  if (!found?.[1]) return undefined;
  const [startHalf, endHalf] = [found[4] ?? found[5], found[9] ?? found[10]];
  const end = found[6] ? minutesOf(found[6], found[7] ?? found[8], endHalf) : undefined;
  // In "6-7:30pm" the start shares the end's half of the day, unless that would put it after the end.
  const shared = minutesOf(found[1], found[2] ?? found[3], startHalf ?? endHalf);
  const isLate = !startHalf && endHalf && shared !== undefined && end !== undefined && shared > end;
  const start = isLate ? shared - 720 : shared;
  const rest = spelled.slice(found[0].length).replace(/^[\s,:|–-]+/, "");
  return start === undefined ? undefined : { start, end, rest };
}

/** Whether the text starts with something that can only be a time. */
export function startsWithTime(text: string): boolean {
  return (
    /^\d\d?([:.]\d\d(?!\.\d)|([-–]\d\d?([:.]\d\d)?)? ?([ap]\.?m|uhr)\b)/i.test(text) &&
    readTypedTime(text) !== undefined
  );
}

/** "90", "90 min", "1:30", "1.5 h", "1h 30m" or "2x35". */
export function readDuration(text: string): number | undefined {
  const periods = /^(\d) ?[x×] ?(\d\d)/i.exec(text);
  if (periods) return Number(periods[1]) * Number(periods[2]);
  const clock = /^(\d\d?)(?::| ?(?:h|hrs?|hours?|std\.?) ?)(\d\d)/i.exec(text);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2]) || undefined;
  const [, digits, unit = ""] = /^(\d{1,5}(?:[.,]\d+)?) ?([a-z']*)/i.exec(text) ?? [];
  const amount = Number(digits?.replace(",", "."));
  return Math.round(/^(h|st)/i.test(unit) || (!unit && amount < 9) ? amount * 60 : amount) || undefined;
}
