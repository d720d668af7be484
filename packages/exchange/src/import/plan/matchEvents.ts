import { daysBetween } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import { eventUid } from "../../icalendar/ownFields";
import type { ImportedEvent } from "../../model";
import { fold, remembering } from "../cells/text";
import { mayBeSameClub, mayBeSameTeam, teamName } from "../names/teamNames";
import { type PlanContext, seasonOf } from "./context";

type Either = ImportedEvent | CalendarEvent;

interface Pass {
  /** Only events in one bucket are compared. With none, an event sits this pass out. */
  bucket(event: Either): string | undefined;
  accepts(read: ImportedEvent, known: CalendarEvent): boolean;
}

/** Beyond this many pairs a bucket is no real schedule, and its events are paired in order. */
const MOST_PAIRS = 40_000;
/** A played match this close to the file's date is the same match, entered a little wrong. */
const PLAYED_WITHIN_DAYS = 3;
const SAME_SESSION_WITHIN_MIN = 120;
const KEY_HOLDS_FOR_DAYS = 300;

function minutesApart(a: Either, b: Either): number {
  const minutes = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return (
    Math.abs(daysBetween(a.day, b.day)) * 1440 + (a.time && b.time ? Math.abs(minutes(a.time) - minutes(b.time)) : 0)
  );
}

/** Whether the same people would meet for both. */
export function isSameSession(a: Either, b: Either): boolean {
  if (a.type !== b.type || a.day !== b.day) return false;
  const sameTitle = fold(a.title ?? "") === fold(b.title ?? "");
  if (a.type === "other") return sameTitle || (a.time !== undefined && a.time === b.time);
  return a.type === "tournament" || minutesApart(a, b) <= SAME_SESSION_WITHIN_MIN;
}

/** Files spell a competition in many ways, but a cup tie is never the league match. */
function competitionKind({ competition }: Either): string | undefined {
  const name = fold(competition ?? "");
  if (/freundschaft|friendly|test|^fs\b/.test(name)) return "friendly";
  return /pokal|cup|shield|trophy/.test(name) ? "cup" : name ? "league" : undefined;
}

const agree = (a: unknown, b: unknown): boolean => a === undefined || b === undefined || a === b;

function bucketed<Event extends Either>(events: Iterable<Event>, pass: Pass): Map<string, Event[]> {
  const buckets = new Map<string, Event[]>();
  for (const event of events) {
    const name = pass.bucket(event);
    if (name === undefined) continue;
    const bucket = buckets.get(name) ?? [];
    bucket.push(event);
    buckets.set(name, bucket);
  }
  return buckets;
}

function pairsOf(reads: ImportedEvent[], knowns: CalendarEvent[]): [ImportedEvent, CalendarEvent][] {
  const inOrder = reads.length * knowns.length > MOST_PAIRS;
  return reads.flatMap((read, index) =>
    (inOrder ? knowns.slice(index, index + 1) : knowns).map((known): [ImportedEvent, CalendarEvent] => [read, known]),
  );
}

/** Finds the event that each one in the file already is: by key, else by opponent and side, nearest date first. */
export function matchEvents(
  reads: ImportedEvent[],
  knowns: CalendarEvent[],
  isPlayed: (event: CalendarEvent) => boolean,
  context: PlanContext,
): Map<ImportedEvent, CalendarEvent> {
  const matched = new Map<ImportedEvent, CalendarEvent>();
  const [openReads, openKnowns] = [new Set(reads), new Set(knowns)];
  const run = (pass: Pass): void => {
    const knownBuckets = bucketed(openKnowns, pass);
    const pairs = [...bucketed(openReads, pass)]
      .flatMap(([name, bucket]) => pairsOf(bucket, knownBuckets.get(name) ?? []))
      .filter(([read, known]) => pass.accepts(read, known))
      .map(([read, known]) => ({ read, known, apart: minutesApart(read, known) }));
    for (const { read, known } of pairs.sort((a, b) => a.apart - b.apart)) {
      if (!openReads.has(read) || !openKnowns.delete(known)) continue;
      openReads.delete(read);
      matched.set(read, known);
    }
  };
  const nameOf = remembering(teamName);
  const opponents =
    (test: typeof mayBeSameTeam) =>
    (a: Either, b: Either): boolean =>
      a.opponent && b.opponent ? test(nameOf(a.opponent), nameOf(b.opponent)) : a.opponent === b.opponent;
  const [sameOpponent, sameClub] = [opponents(mayBeSameTeam), opponents(mayBeSameClub)];
  const matchDay = ({ type, day }: Either): string | undefined => (type === "match" ? day : undefined);

  run({ bucket: (event) => ("kind" in event ? event.key : eventUid(context.team.id, event.id)), accepts: () => true });
  // An event that stands where it stood is itself, whatever its key has become.
  const slot = ({ type, day, time, opponent, homeAway, title }: Either): string =>
    JSON.stringify([type, day, time, homeAway, opponent ?? title]);
  run({ bucket: slot, accepts: () => true });
  run({
    bucket: (event) => ("kind" in event ? event.key : event.importKey),
    // Some feeds just number their events, so a key alone does not turn one event into quite another.
    accepts: (read, known) =>
      read.type === known.type &&
      Math.abs(daysBetween(read.day, known.day)) < KEY_HOLDS_FOR_DAYS &&
      (read.day === known.day || !known.opponent || sameOpponent(read, known)),
  });
  const keysAreStable = [...matched].some(([read, known]) => read.key && read.key === known.importKey);
  run({
    bucket: matchDay,
    accepts: (read, known) => sameOpponent(read, known) && agree(read.homeAway, known.homeAway),
  });
  run({ bucket: ({ type, day }) => (type === "match" ? undefined : day), accepts: isSameSession });

  const mayHaveMoved = (read: ImportedEvent, known: CalendarEvent): boolean => {
    if (isPlayed(known)) return Math.abs(daysBetween(read.day, known.day)) <= PLAYED_WITHIN_DAYS;
    // Teams may meet twice on one ground. Where keys can be trusted, a past match under another key was the first time.
    return !(keysAreStable && read.key && known.importKey && known.day < context.today);
  };
  const isSameFixture = (read: ImportedEvent, known: CalendarEvent): boolean =>
    sameOpponent(read, known) &&
    agree(read.homeAway, known.homeAway) &&
    agree(competitionKind(read), competitionKind(known)) &&
    mayHaveMoved(read, known);
  const season = ({ type, day, opponent }: Either): string | undefined =>
    type === "match" && opponent ? String(seasonOf(day, context)) : undefined;
  run({ bucket: (event) => season(event)?.concat(nameOf(event.opponent ?? "").key), accepts: isSameFixture });
  run({ bucket: season, accepts: isSameFixture });
  run({ bucket: matchDay, accepts: (read, known) => !known.opponent || !read.opponent || sameClub(read, known) });
  // Festivals often share one name, so only a list that is known from its other events can move one.
  if (matched.size === 0) return matched;
  run({
    bucket: ({ type, day, title }) =>
      type === "tournament" && title ? `${seasonOf(day, context)} ${fold(title)}` : undefined,
    accepts: (read, known) =>
      Boolean(known.importKey) &&
      !(keysAreStable && read.key) &&
      [read, known].every(({ day }) => day >= context.today),
  });
  return matched;
}
