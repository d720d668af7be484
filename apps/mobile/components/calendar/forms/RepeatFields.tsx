import { countOccurrences, isPlannable } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { MomentField } from "@/components/ui/MomentField";
import type { EventForm } from "@/hooks/calendar/useEventForm";
import { RhythmField } from "./RhythmField";
import { WeekdayField } from "./WeekdayField";

/** The rule of a series. One that exists already cannot become a single event. */
export function RepeatFields({ form, isSeries }: { form: EventForm; isSeries: boolean }): ReactElement {
  const { t } = useTranslation();
  const { day, until = "", weekdays, everyWeeks } = form.values;
  const isCountable = !isSeries && everyWeeks > 0 && isPlannable(day) && isPlannable(until);
  const count = isCountable ? countOccurrences({ start: day, end: until }, weekdays, everyWeeks) : 0;
  return (
    <Card>
      <RhythmField offered={isSeries ? [1, 2] : [0, 1, 2]} {...form.field("everyWeeks")} />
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
