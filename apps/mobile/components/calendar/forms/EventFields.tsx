import { EVENT_TYPES, type TeamRecords } from "@coach/domain";
import { type CalendarEvent, factsOfDraft, type SeriesScope } from "@coach/domain/calendar";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OverlapNote } from "@/components/calendar/OverlapNote";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { MomentField } from "@/components/ui/MomentField";
import { Segmented } from "@/components/ui/Segmented";
import type { EventForm } from "@/hooks/calendar/useEventForm";
import { useOverlaps } from "@/hooks/calendar/useOverlaps";
import { DurationField } from "./DurationField";
import { FieldPair } from "./FieldPair";
import { RepeatFields } from "./RepeatFields";
import { SuggestField } from "./SuggestField";

interface EventFieldsProps {
  form: EventForm;
  records: TeamRecords;
  /** None for a new event. */
  event?: CalendarEvent;
  scope?: SeriesScope;
}

function Fields({ form, records, event, scope }: EventFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field, values, history } = form;
  const overlaps = useOverlaps(records, { ...factsOfDraft(values), id: event?.id });
  const isMatch = values.type === "match";
  const ofType = history.filter(({ type }) => type === values.type);
  const opponents = [
    ...history.map(({ opponent }) => opponent),
    ...Object.values(records.opponent).map(({ name }) => name),
  ];
  const titleField = (
    <SuggestField label={t("calendar.form.title")} known={ofType.map(({ title }) => title)} {...field("title")} />
  );
  return (
    <>
      {!event && (
        <ChipGroup
          hideLabel
          scroll
          label={t("calendar.form.type")}
          options={EVENT_TYPES.map((value) => ({ value, label: t(`common.eventType.${value}`) }))}
          {...field("type")}
        />
      )}
      <Card>
        {isMatch && (
          <>
            <SuggestField
              label={t("calendar.form.opponent")}
              autoFocus={!event}
              known={opponents}
              {...field("opponent")}
            />
            <Segmented
              label={t("calendar.form.homeAway")}
              options={(["home", "away"] as const).map((value) => ({ value, label: t(`common.homeAway.${value}`) }))}
              {...field("homeAway")}
            />
          </>
        )}
        {!isMatch && values.type !== "training" && titleField}
        <FieldPair>
          {!scope && <MomentField mode="date" label={t("calendar.form.day")} {...field("day")} />}
          <MomentField optional mode="time" label={t("calendar.form.time")} suggestion="18:00" {...field("time")} />
        </FieldPair>
        <DurationField time={values.time} {...field("durationMin")} />
        <OverlapNote others={overlaps} />
      </Card>
      {(scope || (!event && !isMatch)) && <RepeatFields form={form} isSeries={scope !== undefined} />}
      <Card>
        <SuggestField label={t("calendar.form.place")} known={history.map(({ place }) => place)} {...field("place")} />
        <MomentField
          optional
          mode="time"
          label={t("calendar.form.meetTime")}
          suggestion={values.time}
          {...field("meetTime")}
        />
        {isMatch && (
          <SuggestField
            label={t("calendar.form.competition")}
            known={ofType.map(({ competition }) => competition)}
            {...field("competition")}
          />
        )}
        {values.type === "training" && titleField}
      </Card>
    </>
  );
}

/** They stand still during a save: redrawing would delay it, and show the new event as overlapping itself. */
export const EventFields = memo(Fields, (_, next) => next.form.saving);
