import { SHORTEST_INTERVAL_BLOCK_MIN } from "./intervals";
import type { Drill } from "./library";

export interface TimedDrill {
  drill: Drill;
  minutes: number;
}

export function shortestOf({ role, shortestMin, longestMin }: Drill): number {
  return role === "interval" ? Math.min(Math.max(shortestMin, SHORTEST_INTERVAL_BLOCK_MIN), longestMin) : shortestMin;
}

export function totalMinutes(parts: { minutes: number }[]): number {
  return parts.reduce((sum, { minutes }) => sum + minutes, 0);
}

/** The drill with room for a change that is least stretched, or least squeezed, so far. */
function nextToChange(parts: TimedDrill[], change: number): TimedDrill | undefined {
  const stretch = ({ drill, minutes }: TimedDrill): number => (minutes + change) / drill.durationMin;
  return parts
    .filter(({ drill, minutes }) => minutes + change >= shortestOf(drill) && minutes + change <= drill.longestMin)
    .sort((a, b) => (stretch(a) - stretch(b)) * change)[0];
}

/** Stretches or squeezes the usual times towards a total, in fives where it can, and never past a drill's limits. */
export function shareMinutes(drills: Drill[], targetMin: number): TimedDrill[] {
  const parts = drills.map((drill) => ({ drill, minutes: Math.max(drill.durationMin, shortestOf(drill)) }));
  for (const step of [5, 1]) {
    for (let gap = targetMin - totalMinutes(parts); Math.abs(gap) >= step; gap = targetMin - totalMinutes(parts)) {
      const change = step * Math.sign(gap);
      const part = nextToChange(parts, change);
      if (!part) break;
      part.minutes += change;
    }
  }
  return parts;
}
