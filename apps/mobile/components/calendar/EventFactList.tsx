import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { useFormat } from "@/hooks/useFormat";
import { i18n } from "@/lib/i18n";
import { eventTimes } from "@/services/calendar/eventTexts";
import { Fact } from "./Fact";

/** When to meet, when it starts, and where. */
export function EventFactList({ event }: { event: CalendarEvent }): ReactElement {
  const format = useFormat();
  const isKickOff = event.type === "match" && event.time !== undefined;
  return (
    <Row wrap gap={4} style={{ columnGap: 14 }}>
      {event.meetTime && (
        <Fact icon="people-outline" label={i18n.t("calendar.event.meet")} value={format.time(event.meetTime)} />
      )}
      <Fact
        icon={isKickOff ? "football-outline" : "time-outline"}
        label={isKickOff ? i18n.t("calendar.event.kickOff") : undefined}
        value={eventTimes(event, format)}
      />
      {event.place && <Fact icon="location-outline" value={event.place} />}
    </Row>
  );
}
