import { PERSONAL, type Team } from "@coach/domain";
import { clubKitOf } from "@coach/domain/match";
import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import { useRecords } from "@/hooks/useTeam";
import type { Club } from "@/services/studio/schedules";
import { useAppSelector } from "@/store/hooks";
import { selectRecords, selectTeams } from "@/store/selectors";

/** Every team on this device. The demo team's invented matches stay out of a real club's schedule. */
export function useClub(team: Team): Club {
  const personal = useRecords(PERSONAL);
  const all = useAppSelector((state) => selectTeams(state).map(({ id }) => selectRecords(state, id)), shallowEqual);
  return useMemo(() => {
    const every = all.flatMap((records) => Object.values(records.team).map((each) => ({ team: each, records })));
    const real = every.filter((each) => !each.team.demo);
    const lender = team.demo ? (real[0]?.team ?? team) : team;
    return { kit: clubKitOf(personal, lender), teams: real.length > 0 ? real : every };
  }, [all, personal, team]);
}
