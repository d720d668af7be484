import { addYears, type Day, type DayRange, type Team, type TeamRecords } from "@coach/domain";
import { type CalendarEvent, compareText } from "@coach/domain/calendar";
import { type BrandKit, fixturesBetween, nameWithinClub, weekendOf } from "@coach/domain/match";
import type { Brand, ScheduleEntry } from "@coach/graphics";
import { brandOf, type Content, type Missing, occasionOf, type Source, teamBrand } from "./facts";

/** All the teams on this device, under one brand. */
export interface Club {
  kit: BrandKit;
  teams: { team: Team; records: TeamRecords }[];
}

const WEEKENDS_OFFERED = 8;

function entryOf(records: TeamRecords, event: CalendarEvent): ScheduleEntry {
  return { ...occasionOf(records, event), cancelled: event.status === "cancelled" };
}

function scheduleOf(entries: ScheduleEntry[], brand: Brand): Content | Missing {
  return entries.length > 0 ? { facts: { type: "schedule", entries }, brand } : "fixtures";
}

function clubEntries({ kit, teams }: Club, range: DayRange): ScheduleEntry[] {
  const startOf = ({ day, time }: ScheduleEntry): string => `${day} ${time ?? "24:00"}`;
  return teams
    .flatMap(({ team, records }) =>
      fixturesBetween(records, range).map((event) => ({
        ...entryOf(records, event),
        team: nameWithinClub(team, kit.name),
      })),
    )
    .sort((a, b) => compareText(startOf(a), startOf(b)));
}

export function comingFixtures({ records, today }: Source): CalendarEvent[] {
  return fixturesBetween(records, { start: today, end: addYears(today, 1) }).filter(
    ({ id, status }) => status !== "cancelled" && !records.result[id],
  );
}

export function teamSchedule(source: Source, most: number): Content | Missing {
  const fixtures = comingFixtures(source).slice(0, most);
  return scheduleOf(
    fixtures.map((event) => entryOf(source.records, event)),
    teamBrand(source.team),
  );
}

/** The next weekends on which any team plays, from this one on. */
export function comingWeekends({ teams }: Club, today: Day): DayRange[] {
  const range = { start: weekendOf(today).start, end: addYears(today, 1) };
  const days = teams.flatMap(({ records }) => fixturesBetween(records, range).map(({ day }) => day));
  const fridays = days.filter((day) => day >= weekendOf(day).start).map((day) => weekendOf(day).start);
  return [...new Set(fridays)].sort().slice(0, WEEKENDS_OFFERED).map(weekendOf);
}

export function clubSchedule(club: Club, weekend: DayRange): Content | Missing {
  return scheduleOf(clubEntries(club, weekend), brandOf(club.kit));
}
