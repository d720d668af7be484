import { activeFocusPeriod, awaitsNewDay, type CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EventActions } from "@/components/calendar/actions/EventActions";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useEventState } from "@/hooks/calendar/useEventState";
import { useOverlaps } from "@/hooks/calendar/useOverlaps";
import { useFormat } from "@/hooks/useFormat";
import { useCanEdit, useRecords } from "@/hooks/useTeam";
import { joinFacts } from "@/services/calendar/eventTexts";
import { EventFactList } from "./EventFactList";
import { Fact } from "./Fact";
import { OpponentLine } from "./OpponentLine";
import { OverlapNote } from "./OverlapNote";
import { SpanBar } from "./SpanBar";

/** An event's facts and all that can be done with it, at the top of its screen. */
export function EventHeader({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const canEdit = useCanEdit();
  const state = useEventState(event, records);
  const overlaps = useOverlaps(records, event);
  const period = event.type === "training" ? activeFocusPeriod(records, event.day) : undefined;
  const note = records.note[event.id]?.text;
  const isCancelled = event.status === "cancelled";
  const kind = joinFacts([event.competition, event.homeAway && t(`common.homeAway.${event.homeAway}`)]);
  return (
    <Card testID="event-header">
      <Row spread wrap gap={6}>
        <Text variant="heading" style={isCancelled && { textDecorationLine: "line-through" }}>
          {format.day(event.day, "long")}
        </Text>
        {state && <Pill {...state} />}
      </Row>
      {event.opponent && <OpponentLine name={event.opponent} records={records} />}
      {event.type === "training" && event.title && <Text variant="cardTitle">{event.title}</Text>}
      <EventFactList event={event} />
      {kind ? <Fact icon="trophy-outline" value={kind} /> : null}
      {event.seriesId && <Fact icon="repeat" value={t("calendar.event.repeats")} />}
      {event.postponedFrom && !awaitsNewDay(event) && (
        <Fact
          icon="arrow-redo-outline"
          value={t("calendar.event.postponedFrom", { day: format.day(event.postponedFrom) })}
        />
      )}
      {isCancelled && event.cancelReason && (
        <Banner tone="warning" icon="close-circle-outline" text={event.cancelReason} />
      )}
      <OverlapNote others={overlaps} />
      {note ? <Banner icon="document-text-outline" text={note} /> : null}
      {period && <SpanBar span={period} day={event.day} />}
      {canEdit && <EventActions event={event} />}
    </Card>
  );
}
