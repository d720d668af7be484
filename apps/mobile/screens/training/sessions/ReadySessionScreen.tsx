import { trainingsBetween } from "@coach/domain/training";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { WithDrills } from "@/components/training/drills/WithDrills";
import { Generator } from "@/components/training/sessions/Generator";
import { SessionView } from "@/components/training/sessions/SessionView";
import { useToday } from "@/hooks/useClock";
import { useEvent } from "@/hooks/useEvent";
import { useRecords } from "@/hooks/useTeam";

/** What the home-screen shortcut opens: today's session, or a newly generated one. */
export function ReadySessionScreen(): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  // Decided once, so that saving or a sync does not change the screen under the coach's thumb.
  const [{ planned, open }] = useState(() => {
    const trainings = trainingsBetween(records, today, today);
    return { planned: trainings.find(({ id }) => records.session[id])?.id, open: trainings[0]?.id };
  });
  const event = useEvent(planned ?? open);
  if (planned && event) return <SessionView event={event} />;
  return (
    <WithDrills screenTitle={t("sessions.generator.title")}>
      {(library) => <Generator instant library={library} event={event} />}
    </WithDrills>
  );
}
