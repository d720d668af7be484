import type { Day, DayRange, TeamRecords } from "@coach/domain";
import { currentSeason, shiftSeason } from "@coach/domain/seasons";

/** The season that holds a day, or the next one for a day between two. */
export function seasonAround(records: TeamRecords, day: Day): DayRange {
  const current = currentSeason(records);
  const years = Number(day.slice(0, 4)) - Number(current.end.slice(0, 4));
  const season = shiftSeason(current, years);
  return day <= season.end ? season : shiftSeason(current, years + 1);
}
