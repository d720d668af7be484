import { EVENT_TYPES } from "@coach/domain";
import type { ImportedEvent } from "@coach/exchange/model";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldPair } from "@/components/calendar/forms/FieldPair";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { MomentField } from "@/components/ui/MomentField";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { type CorrectionProps, eventCorrection } from "./correctionSchemas";

const NO_MATCH = { opponent: undefined, homeAway: undefined, scoreFor: undefined, scoreAgainst: undefined };

export function EventCorrection({ item, onSave }: CorrectionProps<ImportedEvent>): ReactElement {
  const { t } = useTranslation();
  const { type, day, time = "", place = "", homeAway } = item;
  const name = item.opponent ?? item.title ?? "";
  const { field, values, submit } = useAppForm(eventCorrection, { type, day, time, place, homeAway, name });
  const isMatch = values.type === "match";
  const apply = submit(({ name: typed, ...facts }) => {
    const named = isMatch ? { opponent: typed, title: item.opponent && item.title } : { title: typed, ...NO_MATCH };
    return onSave({ ...item, ...facts, ...named });
  });
  return (
    <>
      <ChipGroup
        label={t("exchange.column.type")}
        options={EVENT_TYPES.map((value) => ({ value, label: t(`common.eventType.${value}`) }))}
        {...field("type")}
      />
      <FieldPair>
        <MomentField mode="date" label={t("exchange.column.date")} {...field("day")} />
        <MomentField optional mode="time" label={t("exchange.column.time")} {...field("time")} />
      </FieldPair>
      <TextField label={t(isMatch ? "exchange.column.opponent" : "exchange.column.title")} {...field("name")} />
      {isMatch && (
        <ChipGroup
          label={t("exchange.column.homeAway")}
          options={(["home", "away"] as const).map((value) => ({ value, label: t(`common.homeAway.${value}`) }))}
          {...field("homeAway")}
        />
      )}
      <TextField label={t("exchange.column.place")} {...field("place")} />
      <Button label={t("common.done")} onPress={apply} />
    </>
  );
}
