import type { Day, EventType, TeamRecords } from "@coach/domain";

/** What the month, the week and the season each get from the calendar. */
export interface CalendarViewProps {
  records: TeamRecords;
  day: Day;
  /** The one type of event to show, if the coach has filtered. */
  type?: EventType;
  onChoose(day: Day): void;
  onTurn(steps: number): void;
}
