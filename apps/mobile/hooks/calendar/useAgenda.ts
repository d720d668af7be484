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
import { lruMemoize } from "@reduxjs/toolkit";
import { useLateAttendance } from "./useLateAttendance";

export interface DayAgenda {
  events: CalendarEvent[];
  birthdays: Birthday[];
}

export type Agenda = (day: Day) => DayAgenda;

const FREE_DAY: DayAgenda = { events: [], birthdays: [] };

function buildAgenda(records: TeamRecords, start: Day, end: Day, type: EventType | undefined): Agenda {
  const days = new Map<Day, DayAgenda>();
  const entry = (day: Day): DayAgenda => {
    const found = days.get(day) ?? { events: [], birthdays: [] };
    days.set(day, found);
    return found;
  };
  for (const event of eventsBetween(records, { start: addDays(start, -LONGEST_EVENT_DAYS), end })) {
    if (type && event.type !== type) continue;
    for (const day of daysOf({ start: event.day, end: lastDayOf(event) })) entry(day).events.push(event);
  }
  for (const birthday of type ? [] : birthdaysBetween(records, { start, end })) {
    entry(birthday.day).birthdays.push(birthday);
  }
  return (day) => days.get(day) ?? FREE_DAY;
}

/** What each day of a range holds, of one type of event or of all. It remembers the page on show and those beside it. */
export const agendaOf = lruMemoize(buildAgenda, { maxSize: 4 });

/** An agenda, with its attendance loaded however old it is. */
export function useAgenda(records: TeamRecords, { start, end }: DayRange, type: EventType | undefined): Agenda {
  useLateAttendance({ start, end });
  return agendaOf(records, start, end, type);
}
