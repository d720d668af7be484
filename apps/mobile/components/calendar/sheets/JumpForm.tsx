import { type Day, isWithin } from "@coach/domain";
import { monthsOf, moveDraftSchema } from "@coach/domain/calendar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { MomentField } from "@/components/ui/MomentField";
import { Row } from "@/components/ui/Row";
import { Stepper } from "@/components/ui/Stepper";
import { useAppForm } from "@/hooks/useAppForm";
import { useFormat } from "@/hooks/useFormat";

/** Any month in two taps, or an exact date. */
export function JumpForm({ day, onJump }: { day: Day; onJump(day: Day): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [year, setYear] = useState(Number(day.slice(0, 4)));
  const { field, submit } = useAppForm(moveDraftSchema, { day });
  const months = monthsOf({ start: `${year}-01-01`, end: `${year}-12-31` });
  return (
    <>
      <Stepper hideLabel label={t("calendar.jump.year")} min={1990} max={2100} value={year} onChange={setYear} />
      <Row wrap gap={6}>
        {months.map((month) => (
          <View key={month.start} style={{ flexGrow: 1, flexBasis: "22%" }}>
            <Chip
              label={format.day(month.start, "monthShort")}
              selected={isWithin(day, month) || undefined}
              onPress={() => onJump(month.start)}
            />
          </View>
        ))}
      </Row>
      <MomentField mode="date" label={t("calendar.form.day")} {...field("day")} />
      <Button label={t("calendar.jump.go")} onPress={submit(async (chosen) => onJump(chosen.day))} />
    </>
  );
}
