import { countOccurrences, type EventDraft, isPlannable } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ChipGroup, type Choice } from "@/components/ui/ChipGroup";
import { MomentField } from "@/components/ui/MomentField";
import type { EventForm } from "@/hooks/calendar/useEventForm";
import { WeekdayField } from "./WeekdayField";

/** The rule of a series. One that exists already cannot become a single event. */
export function RepeatFields({ form, isSeries }: { form: EventForm; isSeries: boolean }): ReactElement {
  const { t } = useTranslation();
  const { day, until = "", weekdays, everyWeeks } = form.values;
  const rhythms: Choice<EventDraft["everyWeeks"]>[] = [
    { value: 0, label: t("calendar.form.once") },
    { value: 1, label: t("calendar.form.weekly") },
    { value: 2, label: t("calendar.form.fortnightly") },
  ];
  const isCountable = !isSeries && everyWeeks > 0 && isPlannable(day) && isPlannable(until);
  const count = isCountable ? countOccurrences({ start: day, end: until }, weekdays, everyWeeks) : 0;
  return (
    <Card>
      <ChipGroup
        label={t("calendar.form.repeat")}
        options={rhythms.slice(Number(isSeries))}
        {...form.field("everyWeeks")}
      />
      {everyWeeks > 0 && (
        <>
          <WeekdayField label={t("calendar.form.weekdays")} {...form.field("weekdays")} />
          <MomentField
            mode="date"
            label={t("calendar.form.until")}
            hint={count > 0 ? t("calendar.events", { count }) : undefined}
            {...form.field("until")}
          />
        </>
      )}
    </Card>
  );
}
