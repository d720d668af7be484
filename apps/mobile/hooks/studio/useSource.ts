import type { Team } from "@coach/domain";
import { useMemo } from "react";
import { useRecords } from "@/hooks/useTeam";
import { useWhileShown } from "@/hooks/useWhileShown";
import type { Source } from "@/services/studio/facts";
import { selectNow } from "@/store/selectors";

/** What a team's graphics are made from, as of this minute or the latest change. */
export function useSource(team: Team): Source {
  const records = useRecords(team.id);
  const now = useWhileShown((state) => selectNow(state, team.id));
  return useMemo(() => ({ team, records, now, today: now.slice(0, 10), instant: Date.now() }), [team, records, now]);
}
