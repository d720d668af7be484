import { MAX_SERIES_EVENTS } from "@coach/domain/calendar";
import { ImportError, MAX_ROWS, type ReadOptions, type SkippedRow, type SkipReason } from "../../model";
import { cleanText } from "../cells/text";
import { type Entries, type Entry, skip } from "../schedule/entry";
import { type EntryContext, entryMaker, startOf } from "./eventEntry";
import { clockFor, type Moment, momentsOf } from "./moments";
import { parseCalendar, propertyOf, type RawEvent, textOf } from "./parseCalendar";
import { expandRule, type RepeatContext, type Rule, weeklyPattern } from "./repeats";

type Context = EntryContext & RepeatContext & { skipped: SkippedRow[] };

function leaveOut(event: RawEvent, reason: SkipReason, { skipped }: Context, value?: string): [] {
  skipped.push(skip({ line: event.line, text: cleanText(textOf(event, "summary")) }, reason, value));
  return [];
}

function teamStarts(event: RawEvent, name: string, master: Moment, { clock }: Context): string[] {
  const moments = event.properties.filter((property) => property[0] === name).flatMap(momentsOf);
  return moments.map(({ local, zone }) => clock.inTeamZone({ local, zone: zone || master.zone }));
}

function single(event: RawEvent, context: Context): Entry[] {
  const start = startOf(event);
  if (start) return [entryMaker(event, start, context)(context.clock.inTeamZone(start))];
  const value = textOf(event, "dtstart");
  return leaveOut(event, value || event.broken.includes("dtstart") ? "badDate" : "noDate", context, cleanText(value));
}

/** An override may leave out what it does not change. */
function withDefaults(override: RawEvent, master: RawEvent): RawEvent {
  const inherited = master.properties.filter(([name]) => /^(summary|location|categories|x-coach)/.test(name));
  const [, ...originalStart] = propertyOf(override, "recurrence-id") ?? [];
  return { ...override, properties: [...override.properties, ...inherited, ["dtstart", ...originalStart] as never] };
}

function repeating(master: RawEvent, start: Moment, overrides: RawEvent[], context: Context): Entry[] {
  const rule = propertyOf(master, "rrule")?.[3] as Rule | undefined;
  const expanded = rule ? expandRule(rule, start, context) : [start];
  if (typeof expanded === "string") return leaveOut(master, expanded, context);

  const make = entryMaker(master, start, context);
  const starts = expanded.map(context.clock.inTeamZone);
  const excluded = new Set(teamStarts(master, "exdate", start, context));
  const changed = new Map(
    overrides.map((override) => [teamStarts(override, "recurrence-id", start, context)[0], override]),
  );
  const occurrence = (teamStart: string, override?: RawEvent): Entry | undefined => {
    const regular = make(teamStart);
    const entry = override ? single(withDefaults(override, master), context)[0] : regular;
    const key = regular.key && `${regular.key}/${regular.day}`;
    return entry && { ...entry, durationMin: entry.durationMin ?? regular.durationMin, key };
  };
  const at = (teamStart: string): Entry | undefined => {
    const id = changed.has(teamStart) ? teamStart : teamStart.slice(0, 10);
    const override = changed.get(id);
    changed.delete(id);
    return excluded.has(teamStart) || excluded.has(teamStart.slice(0, 10))
      ? undefined
      : occurrence(teamStart, override);
  };
  const occurrences = starts.map((teamStart) => ({ plannedDay: teamStart.slice(0, 10), entry: at(teamStart) }));
  const planned = new Set(starts);
  const added = teamStarts(master, "rdate", start, context)
    .map((date) => (date.length === 10 ? date + (starts[0]?.slice(10) ?? "") : date))
    .filter((date) => !planned.has(date));
  const extras = [
    ...added.map(at),
    ...[...changed].map(([id, override]) => (id ? occurrence(id, override) : undefined)),
  ];

  const first = make(starts[0] ?? start.local);
  const mayBeSeries =
    rule?.freq === "WEEKLY" &&
    starts.length <= MAX_SERIES_EVENTS &&
    first.type !== "match" &&
    !first.breakEnd &&
    !first.cancelled;
  const pattern = mayBeSeries ? weeklyPattern(starts, rule.interval ?? 1) : undefined;
  if (!pattern) return [...occurrences.map(({ entry }) => entry), ...extras].filter((entry) => entry !== undefined);

  // A training that was turned into a friendly leaves its series.
  for (const own of occurrences.filter(({ entry }) => entry?.type === "match")) {
    extras.push(own.entry);
    own.entry = undefined;
  }
  const weekly = { ...pattern, end: occurrences.at(-1)?.plannedDay ?? first.day, occurrences };
  return [{ ...first, weekly }, ...extras.filter((entry) => entry !== undefined)];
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

export function calendarEntries(text: string, { timeZone, today }: ReadOptions): Entries {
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
  for (const event of calendar.events) {
    const uid = textOf(event, "uid") || event;
    const group = groups.get(uid) ?? [];
    group.push(event);
    groups.set(uid, group);
  }
  const entries = [...groups.values()].flatMap((group) => entriesOfGroup(group, context));
  if (entries.length > MAX_ROWS) throw new ImportError("tooManyRows");
  return { entries, skipped: context.skipped };
}
