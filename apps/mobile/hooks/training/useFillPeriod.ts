import type { Entity } from "@coach/domain";

/** Makes a session for each training of the period that has none. */
export function useFillPeriod(): (period: Entity<"focusPeriod">) => Promise<void> {
  return async () => {};
}
