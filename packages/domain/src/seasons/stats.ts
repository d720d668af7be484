import { attendanceRate, doneTrainings, markOf } from "../attendance";
import { type CalendarEvent, eventsBetween } from "../calendar";
import type { Day } from "../records/fields";
import type { Player, RecordData, TeamRecords } from "../records/registry";
import { fullName, sortedPlayers } from "../squad";
import { currentSeason } from "./currentSeason";

export type SeasonStats = RecordData<"seasonArchive">["stats"];

export function seasonTrainings(records: TeamRecords, today: Day): CalendarEvent[] {
  const { countsFrom, countsUntil } = currentSeason(records);
  return doneTrainings(records, { start: countsFrom, end: countsUntil }, today).filter(({ day }) => day <= today);
}

/** The share of their marks in which these players were present. */
export function attendanceOf(records: TeamRecords, players: Player[], events: CalendarEvent[]): number | undefined {
  const states = players.flatMap((player) => events.flatMap(({ id }) => markOf(records, id, player.id) ?? []));
  return states.length > 0 ? states.filter((state) => state === "present").length / states.length : undefined;
}

function topScorers(records: TeamRecords, eventIds: Set<string>): SeasonStats["topScorers"] {
  const scorers = new Map<string, { name: string; goals: number }>();
  for (const { eventId, side, ownGoal, scorerId, scorerName } of Object.values(records.goal)) {
    const player = scorerId ? records.player[scorerId] : undefined;
    const name = player ? fullName(player) : scorerName;
    if (!name || ownGoal || side !== "us" || !eventIds.has(eventId)) continue;
    const key = scorerId ?? name;
    scorers.set(key, { name, goals: (scorers.get(key)?.goals ?? 0) + 1 });
  }
  return [...scorers.values()].sort((a, b) => b.goals - a.goals || a.name.localeCompare(b.name));
}

function eventsHeld(records: TeamRecords, today: Day): CalendarEvent[] {
  const { countsFrom, countsUntil } = currentSeason(records);
  return eventsBetween(records, { start: countsFrom, end: countsUntil }).filter(
    ({ day, status }) => day <= today && status !== "cancelled",
  );
}

/** The matches that the season's figures leave out. */
export function unscoredMatches(records: TeamRecords, today: Day): CalendarEvent[] {
  return eventsHeld(records, today).filter(({ id, type }) => type === "match" && !records.result[id]);
}

interface PlayerSeason {
  attendance?: number;
  /** In the line-up of a match that has a result. */
  starts: number;
  goals: number;
}

export function playerSeason(records: TeamRecords, player: Player, today: Day): PlayerSeason {
  const held = new Set(eventsHeld(records, today).map(({ id }) => id));
  return {
    attendance: attendanceOf(records, [player], seasonTrainings(records, today)),
    starts: [...held].filter((id) => records.result[id] && records.matchPlan[id]?.lineup.includes(player.id)).length,
    goals: Object.values(records.goal).filter(
      ({ eventId, side, ownGoal, scorerId }) =>
        scorerId === player.id && side === "us" && !ownGoal && held.has(eventId),
    ).length,
  };
}

/** The current season up to today. A shoot-out counts as a draw. */
export function seasonStats(records: TeamRecords, today: Day): SeasonStats {
  const played = eventsHeld(records, today);
  const results = played.flatMap(({ id }) => records.result[id] ?? []);
  const trainings = seasonTrainings(records, today);
  const attendance = sortedPlayers(records).flatMap((player) => {
    const rate = attendanceOf(records, [player], trainings);
    return rate === undefined ? [] : { name: fullName(player), rate };
  });
  return {
    wins: results.filter((result) => result.scoreFor > result.scoreAgainst).length,
    draws: results.filter((result) => result.scoreFor === result.scoreAgainst).length,
    losses: results.filter((result) => result.scoreFor < result.scoreAgainst).length,
    goalsFor: results.reduce((sum, result) => sum + result.scoreFor, 0),
    goalsAgainst: results.reduce((sum, result) => sum + result.scoreAgainst, 0),
    trainings: trainings.length,
    attendanceRate: attendanceRate(records, trainings),
    topScorers: topScorers(records, new Set(played.map(({ id }) => id))),
    attendance: attendance.sort((a, b) => b.rate - a.rate),
  };
}
