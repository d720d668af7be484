import { MAX_SERIES_EVENTS } from "@coach/domain/calendar";
import type { Entry } from "../schedule/entry";
import { entryMaker, startOf } from "./eventEntry";
import { type Moment, momentsOf } from "./moments";
import { propertyOf, type RawEvent } from "./parseCalendar";
import { expandRule, type Rule, weeklyPattern } from "./repeats";
import { type Context, leaveOut, single } from "./singleEvent";

/** The occurrences from one start on, which share their facts. "This and future" begins a new stretch. */
interface Stretch {
  from: string;
  /** The entry for a start that the rule gives. */
  make(ruleStart: string): Entry;
}

interface Occurrence {
  regular: Entry;
  entry?: Entry;
}

const wallClockOf = ({ day, time }: Entry): string => (time ? `${day}T${time}` : day);
const onClockFace = (wallClock: string): number => Date.parse(`${wallClock.padEnd(16, "T00:00")}Z`);

function teamStarts(event: RawEvent, name: string, master: Moment, { clock }: Context): string[] {
  const moments = event.properties.filter((property) => property[0] === name).flatMap(momentsOf);
  return moments.map(({ local, zone }) => clock.inTeamZone({ local, zone: zone || master.zone }));
}

/** An override may leave out what it does not change. */
function withDefaults(override: RawEvent, master: RawEvent): RawEvent {
  const inherited = master.properties.filter(([name]) => /^(summary|location|categories|x-coach)/.test(name));
  const [, ...originalStart] = propertyOf(override, "recurrence-id") ?? [];
  return { ...override, properties: [...override.properties, ...inherited, ["dtstart", ...originalStart] as never] };
}

/** Later occurrences move on the clock face as far as the overridden one did, and take its facts. */
function stretchFrom(from: string, override: RawEvent, first: Stretch, context: Context): Stretch[] {
  const start = startOf(override);
  if (!start || !/^THISANDFUTURE$/i.test(propertyOf(override, "recurrence-id")?.[1].range ?? "")) return [];
  const moved = context.clock.inTeamZone(start);
  const place = entryMaker(override, start, context);
  const make = (ruleStart: string): Entry => {
    const shifted = onClockFace(moved) + onClockFace(ruleStart.slice(0, from.length)) - onClockFace(from);
    const entry = place(new Date(shifted).toISOString().slice(0, moved.length));
    const { durationMin, key } = first.make(from);
    return { ...entry, durationMin: entry.durationMin ?? durationMin, key: key && `${key}/from/${from.slice(0, 10)}` };
  };
  return [{ from, make }];
}

/** One of our series where the occurrences fit one, and else single events. */
function seriesOrSingles(all: Occurrence[], rule: Rule | undefined): (Entry | undefined)[] {
  const first = all[0]?.regular;
  const mayBeSeries =
    rule?.freq === "WEEKLY" &&
    all.length <= MAX_SERIES_EVENTS &&
    first &&
    first.type !== "match" &&
    !first.breakEnd &&
    !first.cancelled;
  const starts = all.map(({ regular }) => wallClockOf(regular));
  const pattern = mayBeSeries ? weeklyPattern(starts, rule.interval ?? 1) : undefined;
  if (!first || !pattern) return all.map(({ entry }) => entry);

  // A training that was turned into a friendly leaves its series.
  const matches = all.map(({ entry }) => entry).filter((entry) => entry?.type === "match");
  const occurrences = all.map(({ regular, entry }) => ({
    plannedDay: regular.day,
    entry: entry?.type === "match" ? undefined : entry,
  }));
  const weekly = { ...pattern, end: occurrences.at(-1)?.plannedDay ?? first.day, occurrences };
  return [{ ...first, weekly }, ...matches];
}

export function repeating(master: RawEvent, start: Moment, overrides: RawEvent[], context: Context): Entry[] {
  const rule = propertyOf(master, "rrule")?.[3] as Rule | undefined;
  const expanded = rule ? expandRule(rule, start, context) : [start];
  if (typeof expanded === "string") return leaveOut(master, expanded, context);

  const starts = expanded.map(context.clock.inTeamZone);
  const excluded = new Set(teamStarts(master, "exdate", start, context));
  const changed = new Map(
    overrides.flatMap((override) =>
      teamStarts(override, "recurrence-id", start, context)
        .slice(0, 1)
        .map((id) => [id, withDefaults(override, master)] as const),
    ),
  );
  const first: Stretch = { from: "", make: entryMaker(master, start, context) };
  const latestFirst = [...changed]
    .flatMap(([id, override]) => stretchFrom(id, override, first, context))
    .sort((a, b) => (a.from < b.from ? 1 : -1));
  const stretchOf = (teamStart: string): Stretch => latestFirst.find(({ from }) => from <= teamStart) ?? first;

  const occurrence = (teamStart: string, override?: RawEvent): Occurrence => {
    const regular = stretchOf(teamStart).make(teamStart);
    const entry = override ? single(override, context)[0] : regular;
    const { key } = first.make(teamStart);
    const durationMin = entry?.durationMin ?? regular.durationMin;
    return { regular, entry: entry && { ...entry, durationMin, key: key && `${key}/${teamStart.slice(0, 10)}` } };
  };
  const at = (teamStart: string): Occurrence => {
    const id = changed.has(teamStart) ? teamStart : teamStart.slice(0, 10);
    const override = changed.get(id);
    changed.delete(id);
    const isLeftOut = excluded.has(teamStart) || excluded.has(teamStart.slice(0, 10));
    return isLeftOut ? { regular: stretchOf(teamStart).make(teamStart) } : occurrence(teamStart, override);
  };

  const stretches = new Map<Stretch, Occurrence[]>();
  for (const teamStart of starts) {
    const stretch = stretchOf(teamStart);
    const own = stretches.get(stretch) ?? [];
    own.push(at(teamStart));
    stretches.set(stretch, own);
  }
  const planned = new Set(starts);
  const added = teamStarts(master, "rdate", start, context)
    .map((date) => (date.length === 10 ? date + (starts[0]?.slice(10) ?? "") : date))
    .filter((date) => !planned.has(date));
  const extras = [...added.map(at), ...[...changed].map(([id, override]) => occurrence(id, override))];
  return [
    ...[...stretches.values()].flatMap((own) => seriesOrSingles(own, rule)),
    ...extras.map(({ entry }) => entry),
  ].filter((entry) => entry !== undefined);
}
