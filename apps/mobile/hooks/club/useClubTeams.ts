import { ageOf, type Team } from "@coach/domain";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "@/store/hooks";
import { selectCanEdit, selectTeams } from "@/store/selectors";

/** The teams that this device only views, or else those that it coaches, youngest first. */
export function useClubTeams(which: "imported" | "own"): Team[] {
  return useAppSelector(
    (state) =>
      selectTeams(state)
        .filter(({ id }) => selectCanEdit(state, id) === (which === "own"))
        .sort((a, b) => ageOf(a.ageGroup) - ageOf(b.ageGroup)),
    shallowEqual,
  );
}
