import { addDays, type Day, type DayRange, type EventType, type TeamRecords } from "@coach/domain";
import {
  type Birthday,
  birthdaysBetween,
  type CalendarEvent,
  daysOf,
  eventsBetween,
  LONGEST_EVENT_DAYS,
  lastDayOf,
} from "@coach/domain/calendar";
import { useEffect, useMemo } from "react";
import { useTeam } from "@/hooks/useTeam";
import { loadAttendance } from "@/store/history";

export interface DayAgenda {
  events: CalendarEvent[];
  birthdays: Birthday[];
}

export type Agenda = (day: Day) => DayAgenda;

const FREE_DAY: DayAgenda = { events: [], birthdays: [] };

/** What each day of a range holds, of one type of event or of all. */
export function useAgenda(records: TeamRecords, { start, end }: DayRange, type: EventType | undefined): Agenda {
  const { id: teamId } = useTeam();
  // Not `useHistory`, whose answer would draw every page a second time.
  useEffect(() => void loadAttendance(teamId, { start, end }), [teamId, start, end]);

  return useMemo(() => {
    const days = new Map<Day, DayAgenda>();
    const entry = (day: Day): DayAgenda => {
      const found = days.get(day) ?? { events: [], birthdays: [] };
      days.set(day, found);
      return found;
    };
    for (const event of eventsBetween(records, { start: addDays(start, -LONGEST_EVENT_DAYS), end })) {
      if (type && event.type !== type) continue;
      const last = lastDayOf(event);
      for (const day of last === event.day ? [last] : daysOf({ start: event.day, end: last }))
        entry(day).events.push(event);
    }
    for (const birthday of type ? [] : birthdaysBetween(records, { start, end })) {
      entry(birthday.day).birthdays.push(birthday);
    }
    return (day) => days.get(day) ?? FREE_DAY;
  }, [records, start, end, type]);
}
