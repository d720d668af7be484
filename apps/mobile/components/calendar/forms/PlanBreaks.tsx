import { addDays } from "@coach/domain";
import {
  type Break,
  type BreakDraft,
  isPlannable,
  rangesOverlap,
  type SeasonDraft,
  usualWinterBreak,
  weekStartOf,
} from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "@/components/calendar/Fact";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import type { AppForm } from "@/hooks/useAppForm";
import { useFormat } from "@/hooks/useFormat";
import { spanText } from "@/services/calendar/eventTexts";
import { SpanFields } from "./SpanFields";

interface PlanBreaksProps {
  form: AppForm<SeasonDraft, SeasonDraft>;
  /** The season's breaks that are in the calendar already. */
  existing: Break[];
}

export function PlanBreaks({ form: { values, field }, existing }: PlanBreaksProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { breaks } = values;
  const isSpan = isPlannable(values.start) && isPlannable(values.end);
  const winterName = t("calendar.break.names.winter");
  const winter = isSpan ? usualWinterBreak(values) : undefined;
  const offersWinter =
    winter && ![...existing, ...breaks].some((pause) => pause.name === winterName || rangesOverlap(pause, winter));
  const add = (pause: BreakDraft): void => field("breaks").onChange([...breaks, pause]);
  const addHolidays = (): void => {
    const lastDay = [breaks.at(-1)?.end, values.start].find((day) => day && isPlannable(day));
    const start = lastDay ? weekStartOf(addDays(lastDay, 42)) : "";
    add({ name: t("calendar.break.names.holidays"), start, end: start && addDays(start, 13) });
  };
  return (
    <Card>
      <Text variant="label" color="secondary">
        {t("calendar.plan.breaks")}
      </Text>
      {existing.map((pause) => (
        <Fact key={pause.id} icon="pause" label={pause.name} value={spanText(pause, format)} />
      ))}
      {breaks.map((pause, index) => (
        <Stack key={index} gap={6}>
          <Row align="flex-start" gap={4}>
            <TextField grow hideLabel label={t("calendar.break.name")} {...field(`breaks.${index}.name`)} />
            <IconButton
              icon="trash-outline"
              fill="none"
              label={t("calendar.break.remove")}
              onPress={() => field("breaks").onChange(breaks.filter((other) => other !== pause))}
            />
          </Row>
          <SpanFields start={field(`breaks.${index}.start`)} end={field(`breaks.${index}.end`)} />
        </Stack>
      ))}
      <Row wrap gap={6}>
        {offersWinter && (
          <Chip icon="snow-outline" label={winterName} onPress={() => add({ name: winterName, ...winter })} />
        )}
        <Chip icon="add" label={t("calendar.plan.addBreak")} onPress={addHolidays} />
      </Row>
    </Card>
  );
}
