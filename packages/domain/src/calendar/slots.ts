import type { Series } from "./types";

type Slots = Series["slots"];

export function slotsOn(weekdays: number[]): Slots {
  return [...weekdays].sort().map((weekday) => ({ slot: weekday, weekday }));
}

/**
 * Gives a part new weekdays. A weekday that stays keeps its slot, and one that goes hands its slot to the nearest new
 * one, so that sessions and single changes move along. `parts` is the whole series, whose slots are taken.
 */
export function reassignSlots(current: Slots, weekdays: number[], parts: Series[]): Slots {
  const slots = current.filter(({ weekday }) => weekdays.includes(weekday));
  const leaving = new Set(current.filter(({ weekday }) => !weekdays.includes(weekday)));
  const arriving = new Set(weekdays.filter((weekday) => !current.some((old) => old.weekday === weekday)));

  // As many going as coming pair up in order: Tuesday and Thursday become Wednesday and Friday.
  const pairs = [...leaving]
    .flatMap((old) => [...arriving].map((weekday) => ({ old, weekday, distance: Math.abs(old.weekday - weekday) })))
    .sort((a, b) => (leaving.size === arriving.size ? 0 : a.distance - b.distance) || a.weekday - b.weekday);
  for (const { old, weekday } of pairs) {
    if (!leaving.has(old) || !arriving.has(weekday)) continue;
    slots.push({ slot: old.slot, weekday });
    leaving.delete(old);
    arriving.delete(weekday);
  }

  for (const weekday of arriving) {
    const taken = [...slots, ...parts.flatMap((part) => part.slots).filter((other) => other.weekday !== weekday)];
    const takenSlots = new Set(taken.map((other) => other.slot));
    let slot = weekday;
    while (takenSlots.has(slot)) slot += 7;
    slots.push({ slot, weekday });
  }
  return slots.sort((a, b) => a.weekday - b.weekday);
}
