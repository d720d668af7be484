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
    ...(ageGroup === team.ageGroup ? [] : [setRecord(team.id, "team", team.id, { ageGroup })]),
    ...leaverIds.filter((id) => records.player[id]).map((id) => setRecord(team.id, "player", id, { leftOn: today })),
  ];
}
