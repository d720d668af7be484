import { useNavigation, usePreventRemoveContext, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { i18n } from "@/lib/i18n";
import { showToast } from "@/services/toast";
import { useAppSelector } from "@/store/hooks";
import { selectActiveTeam, selectTeams } from "@/store/selectors";
import { switchTeam } from "@/store/teams";

/**
 * A reminder may be for another of the coach's teams. This makes that team the active one, and is true until then.
 * The screens beneath belong to the first team, so they close; one with unsaved work stays, and so does its team.
 */
export function useLinkedTeam(teamId: string | undefined): boolean {
  const navigation = useNavigation();
  const { key } = useRoute();
  const unsaved = Object.values(usePreventRemoveContext().preventedRoutes).some(({ preventRemove }) => preventRemove);
  const other = useAppSelector((state) =>
    selectActiveTeam(state)?.id === teamId ? undefined : selectTeams(state).find(({ id }) => id === teamId),
  );

  useEffect(() => {
    if (!other) return;
    if (unsaved) {
      navigation.goBack();
      showToast(i18n.t("common.errors.otherTeam", { team: other.name }));
      return;
    }
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.name === "Tabs" || route.key === key);
      return { type: "RESET", payload: { ...state, routes, index: routes.length - 1 } };
    });
    switchTeam(other.id);
  }, [other, unsaved, navigation, key]);
  return other !== undefined;
}
