// Cautious defaults of our own, and no federation's.

export interface IntervalSets {
  sets: number;
  workMin: number;
  restMin: number;
}

export const YOUNGEST_INTERVAL_AGE = 12;
export const FULL_INTERVAL_AGE = 16;
/** The lightest sets of every age fit in this time. */
export const SHORTEST_INTERVAL_BLOCK_MIN = 8;

/** Sets, work and rest, hardest first. */
// biome-ignore format: a table
const LADDERS: { fromAge: number; rungs: [number, number, number][] }[] = [
  { fromAge: FULL_INTERVAL_AGE, rungs: [[4, 4, 3], [4, 3, 2], [3, 3, 2], [4, 2, 1], [3, 2, 1]] },
  { fromAge: 14, rungs: [[4, 3, 2], [4, 2, 2], [3, 2, 2], [3, 2, 1]] },
  { fromAge: YOUNGEST_INTERVAL_AGE, rungs: [[5, 2, 2], [4, 2, 2], [6, 1, 1], [5, 1, 1], [4, 1, 1]] },
];

/** The hardest sets for an age that fit in a block, rests between them included. */
export function intervalSets(age: number, blockMin: number): IntervalSets | undefined {
  return LADDERS.find(({ fromAge }) => age >= fromAge)
    ?.rungs.map(([sets, workMin, restMin]) => ({ sets, workMin, restMin }))
    .find(({ sets, workMin, restMin }) => sets * workMin + (sets - 1) * restMin <= blockMin);
}
