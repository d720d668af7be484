import type { TeamRecords } from "@coach/domain";
import { isDone } from "@coach/domain/attendance";
import { type CalendarEvent, overlapsWith } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { EventFrame } from "@/components/calendar/EventFrame";
import { EventSummary } from "@/components/calendar/EventSummary";
import { OverlapNote } from "@/components/calendar/OverlapNote";
import { Button } from "@/components/ui/Button";
import type { EventDrag } from "@/hooks/calendar/useEventDrag";
import { useHoldAndDrag } from "@/hooks/calendar/useHoldAndDrag";
import { useToday } from "@/hooks/useClock";
import { useCanEdit } from "@/hooks/useTeam";
import { i18n } from "@/lib/i18n";
import { navigationRef } from "@/navigation/actions";
import { MatchSummary } from "./MatchSummary";
import { SessionBar } from "./SessionBar";

interface EventCardProps {
  event: CalendarEvent;
  records: TeamRecords;
  neighbours: CalendarEvent[];
  drag: EventDrag;
}

/** An event in the week. Holding it lifts it, to be dropped on another day. */
export function EventCard({ event, records, neighbours, drag }: EventCardProps): ReactElement {
  const canEdit = useCanEdit();
  const today = useToday();
  const gesture = useHoldAndDrag(canEdit, drag.handlersFor(event));
  const isOn = event.status !== "cancelled";
  const drills = (isOn && records.session[event.id]?.drills) || [];
  const needsSession =
    canEdit &&
    isOn &&
    event.type === "training" &&
    drills.length === 0 &&
    event.day >= today &&
    !isDone(event, records, today);
  const generateButton = needsSession && (
    <Button
      size="small"
      variant="soft"
      icon="flash"
      label={i18n.t("calendar.event.generate")}
      onPress={() => navigationRef.navigate("Generator", { eventId: event.id })}
    />
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={drag.carried?.event.id === event.id && { opacity: 0.4 }}>
        <EventFrame event={event} footer={generateButton}>
          {event.type === "match" && isOn ? (
            <MatchSummary event={event} records={records} />
          ) : (
            <EventSummary event={event} records={records} />
          )}
          {drills.length > 0 && <SessionBar drills={drills} />}
          <OverlapNote others={overlapsWith(event, neighbours)} />
        </EventFrame>
      </View>
    </GestureDetector>
  );
}
