import type { Day } from "../records/fields";
import type { Player, TeamRecords } from "../records/registry";
import { hasLeft } from "../squad";
import { addYears, type DayRange, isWithin } from "../time/days";

export interface Birthday {
  player: Player;
  day: Day;
  age: number;
}

export function birthdaysBetween(records: Pick<TeamRecords, "player">, range: DayRange): Birthday[] {
  const birthdays: Birthday[] = [];
  for (const player of Object.values(records.player)) {
    if (!player.birthdate) continue;
    for (let year = Number(range.start.slice(0, 4)); year <= Number(range.end.slice(0, 4)); year++) {
      const age = year - Number(player.birthdate.slice(0, 4));
      const day = addYears(player.birthdate, age);
      if (age > 0 && isWithin(day, range) && !hasLeft(player, day)) birthdays.push({ player, day, age });
    }
  }
  return birthdays;
}
