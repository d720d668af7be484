import type { TeamRecords } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { EventFactList } from "@/components/calendar/EventFactList";
import { OpponentLine } from "@/components/calendar/OpponentLine";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { useEventState } from "@/hooks/calendar/useEventState";
import { useTheme } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";
import { eventName } from "@/services/calendar/eventTexts";

export function MatchSummary({ event, records }: { event: CalendarEvent; records: TeamRecords }): ReactElement {
  const { colors } = useTheme();
  const state = useEventState(event, records);
  return (
    <>
      <Row spread wrap gap={4}>
        <Eyebrow label={event.competition ?? i18n.t("common.eventType.match")} />
        <Row gap={4}>
          {event.homeAway && <Pill label={i18n.t(`common.homeAway.${event.homeAway}`)} />}
          {state && <Pill {...state} />}
        </Row>
      </Row>
      <OpponentLine name={eventName(event)} records={records} />
      <View style={{ height: 1, marginVertical: 2, backgroundColor: colors.border }} />
      <EventFactList event={event} />
    </>
  );
}
