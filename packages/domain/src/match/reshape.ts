import type { FormationPlace } from "../formations";

interface Arrangement {
  cost: number;
  /** For each place, the index of whoever takes it. */
  order: number[];
}

/** The goalkeeper stays in goal, and a change of line counts for more than one of side. */
function wayBetween(from: FormationPlace, to: FormationPlace): number {
  const gloves = (from.position === "GK") === (to.position === "GK") ? 0 : 1e6;
  return gloves + (from.x - to.x) ** 2 + (2 * (from.y - to.y)) ** 2;
}

/** Who takes each new place so that all walk least, and wingers stay on their wing. Both lists are as long. */
export function shortestWays(from: FormationPlace[], to: FormationPlace[]): number[] {
  const known = new Map<number, Arrangement>();
  // `taken` has a bit for each player who has a place, so eleven players make only 2,048 cases.
  const arrange = (next: number, taken: number): Arrangement => {
    const place = to[next];
    if (!place) return { cost: 0, order: [] };
    let best = known.get(taken);
    if (best) return best;
    best = { cost: Infinity, order: [] };
    for (const [index, origin] of from.entries()) {
      if (taken & (1 << index)) continue;
      const rest = arrange(next + 1, taken | (1 << index));
      const cost = wayBetween(origin, place) + rest.cost;
      if (cost < best.cost) best = { cost, order: [index, ...rest.order] };
    }
    known.set(taken, best);
    return best;
  };
  return arrange(0, 0).order;
}
