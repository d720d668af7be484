import { FOCUS_AREAS, type Focus } from "../records/fields";
import type { TeamRecords } from "../records/registry";
import { isWithin } from "../time/days";
import { byPrecedence } from "./activeFocus";
import type { CalendarEvent } from "./types";

export type FocusMinutes = Record<Focus, { planned: number; trained: number }>;

/**
 * Planned: the length of every training, not cancelled, in a period with that focus. Trained: for each done training
 * its session's minutes on drills of that focus or, with no session, its whole length for the active focus.
 */
export function focusMinutes(
  records: Pick<TeamRecords, "focusPeriod" | "session">,
  events: CalendarEvent[],
  isDone: (training: CalendarEvent) => boolean,
): FocusMinutes {
  const minutes = Object.fromEntries(FOCUS_AREAS.map((focus) => [focus, { planned: 0, trained: 0 }])) as FocusMinutes;
  const periods = Object.values(records.focusPeriod).sort(byPrecedence);
  for (const event of events) {
    if (event.type !== "training" || event.status === "cancelled") continue;
    const focus = periods.find((period) => isWithin(event.day, period))?.focus;
    if (focus) minutes[focus].planned += event.durationMin;
    if (!isDone(event)) continue;
    const drills = records.session[event.id]?.drills ?? [];
    for (const drill of drills) minutes[drill.focus].trained += drill.minutes;
    if (focus && drills.length === 0) minutes[focus].trained += event.durationMin;
  }
  return minutes;
}
