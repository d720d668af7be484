import type { EventType } from "../records/calendar";
import { addDays } from "../time/days";
import { instantOf, wallClockAt } from "../time/zones";
import { eventsBetween } from "./events";
import type { CalendarEvent, ScheduleRecords } from "./types";

const DAYS_AHEAD = 42;
const TIME_IF_UNSET = "09:00";

interface EventReminder {
  event: CalendarEvent;
  /** The instant, in milliseconds. */
  at: number;
}

interface ReminderOptions {
  timeZone: string;
  now: number;
  /** Minutes before the meeting, or else the start. A type without any gets no reminder. */
  leadMinutes: Partial<Record<EventType, number>>;
}

/** The reminders of the coming weeks, soonest first. */
export function upcomingReminders(records: ScheduleRecords, options: ReminderOptions): EventReminder[] {
  const { timeZone, now, leadMinutes } = options;
  const today = wallClockAt(now, timeZone).slice(0, 10);
  return eventsBetween(records, { start: today, end: addDays(today, DAYS_AHEAD) })
    .flatMap((event) => {
      const lead = leadMinutes[event.type];
      if (!lead || event.status !== "planned") return [];
      const begins = instantOf(`${event.day}T${event.meetTime ?? event.time ?? TIME_IF_UNSET}`, timeZone);
      return [{ event, at: begins - lead * 60_000 }];
    })
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at);
}
