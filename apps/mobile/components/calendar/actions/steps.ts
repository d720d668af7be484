import type { CalendarEvent } from "@coach/domain/calendar";

/** What an event's sheet can show. */
export type ActionStep = "menu" | "edit" | "delete" | "move" | "duplicate" | "postpone" | "cancel" | "notes" | "score";

export interface ActionProps {
  event: CalendarEvent;
  onDone(): void;
}
