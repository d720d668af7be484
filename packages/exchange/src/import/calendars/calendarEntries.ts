import { type EventMend, ImportError, MAX_ROWS, type ReadOptions } from "../../model";
import type { Entries, Entry } from "../schedule/entry";
import { startOf } from "./eventEntry";
import { clockFor } from "./moments";
import { type Property, parseCalendar, propertyOf, type RawEvent, textOf } from "./parseCalendar";
import { repeating } from "./repeatingEvent";
import { type Context, leaveOut, single } from "./singleEvent";

/** The event with the start, and perhaps the rule, that the coach gave it. Its end went with the start that it had. */
function mended(event: RawEvent, { day, time, everyWeeks }: EventMend, timeZone: string): RawEvent {
  const replaced = ["dtstart", "dtend", ...(everyWeeks === undefined ? [] : ["rrule"])];
  const start: Property = ["dtstart", { tzid: timeZone }, "date-time", time ? `${day}T${time}:00` : day];
  const rule: Property[] = everyWeeks ? [["rrule", {}, "recur", { freq: "WEEKLY", interval: everyWeeks }]] : [];
  return {
    line: event.line,
    properties: [start, ...rule, ...event.properties.filter(([name]) => !replaced.includes(name))],
    broken: event.broken.filter((name) => !replaced.includes(name)),
  };
}

/** Events that share a UID. Some feeds give many events the same one, so only a rising SEQUENCE makes a revision. */
function entriesOfGroup(group: RawEvent[], context: Context): Entry[] {
  const bySequence = [...group].sort((a, b) => Number(textOf(a, "sequence")) - Number(textOf(b, "sequence")));
  const isOverride = (event: RawEvent): boolean => propertyOf(event, "recurrence-id") !== undefined;
  const repeats = (event: RawEvent): boolean => Boolean(propertyOf(event, "rrule") ?? propertyOf(event, "rdate"));
  const masters = bySequence.filter((event) => !isOverride(event));
  const overrides = bySequence.filter(isOverride);
  const isRevised =
    masters.length > 1 && new Set(masters.map((event) => textOf(event, "sequence"))).size === masters.length;
  const current = isRevised ? masters.slice(-1) : masters;
  const owner = current.find(repeats) ?? current[0];
  if (!owner) return overrides.flatMap((event) => single(event, context));
  return current.flatMap((event) => {
    const start = startOf(event);
    const own = event === owner ? overrides : [];
    if (event.broken.includes("rrule")) return leaveOut(event, "badRule", context);
    return start && (repeats(event) || own.length > 0) ? repeating(event, start, own, context) : single(event, context);
  });
}

export function calendarEntries(text: string, { timeZone, today, mends }: ReadOptions): Entries {
  const calendar = parseCalendar(text);
  const endsOnItsStart = (event: RawEvent): boolean =>
    textOf(event, "dtend").length === 10 && textOf(event, "dtend") === textOf(event, "dtstart");
  const context: Context = {
    clock: clockFor(calendar, timeZone),
    holidaysOnly: /ferien|feiertage|holidays/i.test(textOf(calendar.head, "x-wr-calname")),
    endsInclusive: calendar.events.some(endsOnItsStart),
    today,
    budget: { steps: 0 },
    skipped: [],
  };
  const groups = new Map<string | RawEvent, RawEvent[]>();
  for (const read of calendar.events) {
    const mend = mends?.[read.line];
    const event = mend && "day" in mend ? mended(read, mend, timeZone) : read;
    const uid = textOf(event, "uid") || event;
    const group = groups.get(uid) ?? [];
    group.push(event);
    groups.set(uid, group);
  }
  const entries = [...groups.values()].flatMap((group) => entriesOfGroup(group, context));
  if (entries.length > MAX_ROWS) throw new ImportError("tooManyRows");
  return { entries, skipped: context.skipped };
}
