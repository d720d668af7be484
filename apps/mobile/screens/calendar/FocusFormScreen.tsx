import { addDays, type Day, daysBetween, FOCUS_AREAS, type Focus, isWithin, type TeamRecords } from "@coach/domain";
import { BLOCK_WEEKS, byPrecedence, focusDraftSchema, isPlannable } from "@coach/domain/calendar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FocusField } from "@/components/calendar/forms/FocusField";
import { SpanFields } from "@/components/calendar/forms/SpanFields";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Gone } from "@/components/ui/Gone";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { useToday } from "@/hooks/useClock";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useRecords, useTeam } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";
import { saveFocusPeriod } from "@/services/calendar/saveFocusPeriod";
import { dayToShow } from "@/services/calendar/shownDay";

const USUAL_WEEKS = 4;

/** The area after the one that came before, as the season's rotation would have it. */
function nextInRotation(records: TeamRecords, start: Day): Focus {
  const [previous] = Object.values(records.focusPeriod)
    .filter((period) => period.start < start)
    .sort(byPrecedence);
  return (previous && FOCUS_AREAS[FOCUS_AREAS.indexOf(previous.focus) + 1]) ?? FOCUS_AREAS[0];
}

export function FocusFormScreen({ route: { params } }: ScreenProps<"FocusForm">): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const [period] = useState(() => records.focusPeriod[params?.periodId ?? ""]);
  const first = period?.start ?? (params?.start && isPlannable(params.start) ? params.start : today);
  const { field, values, submit, dirty, saving } = useAppForm(focusDraftSchema, {
    focus: period?.focus ?? nextInRotation(records, first),
    start: first,
    end: period?.end ?? params?.end ?? addDays(first, USUAL_WEEKS * 7 - 1),
    goal: period?.goal ?? "",
  });
  const leave = useLeaveGuard(dirty);
  if (params?.periodId && !period) return <Gone />;

  const hasStart = isPlannable(values.start);
  const isSpan = hasStart && isPlannable(values.end);
  const shift = (days: number): void => {
    field("start").onChange(addDays(values.start, days));
    field("end").onChange(addDays(values.end, days));
  };
  const saveAndClose = submit(async (draft) => {
    if (!(await saveFocusPeriod(team.id, { ...draft, goal: draft.goal || undefined }, period))) return;
    dayToShow.emit(isWithin(today, draft) ? today : draft.start);
    leave();
  });

  return (
    <Screen
      title={t(period ? "calendar.focus.edit" : "calendar.focus.new")}
      footer={<Button size="large" label={t("common.save")} disabled={saving} onPress={saveAndClose} />}
    >
      <Card>
        <FocusField label={t("calendar.focus.area")} {...field("focus")} />
        <TextField label={t("calendar.focus.goal")} hint={t("calendar.focus.goalHint")} {...field("goal")} />
      </Card>
      <Card>
        <SpanFields start={field("start")} end={field("end")} />
        <ChipGroup
          label={t("calendar.focus.length")}
          options={BLOCK_WEEKS.map((value) => ({ value, label: String(value) }))}
          value={isSpan ? (daysBetween(values.start, values.end) + 1) / 7 : undefined}
          onChange={(weeks) => hasStart && field("end").onChange(addDays(values.start, weeks * 7 - 1))}
        />
        <Row gap={6}>
          <Button
            grow
            size="small"
            variant="neutral"
            icon="arrow-back"
            label={t("calendar.focus.earlier")}
            disabled={!isSpan}
            onPress={() => shift(-7)}
          />
          <Button
            grow
            size="small"
            variant="neutral"
            icon="arrow-forward"
            label={t("calendar.focus.later")}
            disabled={!isSpan}
            onPress={() => shift(7)}
          />
        </Row>
      </Card>
    </Screen>
  );
}
