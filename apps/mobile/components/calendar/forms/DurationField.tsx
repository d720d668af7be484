import { clockTimeSchema } from "@coach/domain";
import { addMinutes, LONGEST_EVENT_DAYS, MINUTES_A_DAY } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Stepper } from "@/components/ui/Stepper";
import type { FieldProps } from "@/hooks/useAppForm";
import { useFormat } from "@/hooks/useFormat";
import { joinFacts } from "@/services/calendar/eventTexts";

/** Finer steps for short events, and whole days for camps. */
function stepAt(minutes: number): number {
  if (minutes < 60) return 5;
  if (minutes < 180) return 15;
  return minutes < MINUTES_A_DAY ? 60 : MINUTES_A_DAY;
}

export function DurationField({ time, ...field }: FieldProps<number> & { time?: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange } = field;
  const start = clockTimeSchema.safeParse(time).data;
  const ends = start && value < MINUTES_A_DAY ? format.time(addMinutes(start, value)) : undefined;
  const describe = (count: number): string => {
    const length =
      count >= 180 && count % 60 === 0
        ? t("calendar.form.hours", { hours: count / 60 })
        : t("common.minutes", { count });
    return joinFacts([length, ends && t("calendar.form.ends", { time: ends })]);
  };
  return (
    <Stepper
      {...field}
      label={t("calendar.form.duration")}
      min={5}
      max={LONGEST_EVENT_DAYS * MINUTES_A_DAY}
      describe={describe}
      onChange={(next) => onChange(Math.max(5, next > value ? value + stepAt(value) : value - stepAt(next)))}
    />
  );
}
