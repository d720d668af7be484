import { EVENT_TYPES } from "@coach/domain";
import { eventById, isPlannable } from "@coach/domain/calendar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { EventFields } from "@/components/calendar/forms/EventFields";
import { Button } from "@/components/ui/Button";
import { Gone } from "@/components/ui/Gone";
import { Screen } from "@/components/ui/Screen";
import { useEventForm } from "@/hooks/calendar/useEventForm";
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
  const leave = useLeaveGuard(form.dirty);
  if (params?.eventId && !event) return <Gone />;

  const title = event
    ? t(scope ? "calendar.form.editSeries" : "calendar.form.edit")
    : t(`calendar.form.new.${form.values.type}`);

  return (
    <Screen
      title={title}
      subtitle={scope && t(`calendar.scope.${scope}`)}
      footer={
        <Button size="large" label={t("common.save")} disabled={form.saving} onPress={form.saveThen(() => leave())} />
      }
    >
      <EventFields form={form} records={records} event={event} scope={scope} />
    </Screen>
  );
}
