import { MINUTES_A_DAY } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { type ReminderLeads, useReminderLeads } from "@/hooks/calendar/useReminderLeads";
import { useFormat } from "@/hooks/useFormat";
import { weekdayName } from "@/services/calendar/eventTexts";
import { askForReminders } from "@/services/reminders";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged } from "@/store/slices/settings";

export function CalendarSettings(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [leads, setLeads] = useReminderLeads();
  const leadOptions = [
    { value: 0, label: t("calendar.settings.off") },
    ...[1, 3].map((hours) => ({ value: hours * 60, label: t("calendar.form.hours", { hours }) })),
    { value: MINUTES_A_DAY, label: t("calendar.settings.dayBefore") },
  ];
  const changeLead = (kind: keyof ReminderLeads, minutes: number): void => {
    setLeads({ ...leads, [kind]: minutes });
    if (minutes > 0) void askForReminders();
  };
  return (
    <>
      <SectionTitle title={t("common.tabs.Calendar")} />
      <Card>
        <ChipGroup
          label={t("calendar.settings.firstWeekday")}
          options={([1, 6, 7] as const).map((value) => ({ value, label: weekdayName(value, format, "weekday") }))}
          value={useAppSelector((state) => state.settings.firstWeekday)}
          onChange={(firstWeekday) => dispatch(settingsChanged({ firstWeekday }))}
        />
        <ChipGroup
          label={t("calendar.settings.clock")}
          options={[
            { value: false, label: t("calendar.settings.hours24") },
            { value: true, label: t("calendar.settings.hours12") },
          ]}
          value={format.hour12}
          onChange={(hour12) => dispatch(settingsChanged({ hour12 }))}
        />
        <ChipGroup
          label={t("calendar.settings.remindTraining")}
          options={leadOptions}
          value={leads.training}
          onChange={(minutes) => changeLead("training", minutes)}
        />
        <ChipGroup
          label={t("calendar.settings.remindMatch")}
          options={leadOptions}
          value={leads.match}
          onChange={(minutes) => changeLead("match", minutes)}
        />
      </Card>
    </>
  );
}
