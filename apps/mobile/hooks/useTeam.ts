import type { Team, TeamRecords } from "@coach/domain";
import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";
import { store } from "@/store";
import { useAppSelector } from "@/store/hooks";
import { selectActiveTeam, selectCanEdit, selectRecords } from "@/store/selectors";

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

/** A team's records; the active team's by default. A covered screen catches up when it shows again. */
export function useRecords(teamId?: string): TeamRecords {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopStore = store.subscribe(() => {
        if (screen?.isFocused() ?? true) notify();
      });
      const stopFocus = screen?.addListener("focus", notify);
      return () => {
        stopStore();
        stopFocus?.();
      };
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => selectRecords(store.getState(), teamId));
}
