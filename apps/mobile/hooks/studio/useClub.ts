import { PERSONAL, type Team } from "@coach/domain";
import { clubKitOf } from "@coach/domain/match";
import { useMemo } from "react";
import { useRecords } from "@/hooks/useTeam";
import { useWhileShown } from "@/hooks/useWhileShown";
import type { Club } from "@/services/studio/schedules";

/** Every team on this device. The demo team's invented matches stay out of a real club's schedule. */
export function useClub(team: Team): Club {
  const personal = useRecords(PERSONAL);
  const all = useWhileShown((state) => state.records);
  return useMemo(() => {
    const every = Object.values(all)
      .flatMap((records) => Object.values(records.team).map((each) => ({ team: each, records })))
      .sort((a, b) => a.team.name.localeCompare(b.team.name));
    const real = every.filter((each) => !each.team.demo);
    const teams = real.length > 0 ? real : every;
    const [first = team, ...others] = teams.map((each) => each.team);
    return { kit: clubKitOf(personal, [first, ...others]), teams };
  }, [all, personal, team]);
}
