import type { ImportedBreak } from "@coach/exchange/model";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldPair } from "@/components/calendar/forms/FieldPair";
import { Button } from "@/components/ui/Button";
import { MomentField } from "@/components/ui/MomentField";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { breakCorrection, type CorrectionProps } from "./correctionSchemas";

export function BreakCorrection({ item, onSave }: CorrectionProps<ImportedBreak>): ReactElement {
  const { t } = useTranslation();
  const { field, submit } = useAppForm(breakCorrection, { name: item.name, start: item.start, end: item.end });
  return (
    <>
      <TextField label={t("exchange.column.title")} {...field("name")} />
      <FieldPair>
        <MomentField mode="date" label={t("exchange.preview.firstDay")} {...field("start")} />
        <MomentField mode="date" label={t("exchange.preview.lastDay")} {...field("end")} />
      </FieldPair>
      <Button label={t("common.done")} onPress={submit((values) => onSave({ ...item, ...values }))} />
    </>
  );
}
