import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { EventHeader } from "@/components/calendar/EventHeader";
import { MatchGraphicButton } from "@/components/studio/MatchGraphicButton";
import { AttendanceChecklist } from "@/components/team/AttendanceChecklist";
import { Gone } from "@/components/ui/Gone";
import { Screen } from "@/components/ui/Screen";
import { useEvent } from "@/hooks/useEvent";
import { useLinkedTeam } from "@/hooks/useLinkedTeam";
import type { ScreenProps } from "@/navigation/types";
import { eventName } from "@/services/calendar/eventTexts";

/** A tournament or other event. Trainings and matches have screens of their own, to which it leads on. */
export function EventDetailScreen({ route, navigation }: ScreenProps<"EventDetail">): ReactElement | null {
  const { t } = useTranslation();
  const { eventId, teamId } = route.params;
  const event = useEvent(eventId);
  const switching = useLinkedTeam(teamId);
  const ownScreen = event?.type === "training" ? "Session" : event?.type === "match" ? "MatchPlan" : undefined;

  useEffect(() => {
    if (!switching && ownScreen) navigation.replace(ownScreen, { eventId });
  }, [switching, ownScreen, eventId, navigation]);

  if (switching || ownScreen) return null;
  if (!event) return <Gone />;
  return (
    <Screen title={eventName(event)} subtitle={event.title && t(`common.eventType.${event.type}`)}>
      <EventHeader event={event} />
      {(event.type === "tournament" || event.status === "cancelled") && (
        <MatchGraphicButton event={event} editable={event.type === "tournament"} />
      )}
      <AttendanceChecklist event={event} />
    </Screen>
  );
}
