import type { Day, Focus, Language } from "../records/fields";
import type { Entity } from "../records/registry";
import type { BuiltinDrill } from "../records/training";
import { dayNumber } from "../time/days";

/** A built-in or stored drill in one language: the one shape that lists, the generator and the PDF read. */
export interface Drill extends Omit<BuiltinDrill, "title" | "description"> {
  title: string;
  description: string;
  source: Entity<"drill">["source"];
  communityId?: string;
}

export interface DrillFilter {
  focus?: Focus;
  age?: number;
  players?: number;
  search?: string;
}

/** An exercise, or its first progression that matches, with the other matching ones. */
export interface DrillGroup {
  lead: Drill;
  progressions: Drill[];
}

export function fromBuiltin(drill: BuiltinDrill, language: Language): Drill {
  const { id, exerciseId, step, vertical, role, focus } = drill;
  const { minPlayers, maxPlayers, minAge, maxAge, durationMin, shortestMin, longestMin } = drill;
  return {
    ...{ id, exerciseId, step, vertical, role, focus },
    ...{ minPlayers, maxPlayers, minAge, maxAge, durationMin, shortestMin, longestMin },
    title: drill.title[language],
    description: drill.description[language],
    source: "builtin",
    // The library draws a diagram when it is first read, and copying the field would draw them all.
    get diagram() {
      return drill.diagram;
    },
  };
}

export function fromRecord({ teamId: _teamId, updatedAt: _updatedAt, ...drill }: Entity<"drill">): Drill {
  return {
    ...drill,
    exerciseId: drill.id,
    step: 0,
    vertical: false,
    shortestMin: Math.min(drill.shortestMin ?? drill.durationMin, drill.durationMin),
    longestMin: Math.max(drill.longestMin ?? drill.durationMin, drill.durationMin),
  };
}

type Ranges = Pick<Drill, "minAge" | "maxAge" | "minPlayers" | "maxPlayers">;

export function suits(drill: Ranges, { age, players }: DrillFilter): boolean {
  return (
    (age === undefined || (drill.minAge <= age && age <= drill.maxAge)) &&
    (players === undefined || (drill.minPlayers <= players && players <= drill.maxPlayers))
  );
}

/** Every word of the search must stand in the title or the description. */
export function filterDrills<Each extends Ranges & Pick<Drill, "focus" | "title" | "description">>(
  drills: Each[],
  filter: DrillFilter,
): Each[] {
  const words = filter.search?.normalize("NFC").toLowerCase().match(/\S+/g) ?? [];
  return drills.filter((drill) => {
    if ((filter.focus && drill.focus !== filter.focus) || !suits(drill, filter)) return false;
    if (words.length === 0) return true;
    const text = `${drill.title} ${drill.description}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

export function groupByExercise(drills: Drill[]): DrillGroup[] {
  const groups = new Map<string, DrillGroup>();
  for (const drill of drills) {
    const group = groups.get(drill.exerciseId);
    if (group) group.progressions.push(drill);
    else groups.set(drill.exerciseId, { lead: drill, progressions: [] });
  }
  return [...groups.values()];
}

/** A paragraph's `lead` is the label that opens it, such as "Set-up: ", or empty. */
export function paragraphsOf(description: string): { lead: string; rest: string }[] {
  return description.split(/\n\s*\n/).map((paragraph) => {
    const lead = /^[^:.\d\n]{1,20}: /.exec(paragraph)?.[0] ?? "";
    return { lead, rest: paragraph.slice(lead.length) };
  });
}

// A prime above any library's size: stepping by it visits every exercise before one returns, and skips neighbours.
const DAILY_STRIDE = 7919;

/** The same for a whole day and for all staff of a team. */
export function drillOfTheDay<Each extends Ranges>(exercises: Each[], today: Day, age: number): Each | undefined {
  const suitable = exercises.filter((exercise) => suits(exercise, { age }));
  return suitable[(dayNumber(today) * DAILY_STRIDE) % suitable.length];
}
