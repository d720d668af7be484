import type { Day } from "@coach/domain";
import { useAppSelector } from "@/store/hooks";
import { selectNow, selectToday } from "@/store/selectors";

/** Today in a team's zone; the active team's by default. */
export function useToday(teamId?: string): Day {
  return useAppSelector((state) => selectToday(state, teamId));
}

/** The wall-clock time in a team's zone, `2027-02-28T11:30`. It ticks each minute. */
export function useNow(teamId?: string): string {
  return useAppSelector((state) => selectNow(state, teamId));
}
