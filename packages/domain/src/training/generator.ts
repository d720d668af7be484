import type { Focus } from "../records/fields";
import type { DrillRole } from "../records/training";
import { FULL_INTERVAL_AGE, YOUNGEST_INTERVAL_AGE } from "./intervals";
import { type Drill, suits } from "./library";
import { shareMinutes, shortestOf, type TimedDrill, totalMinutes } from "./minutes";

export const SESSION_MINUTES = { min: 30, max: 120 };
export const SESSION_PLAYERS = { min: 4, max: 24 };
const TOLERANCE_MIN = 5;

export interface SessionRequest {
  durationMin: number;
  players: number;
  focus: Focus;
  fitness: boolean;
  age: number;
  /** A match starts within 48 hours, before or after. */
  nearMatch?: boolean;
  recentDrillIds?: string[];
}

/** Why the interval block is softer than asked for, or missing. */
export type FitnessNotice = "tooYoung" | "nearMatch" | "shorterSets" | "noneFits";

export function fitnessNotice(request: SessionRequest, parts: TimedDrill[]): FitnessNotice | undefined {
  if (!request.fitness) return undefined;
  if (request.age < YOUNGEST_INTERVAL_AGE) return "tooYoung";
  if (!parts.some(({ drill }) => drill.role === "interval")) return request.nearMatch ? "nearMatch" : "noneFits";
  return request.age < FULL_INTERVAL_AGE ? "shorterSets" : undefined;
}

/** The drills that suit the group, best first: on focus, then not played lately, then by lot. */
function rank(drills: Drill[], request: SessionRequest, random: () => number): Drill[] {
  const recent = new Set(request.recentDrillIds);
  const recentExercises = new Set(drills.filter(({ id }) => recent.has(id)).map(({ exerciseId }) => exerciseId));
  const cost = (drill: Drill): number =>
    (drill.focus === request.focus ? 0 : 4) +
    (recent.has(drill.id) ? 2 : 0) +
    (recentExercises.has(drill.exerciseId) ? 1 : 0) +
    random();
  return drills
    .filter((drill) => suits(drill, request))
    .map((drill) => ({ drill, cost: cost(drill) }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ drill }) => drill);
}

/** Progressions with the same times are interchangeable in the search, so only the best of them takes part. */
function withoutTwins(ranked: Drill[]): Drill[] {
  const best = new Map<string, Drill>();
  for (const drill of ranked) {
    const key = `${drill.exerciseId} ${drill.role} ${drill.shortestMin} ${drill.longestMin}`;
    if (!best.has(key)) best.set(key, drill);
  }
  return [...best.values()];
}

/** One drill from each list, the earliest possible and no exercise twice, whose times can meet `least` to `most`. */
function pickOneEach(lists: Drill[][], least: number, most: number, picked: Drill[] = []): Drill[] | undefined {
  const [list, ...later] = lists.map((drills) =>
    drills.filter((drill) => picked.every(({ exerciseId }) => exerciseId !== drill.exerciseId)),
  );
  if (!list) return picked;
  const shortestLater = later.reduce((sum, drills) => sum + Math.min(...drills.map(shortestOf)), 0);
  const longestLater = later.reduce((sum, drills) => sum + Math.max(...drills.map((drill) => drill.longestMin)), 0);
  for (const drill of list) {
    if (shortestOf(drill) + shortestLater > most || drill.longestMin + longestLater < least) continue;
    const found = pickOneEach(later, least - drill.longestMin, most - shortestOf(drill), [...picked, drill]);
    if (found) return found;
  }
  return undefined;
}

/** The running orders to try, the better first. */
function outlines({ durationMin, fitness, age, nearMatch }: SessionRequest, interval: boolean): DrillRole[][] {
  if (interval && (!fitness || age < YOUNGEST_INTERVAL_AGE || nearMatch)) return [];
  const mainCounts = durationMin >= (interval ? 80 : 65) ? [3, 2] : [2, 3];
  return mainCounts.map((count) => [
    "warmUp",
    ...Array<DrillRole>(count).fill("main"),
    ...(interval ? (["interval"] as const) : []),
    "finalGame",
  ]);
}

/** The candidates for each place. The first `strictMains` main places, and with `strictRest` the others, keep to the focus. */
function candidates(
  ranked: Drill[],
  outline: DrillRole[],
  { focus, recentDrillIds = [] }: SessionRequest,
  { strictMains, strictRest }: { strictMains: number; strictRest: boolean },
): Drill[][] {
  return outline.map((role, place) => {
    const all = ranked.filter((drill) => drill.role === role);
    const onFocus = all.filter((drill) => drill.focus === focus);
    const strict = role === "main" ? place <= strictMains : strictRest && onFocus.length > 0;
    const list = strict ? onFocus : all;
    if (place !== 2) return list;
    // The second main drill trains vertical play where a fresh one does.
    const vertical = onFocus.filter((drill) => drill.vertical && !recentDrillIds.includes(drill.id));
    return [...new Set([...vertical, ...list])];
  });
}

/** A warm-up, two or three main drills, perhaps an interval block, and a final game. Nothing if the drills cannot make one. */
export function generateSession(
  drills: Drill[],
  request: SessionRequest,
  random: () => number,
): TimedDrill[] | undefined {
  const ranked = withoutTwins(rank(drills, request, random));
  const matches = ranked.filter(({ role, focus }) => role === "main" && focus === request.focus);
  const matchCount = new Set(matches.map(({ exerciseId }) => exerciseId)).size;
  const strictness = [
    { strictMains: matchCount, strictRest: true },
    { strictMains: matchCount, strictRest: false },
    { strictMains: 0, strictRest: false },
  ];
  const attempts = [true, false].flatMap((interval) =>
    strictness.flatMap((strict) =>
      outlines(request, interval).flatMap((outline) => [0, TOLERANCE_MIN].map((slack) => ({ strict, outline, slack }))),
    ),
  );
  for (const { strict, outline, slack } of attempts) {
    const lists = candidates(ranked, outline, request, strict);
    const picked = pickOneEach(lists, request.durationMin - slack, request.durationMin + slack);
    if (picked) return shareMinutes(picked, request.durationMin);
  }
  return undefined;
}

export function swapDrill(parts: TimedDrill[], place: number, drill: Drill, durationMin: number): TimedDrill[] {
  const drills = parts.map((part, index) => (index === place ? drill : part.drill));
  return shareMinutes(drills, durationMin);
}

/** What can take a place and keep the session's length: the coach's own drills first, then those on focus. */
export function swapChoices(drills: Drill[], parts: TimedDrill[], place: number, request: SessionRequest): Drill[] {
  const current = parts[place]?.drill;
  const others = parts.filter((_, index) => index !== place);
  const shortest = totalMinutes(others.map(({ drill }) => ({ minutes: shortestOf(drill) })));
  const longest = totalMinutes(others.map(({ drill }) => ({ minutes: drill.longestMin })));
  const choices = rank(drills, request, () => 0).filter(
    (drill) =>
      drill.role === current?.role &&
      drill.id !== current.id &&
      others.every((other) => other.drill.exerciseId !== drill.exerciseId) &&
      shortest + shortestOf(drill) <= request.durationMin + TOLERANCE_MIN &&
      longest + drill.longestMin >= request.durationMin - TOLERANCE_MIN,
  );
  return [
    ...choices.filter(({ source }) => source !== "builtin"),
    ...choices.filter(({ source }) => source === "builtin"),
  ];
}

export function moveDrill<Part>(parts: Part[], from: number, to: number): Part[] {
  const moved = [...parts];
  moved.splice(Math.max(0, to), 0, ...moved.splice(from, 1));
  return moved;
}
