import { type Day, POSITIONS } from "../records/fields";
import type { Player, TeamRecords } from "../records/registry";
import { SKILLS } from "../records/team";
import { attendanceOf, seasonTrainings } from "../seasons";
import { squadOn } from "../squad";

export * from "./signing";

export type Position = (typeof POSITIONS)[number];

const SHOWN_TRAININGS = 4;
const WEAK_RATING = 3;
const WEAK_ATTENDANCE = 0.6;

export interface PositionFigures {
  position: Position;
  players: number;
  rating?: number;
  /** Averages, in the order of `SKILLS`. */
  skills: (number | undefined)[];
  attendance?: number;
  /** One rate for each of the latest trainings. */
  latest: (number | undefined)[];
}

function average(players: Player[], read: (player: Player) => number): number | undefined {
  return players.length > 0 ? players.reduce((sum, player) => sum + read(player), 0) / players.length : undefined;
}

export interface LabFigures {
  /** Of the latest trainings. */
  days: Day[];
  positions: PositionFigures[];
  /** How many players have no position, and so count nowhere. */
  unplaced: number;
}

/** Today's squad in the current season. */
export function labFigures(records: TeamRecords, today: Day): LabFigures {
  const trainings = seasonTrainings(records, today);
  const latest = trainings.slice(-SHOWN_TRAININGS);
  const squad = squadOn(records, today);
  const positions = POSITIONS.map((position) => {
    const players = squad.filter((player) => player.position === position);
    return {
      position,
      players: players.length,
      rating: average(players, ({ skill }) => skill),
      skills: SKILLS.map((skill) => average(players, ({ skills }) => skills[skill])),
      attendance: attendanceOf(records, players, trainings),
      latest: latest.map((training) => attendanceOf(records, players, [training])),
    };
  });
  return { days: latest.map(({ day }) => day), positions, unplaced: squad.filter(({ position }) => !position).length };
}

export interface Recommendation {
  position: Position;
  reason: "thin" | "rating" | "attendance";
  value: number;
  wanted: number;
}

/** A usual line-up's share of the outfield places, and one in reserve. The smallest games have no goalkeeper. */
function wantedPlayers(position: Position, playersASide: number): number {
  if (position === "GK") return Number(playersASide >= 5) + Number(playersASide >= 9);
  return Math.round((playersASide - 1) * (position === "FWD" ? 0.2 : 0.4)) + 1;
}

/** Figures are compared as they are shown, so that no reason reads "3, below 3". */
const rounded = (value: number, steps: number): number => Math.round(value * steps) / steps;

export function recommendations(positions: PositionFigures[], playersASide: number): Recommendation[] {
  return positions.flatMap(({ position, players, rating, attendance }) => {
    const checks: Recommendation[] = [
      { position, reason: "thin", value: players, wanted: wantedPlayers(position, playersASide) },
      { position, reason: "rating", value: rounded(rating ?? WEAK_RATING, 10), wanted: WEAK_RATING },
      { position, reason: "attendance", value: rounded(attendance ?? WEAK_ATTENDANCE, 100), wanted: WEAK_ATTENDANCE },
    ];
    return checks.filter(({ value, wanted }) => value < wanted);
  });
}
