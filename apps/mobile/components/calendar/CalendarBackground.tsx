import type { ReactElement } from "react";
import { useUpheldCancellations } from "@/hooks/calendar/useUpheldCancellations";
import { EventReminders } from "./EventReminders";

export function CalendarBackground(): ReactElement {
  useUpheldCancellations();
  return <EventReminders />;
}
