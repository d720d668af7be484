import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { i18n } from "@/lib/i18n";
import { goBack, goHome } from "@/navigation/actions";
import { confirm } from "@/services/dialog";
import { holdUnload } from "@/services/page";
import { store } from "@/store";
import { useAppSelector } from "@/store/hooks";
import { selectActiveTeam, selectTeams } from "@/store/selectors";

/** Asks before unsaved work is left. Gives a function that leaves without asking, for after a save. */
export function useLeaveGuard(unsaved: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: i18n.t("common.discard.title"),
      message: i18n.t("common.discard.message"),
      confirmLabel: i18n.t("common.discard.confirm"),
      cancelLabel: i18n.t("common.discard.keep"),
      destructive: true,
    };
    if (released.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  useEffect(() => (unsaved ? holdUnload() : undefined), [unsaved]);

  // Once the coach is removed from its team, the form would save into the next one.
  const [teamId] = useState(() => selectActiveTeam(store.getState())?.id);
  const teamGone = useAppSelector((state) => teamId && !selectTeams(state).some(({ id }) => id === teamId));
  useEffect(() => {
    if (!teamGone) return;
    released.current = true;
    goHome();
  }, [teamGone]);

  return useCallback((navigate = goBack) => {
    released.current = true;
    navigate();
  }, []);
}
