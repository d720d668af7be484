import { dayNumber } from "../time/days";
import { MINUTES_A_DAY, minutesOf } from "./clock";
import type { CalendarEvent, EventFacts } from "./types";

type Timed = Pick<EventFacts, "day" | "time" | "meetTime" | "durationMin"> &
  Partial<Pick<CalendarEvent, "id" | "status">>;

/** From the meeting to the end, in minutes. An event that is cancelled or has no time takes up none. */
function busyTime({ day, time, meetTime, durationMin, status }: Timed): [from: number, to: number] | undefined {
  if (!time || status === "cancelled") return undefined;
  const midnight = dayNumber(day) * MINUTES_A_DAY;
  const from = meetTime && meetTime < time ? meetTime : time;
  return [midnight + minutesOf(from), midnight + minutesOf(time) + durationMin];
}

/** Those of `others` that share a minute with the event. Overlaps are pointed out, never refused. */
export function overlapsWith(event: Timed, others: CalendarEvent[]): CalendarEvent[] {
  const own = busyTime(event);
  if (!own) return [];
  return others.filter((other) => {
    const busy = other.id === event.id ? undefined : busyTime(other);
    return busy && busy[0] < own[1] && own[0] < busy[1];
  });
}
