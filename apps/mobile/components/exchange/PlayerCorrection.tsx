import { POSITIONS } from "@coach/domain";
import type { ImportedPlayer } from "@coach/exchange/model";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldPair } from "@/components/calendar/forms/FieldPair";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { MomentField } from "@/components/ui/MomentField";
import { Row } from "@/components/ui/Row";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { type CorrectionProps, playerCorrection } from "./correctionSchemas";

export function PlayerCorrection({ item, onSave }: CorrectionProps<ImportedPlayer>): ReactElement {
  const { t } = useTranslation();
  const { firstName, lastName, position, birthdate = "" } = item;
  const number = item.number?.toString() ?? "";
  const { field, submit } = useAppForm(playerCorrection, { firstName, lastName, number, position, birthdate });
  return (
    <>
      <Row align="flex-start">
        <TextField grow label={t("exchange.column.firstName")} {...field("firstName")} />
        <TextField grow label={t("exchange.column.lastName")} {...field("lastName")} />
      </Row>
      <FieldPair>
        <TextField label={t("exchange.column.number")} inputMode="numeric" {...field("number")} />
        <MomentField optional mode="date" label={t("exchange.column.birthdate")} {...field("birthdate")} />
      </FieldPair>
      <ChipGroup
        label={t("exchange.column.position")}
        options={POSITIONS.map((value) => ({ value, label: t(`common.positionShort.${value}`) }))}
        {...field("position")}
      />
      <Button
        label={t("common.done")}
        onPress={submit((values) => onSave({ ...item, ...values, unread: undefined }))}
      />
    </>
  );
}
