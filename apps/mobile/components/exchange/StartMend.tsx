import type { Mend, SkippedRow } from "@coach/exchange/model";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldPair } from "@/components/calendar/forms/FieldPair";
import { RhythmField } from "@/components/calendar/forms/RhythmField";
import { Button } from "@/components/ui/Button";
import { MomentField } from "@/components/ui/MomentField";
import { useAppForm } from "@/hooks/useAppForm";
import { eventMend } from "./correctionSchemas";

/** When a calendar's event takes place, and how it repeats if its rule was at fault. */
export function StartMend({ row, onSave }: { row: SkippedRow; onSave(mend: Mend): void }): ReactElement {
  const { t } = useTranslation();
  const hasBadRule = row.reason === "badRule" || row.reason === "repeatsTooOften";
  const [day = "", time = ""] = row.start?.split("T") ?? [];
  const { field, submit } = useAppForm(eventMend, { day, time, everyWeeks: hasBadRule ? 0 : undefined });
  return (
    <>
      <FieldPair>
        <MomentField mode="date" label={t("exchange.column.date")} {...field("day")} />
        <MomentField optional mode="time" label={t("exchange.column.time")} {...field("time")} />
      </FieldPair>
      {hasBadRule && <RhythmField offered={[0, 1, 2]} {...field("everyWeeks")} />}
      <Button label={t("common.done")} onPress={submit(async (mend) => onSave(mend))} />
    </>
  );
}
