import { type Day, FOCUS_AREAS, type TeamRecords, weekdayOf } from "@coach/domain";
import {
  ALL_TIME,
  applySeasonPlan,
  BLOCK_WEEKS,
  eventsBetween,
  isPlannable,
  later,
  planSeason,
  prefill,
  rangesOverlap,
  type SeasonDraft,
  seasonDraftSchema,
} from "@coach/domain/calendar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "@/components/calendar/Fact";
import { DurationField } from "@/components/calendar/forms/DurationField";
import { FieldPair } from "@/components/calendar/forms/FieldPair";
import { FocusField } from "@/components/calendar/forms/FocusField";
import { PlanBreaks } from "@/components/calendar/forms/PlanBreaks";
import { PlanPreview } from "@/components/calendar/forms/PlanPreview";
import { SpanFields } from "@/components/calendar/forms/SpanFields";
import { WeekdayField } from "@/components/calendar/forms/WeekdayField";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { MomentField } from "@/components/ui/MomentField";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { openTab } from "@/navigation/actions";
import type { ScreenProps } from "@/navigation/types";
import { weekdayName, weekdaysInOrder } from "@/services/calendar/eventTexts";
import { seasonAround } from "@/services/calendar/seasonAround";
import { newId } from "@/services/ids";
import { showToast } from "@/services/toast";
import { save } from "@/store/save";

/** What is left of the season around a day, with the usual training. */
function firstDraft(records: TeamRecords, day: Day, today: Day): SeasonDraft {
  const season = seasonAround(records, later(day, today));
  const start = later(season.start, today);
  const { time, durationMin, place = "" } = prefill(eventsBetween(records, ALL_TIME), "training", start);
  return {
    start,
    end: season.end,
    weekdays: [],
    time,
    durationMin,
    place,
    breaks: [],
    blockWeeks: 4,
    firstFocus: FOCUS_AREAS[0],
  };
}

export function PlanSeasonScreen({ route: { params } }: ScreenProps<"PlanSeason">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const [defaults] = useState(() =>
    firstDraft(records, params?.day && isPlannable(params.day) ? params.day : today, today),
  );
  const form = useAppForm(seasonDraftSchema, defaults);
  const { field, values } = form;
  const leave = useLeaveGuard(form.dirty);

  const draft = seasonDraftSchema.safeParse(values).data;
  const plan = draft && planSeason(records, draft);
  const range = draft ?? defaults;
  const repeating = eventsBetween(records, range).filter(
    ({ type, seriesId, id }) => type === "training" && seriesId && !records.event[id]?.day,
  );
  const takenDays = weekdaysInOrder(format).filter((weekday) =>
    repeating.some(({ day }) => weekdayOf(day) === weekday),
  );
  const takenNames = takenDays.map((weekday) => weekdayName(weekday, format, "weekday")).join(", ");

  const apply = form.submit(async (checked) => {
    if (planSeason(records, checked).periods.length === 0) {
      form.form.setError("weekdays", { message: "calendar.errors.weekdayMissing" });
      showToast(t("calendar.plan.needsDays"));
    } else if (
      await save(applySeasonPlan(records, team.id, checked, newId), { undoable: t("calendar.plan.applied") })
    ) {
      leave(() => openTab("Calendar", { view: "season", day: checked.start }));
    }
  });

  return (
    <Screen
      title={t("calendar.plan.title")}
      footer={<Button size="large" label={t("calendar.plan.apply")} disabled={form.saving} onPress={apply} />}
    >
      <Card>
        {takenDays.length > 0 && <Fact icon="repeat" value={t("calendar.plan.existing", { days: takenNames })} />}
        <WeekdayField
          label={t(takenDays.length > 0 ? "calendar.plan.moreDays" : "calendar.plan.days")}
          except={takenDays}
          {...field("weekdays")}
        />
        {values.weekdays.length > 0 && (
          <>
            <FieldPair>
              <MomentField mode="time" label={t("calendar.form.time")} {...field("time")} />
              <TextField label={t("calendar.form.place")} {...field("place")} />
            </FieldPair>
            <DurationField time={values.time} {...field("durationMin")} />
          </>
        )}
        <SpanFields start={field("start")} end={field("end")} />
      </Card>
      <PlanBreaks form={form} existing={Object.values(records.break).filter((pause) => rangesOverlap(pause, range))} />
      <Card>
        <ChipGroup
          label={t("calendar.plan.blockWeeks")}
          options={BLOCK_WEEKS.map((value) => ({ value, label: String(value) }))}
          {...field("blockWeeks")}
        />
        <FocusField label={t("calendar.plan.firstFocus")} {...field("firstFocus")} />
      </Card>
      {draft && plan?.periods.length ? (
        <PlanPreview draft={draft} plan={plan} records={records} />
      ) : (
        <Banner text={t(draft ? "calendar.plan.needsDays" : "calendar.plan.needsDates")} />
      )}
    </Screen>
  );
}
