import { correctSeries } from "@coach/exchange/import";
import type { ImportedSeries } from "@coach/exchange/model";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldPair } from "@/components/calendar/forms/FieldPair";
import { RhythmField } from "@/components/calendar/forms/RhythmField";
import { WeekdayField } from "@/components/calendar/forms/WeekdayField";
import { Button } from "@/components/ui/Button";
import { MomentField } from "@/components/ui/MomentField";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { type CorrectionProps, seriesCorrection } from "./correctionSchemas";

export function SeriesCorrection({ item, onSave }: CorrectionProps<ImportedSeries>): ReactElement {
  const { t } = useTranslation();
  const { title = "", place = "", time = "", weekdays, everyWeeks, day, end } = item;
  const { field, submit } = useAppForm(seriesCorrection, { title, place, time, weekdays, everyWeeks, day, end });
  const apply = submit((values) => onSave(correctSeries(item, { ...item, ...values })));
  return (
    <>
      <WeekdayField label={t("calendar.form.weekdays")} {...field("weekdays")} />
      <RhythmField offered={[1, 2]} {...field("everyWeeks")} />
      <FieldPair>
        <MomentField mode="date" label={t("exchange.preview.firstDay")} {...field("day")} />
        <MomentField mode="date" label={t("exchange.preview.lastDay")} {...field("end")} />
      </FieldPair>
      <FieldPair>
        <MomentField optional mode="time" label={t("exchange.column.time")} {...field("time")} />
        <TextField label={t("exchange.column.title")} {...field("title")} />
      </FieldPair>
      <TextField label={t("exchange.column.place")} {...field("place")} />
      <Button label={t("common.done")} onPress={apply} />
    </>
  );
}
