import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";

export function MatchGraphicButton(_props: { event: CalendarEvent }): ReactElement | null {
  return null;
}
