import { FOCUS_AREAS } from "../../src";

const TIMES = { warmUp: [5, 12, 20], main: [6, 15, 25], interval: [8, 12, 25], finalGame: [8, 20, 40] };

export function drill(id, role, focus, fields = {}) {
  const [shortestMin, durationMin, longestMin] = TIMES[role];
  const ranges = { minPlayers: 4, maxPlayers: 24, minAge: 6, maxAge: 20, shortestMin, durationMin, longestMin };
  const content = { title: id, description: "", diagram: { pitch: "grid", items: [] } };
  return {
    id,
    exerciseId: id,
    step: 0,
    vertical: false,
    source: "builtin",
    role,
    focus,
    ...ranges,
    ...content,
    ...fields,
  };
}

/** Twelve exercises for each role and focus. */
export const LIBRARY = Object.keys(TIMES).flatMap((role) =>
  FOCUS_AREAS.flatMap((focus) =>
    Array.from({ length: 12 }, (_, index) => drill(`${role}-${focus}-${index}`, role, focus)),
  ),
);

export function seededRandom(seed = 1) {
  let state = seed;
  return () => {
    state = (state * 16807) % 2147483647;
    return state / 2147483647;
  };
}
