import { ageOf } from "../records/ageGroups";
import type { Day } from "../records/fields";
import type { Player, Team, TeamRecords } from "../records/registry";
import { addYears } from "../time/days";

export function fullName({ firstName, lastName }: Pick<Player, "firstName" | "lastName">): string {
  return `${firstName} ${lastName}`.trim();
}

export function hasLeft(player: Player, day: Day): boolean {
  return player.leftOn !== undefined && player.leftOn <= day;
}

/** Every player, leavers too, by shirt number and then by name. */
export function sortedPlayers(records: Pick<TeamRecords, "player">): Player[] {
  const last = Number.MAX_SAFE_INTEGER;
  return Object.values(records.player).sort(
    (a, b) => (a.number ?? last) - (b.number ?? last) || fullName(a).localeCompare(fullName(b)),
  );
}

export function squadOn(records: Pick<TeamRecords, "player">, day: Day): Player[] {
  return sortedPlayers(records).filter((player) => !hasLeft(player, day));
}

export function ageOn(birthdate: Day, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(birthdate.slice(0, 4));
  return addYears(birthdate, years) <= day ? years : years - 1;
}

/** With no birthdate, the team's age group decides. */
export function isMinor({ birthdate }: Pick<Player, "birthdate">, team: Pick<Team, "ageGroup">, today: Day): boolean {
  return birthdate ? ageOn(birthdate, today) < 18 : ageOf(team.ageGroup) < ageOf("adult");
}

export function hasConsent(records: Pick<TeamRecords, "consent">, playerId: string): boolean {
  return records.consent[playerId]?.given === true;
}
