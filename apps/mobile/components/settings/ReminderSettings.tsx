import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Stepper } from "@/components/ui/Stepper";
import { useFormat } from "@/hooks/useFormat";
import { notifier } from "@/services/notifier";
import { askForReminders } from "@/services/reminders";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged } from "@/store/slices/settings";
import { ViewedRemindersSwitch } from "./ViewedRemindersSwitch";

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const reminderHour = useAppSelector((state) => state.settings.reminderHour);
  const permission = useAppSelector((state) => state.device.notifications);
  return (
    <Card>
      <Stepper
        label={t("settings.reminderHour")}
        hint={notifier.firesWhenClosed ? undefined : t("settings.remindersInBrowser")}
        value={reminderHour}
        min={0}
        max={23}
        describe={(hour) => format.time(`${String(hour).padStart(2, "0")}:00`)}
        onChange={(value) => dispatch(settingsChanged({ reminderHour: value }))}
      />
      <ViewedRemindersSwitch />
      {permission === "undetermined" && (
        <Button
          variant="soft"
          icon="notifications-outline"
          label={t("settings.allowReminders")}
          onPress={askForReminders}
        />
      )}
      {permission === "denied" && <Banner icon="notifications-off-outline" text={t("settings.remindersDenied")} />}
    </Card>
  );
}
