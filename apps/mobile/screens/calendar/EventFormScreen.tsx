import { EVENT_TYPES } from "@coach/domain";
import { eventById, factsOfDraft, isPlannable } from "@coach/domain/calendar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DurationField } from "@/components/calendar/forms/DurationField";
import { RepeatFields } from "@/components/calendar/forms/RepeatFields";
import { SuggestField } from "@/components/calendar/forms/SuggestField";
import { OverlapNote } from "@/components/calendar/OverlapNote";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Gone } from "@/components/ui/Gone";
import { MomentField } from "@/components/ui/MomentField";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Segmented } from "@/components/ui/Segmented";
import { useEventForm } from "@/hooks/calendar/useEventForm";
import { useOverlaps } from "@/hooks/calendar/useOverlaps";
import { useToday } from "@/hooks/useClock";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useRecords } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";

export function EventFormScreen({ route: { params } }: ScreenProps<"EventForm">): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  // Held from the start, so that the form stays open if a colleague deletes the event meanwhile.
  const [event] = useState(() => (params?.eventId ? eventById(records, params.eventId) : undefined));
  const scope = event?.seriesId ? params?.scope : undefined;
  const form = useEventForm({
    event,
    scope,
    type: EVENT_TYPES.find((type) => type === params?.type) ?? "training",
    day: params?.day && isPlannable(params.day) ? params.day : today,
  });
  const { field, values, history } = form;
  const leave = useLeaveGuard(form.dirty);
  const overlaps = useOverlaps(records, { ...factsOfDraft(values), id: event?.id });
  if (params?.eventId && !event) return <Gone />;

  const isMatch = values.type === "match";
  const ofType = history.filter(({ type }) => type === values.type);
  const opponents = [
    ...history.map(({ opponent }) => opponent),
    ...Object.values(records.opponent).map(({ name }) => name),
  ];
  const titleField = (
    <SuggestField label={t("calendar.form.title")} known={ofType.map(({ title }) => title)} {...field("title")} />
  );
  const title = event
    ? t(scope ? "calendar.form.editSeries" : "calendar.form.edit")
    : t(`calendar.form.new.${values.type}`);

  return (
    <Screen
      title={title}
      subtitle={scope && t(`calendar.scope.${scope}`)}
      footer={
        <Button size="large" label={t("common.save")} disabled={form.saving} onPress={form.saveThen(() => leave())} />
      }
    >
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
        <Row align="flex-start">
          {!scope && <MomentField grow mode="date" label={t("calendar.form.day")} {...field("day")} />}
          <MomentField
            grow
            optional
            mode="time"
            label={t("calendar.form.time")}
            suggestion="18:00"
            {...field("time")}
          />
        </Row>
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
    </Screen>
  );
}
