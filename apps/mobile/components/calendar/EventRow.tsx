import type { TeamRecords } from "@coach/domain";
import { type CalendarEvent, overlapsWith } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { EventFrame } from "./EventFrame";
import { EventSummary } from "./EventSummary";
import { OverlapNote } from "./OverlapNote";

interface EventRowProps {
  event: CalendarEvent;
  records: TeamRecords;
  dateStyle?: "short" | "date";
  /** The events around it, among which overlaps are pointed out. */
  neighbours?: CalendarEvent[];
}

export function EventRow({ neighbours = [], ...summary }: EventRowProps): ReactElement {
  return (
    <EventFrame event={summary.event}>
      <EventSummary {...summary} />
      {neighbours.length > 1 && <OverlapNote others={overlapsWith(summary.event, neighbours)} />}
    </EventFrame>
  );
}
