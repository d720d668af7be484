import { type Edit, setRecord } from "../records/edits";
import type { Day } from "../records/fields";
import type { Team, TeamRecords } from "../records/registry";
import { AGE_GROUPS, type AgeGroup } from "../records/team";
import { currentSeason, type Season } from "./currentSeason";
import { seasonStats } from "./stats";

/** Not before it has begun, or a second tap would archive an empty season and skip a year. */
export function canClose({ start }: Season, today: Day): boolean {
  return start <= today;
}

export function nextAgeGroup(group: AgeGroup): AgeGroup {
  return AGE_GROUPS[AGE_GROUPS.indexOf(group) + 1] ?? group;
}

/** A name that tells the age group moves up with the team: "Eichtal U9" becomes "Eichtal U10". */
export function renamedFor(team: Team, ageGroup: AgeGroup): Partial<Pick<Team, "name" | "shortName">> {
  if (ageGroup === team.ageGroup || ageGroup === "adult" || team.ageGroup === "adult") return {};
  const mark = new RegExp(`\\b(U[ -]?)${team.ageGroup.slice(1)}\\b`, "i");
  const named = (["name", "shortName"] as const).filter((field) => mark.test(team[field] ?? ""));
  const movedUp = (name = ""): string => name.replace(mark, (_, prefix) => prefix + ageGroup.slice(1));
  return Object.fromEntries(named.map((field) => [field, movedUp(team[field])]));
}

interface Closing {
  today: Day;
  ageGroup: AgeGroup;
  leaverIds: string[];
}

/**
 * The archive's id is the season's label, so two devices that close the same season make one archive. It holds no time
 * of day, or sync would report a conflict between two archives with the same figures.
 */
export function closeSeason(records: TeamRecords, team: Team, closing: Closing): Edit[] {
  const { today, ageGroup, leaverIds } = closing;
  const { label } = currentSeason(records);
  const archive = { season: label, closedOn: today, closedAt: today, stats: seasonStats(records, today) };
  return [
    setRecord(team.id, "seasonArchive", label, archive, { ifAbsent: true }),
    ...(ageGroup === team.ageGroup
      ? []
      : [setRecord(team.id, "team", team.id, { ageGroup, ...renamedFor(team, ageGroup) })]),
    ...leaverIds.filter((id) => records.player[id]).map((id) => setRecord(team.id, "player", id, { leftOn: today })),
  ];
}
