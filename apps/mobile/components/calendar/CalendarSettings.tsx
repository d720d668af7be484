import type { ReactElement } from "react";

export function CalendarSettings(): ReactElement | null {
  return null;
}
