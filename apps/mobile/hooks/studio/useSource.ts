import type { Team } from "@coach/domain";
import { useMemo } from "react";
import { useNow } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useTeam";
import type { Source } from "@/services/studio/facts";

/** What a team's graphics are made from, as of this minute or the latest change. */
export function useSource(team: Team): Source {
  const records = useRecords(team.id);
  const now = useNow(team.id);
  return useMemo(() => ({ team, records, now, today: now.slice(0, 10), instant: Date.now() }), [team, records, now]);
}
