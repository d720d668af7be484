import { currentSeason, type Season } from "@coach/domain/seasons";
import { useHistory } from "@/hooks/useHistory";
import { useRecords, useTeam } from "@/hooks/useTeam";

/** The active team's current season. `loaded` once all its attendance is in the store. */
export function useSeason(): Season & { loaded: boolean } {
  const season = currentSeason(useRecords());
  return { ...season, loaded: useHistory(useTeam().id, { start: season.countsFrom, end: season.countsUntil }) };
}
