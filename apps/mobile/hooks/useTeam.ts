import type { Team, TeamRecords } from "@coach/domain";
import { useAppSelector } from "@/store/hooks";
import { selectActiveTeam, selectCanEdit, selectRecords } from "@/store/selectors";
import { useWhileShown } from "./useWhileShown";

/** The active team. Only screens that the navigator shows with a team may call this. */
export function useTeam(): Team {
  const team = useAppSelector(selectActiveTeam);
  if (!team) throw new Error("This screen needs a team");
  return team;
}

/** False for a view-only member. */
export function useCanEdit(teamId?: string): boolean {
  return useAppSelector((state) => selectCanEdit(state, teamId));
}

/** A team's records; the active team's by default. */
export function useRecords(teamId?: string): TeamRecords {
  return useWhileShown((state) => selectRecords(state, teamId));
}
