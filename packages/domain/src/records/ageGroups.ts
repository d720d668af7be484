import type { AgeGroup } from "./team";

/** U9 is 9, and adults are 20. */
export function ageOf(group: AgeGroup): number {
  return group === "adult" ? 20 : Number(group.slice(1));
}

/** A starting point only, since regions differ. */
export function usualPlayersASide(group: AgeGroup): number {
  const age = ageOf(group);
  if (age <= 7) return 3;
  if (age <= 9) return 5;
  if (age <= 11) return 7;
  return age <= 13 ? 9 : 11;
}
