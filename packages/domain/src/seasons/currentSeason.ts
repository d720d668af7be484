import { later } from "../calendar";
import type { Day } from "../records/fields";
import type { TeamRecords } from "../records/registry";
import { addDays, addYears, type DayRange } from "../time/days";

export interface Season extends DayRange {
  label: string;
  /** Where its figures begin: the day after the previous season was closed, if that was early. */
  countsFrom: Day;
  /** Where they end at the latest: the eve of the next season, so that a cup final in the summer gap counts. */
  countsUntil: Day;
}

export function seasonLabel({ start, end }: DayRange): string {
  const year = start.slice(0, 4);
  return end.startsWith(year) ? year : `${year}/${end.slice(2, 4)}`;
}

export function shiftSeason({ start, end }: DayRange, years: number): DayRange {
  return { start: addYears(start, years), end: addYears(end, years) };
}

/** July to June, around a day. */
export function usualSeason(day: Day): DayRange {
  const year = Number(day.slice(0, 4)) - (day.slice(5) < "07-01" ? 1 : 0);
  return { start: `${year}-07-01`, end: `${year + 1}-06-30` };
}

/** The team's season dates, moved on by a year for each season that has been closed. */
export function currentSeason(records: Pick<TeamRecords, "team" | "seasonArchive">): Season {
  const [team] = Object.values(records.team);
  let range = team ? { start: team.seasonStart, end: team.seasonEnd } : usualSeason("2000-01-01");
  while (records.seasonArchive[seasonLabel(range)]) range = shiftSeason(range, 1);

  const previous = records.seasonArchive[seasonLabel(shiftSeason(range, -1))];
  const countsFrom = previous && previous.closedOn < range.start ? addDays(previous.closedOn, 1) : range.start;
  const eve = addDays(addYears(range.start, 1), -1);
  return { ...range, label: seasonLabel(range), countsFrom, countsUntil: later(eve, range.end) };
}
