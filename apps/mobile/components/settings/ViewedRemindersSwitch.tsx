import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useClubTeams } from "@/hooks/club/useClubTeams";
import { askForReminders } from "@/services/reminders";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged } from "@/store/slices/settings";

export function ViewedRemindersSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wanted = useAppSelector((state) => state.settings.remindForViewedTeams);
  const permission = useAppSelector((state) => state.device.notifications);
  if (useClubTeams("imported").length === 0) return null;

  function change(remindForViewedTeams: boolean): void {
    dispatch(settingsChanged({ remindForViewedTeams }));
    if (remindForViewedTeams && permission === "undetermined") void askForReminders();
  }

  return (
    <SwitchRow
      label={t("settings.remindForViewed")}
      hint={t(wanted && permission === "denied" ? "settings.remindersOff" : "settings.remindForViewedHint")}
      value={wanted}
      onChange={change}
    />
  );
}
