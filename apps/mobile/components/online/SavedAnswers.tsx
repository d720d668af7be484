import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";

export function SavedAnswers(_props: { event: CalendarEvent }): ReactElement | null {
  return null;
}
