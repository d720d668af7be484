import { markOf } from "../attendance";
import { type CalendarEvent, pinEvent, type ScheduleRecords } from "../calendar";
import { type Formation, findFormation, formationsFor } from "../formations";
import { type Edit, setRecord } from "../records/edits";
import type { Player, TeamRecords } from "../records/registry";
import { hasLeft, squadOn } from "../squad";
import { addYears } from "../time/days";
import { fixturesBetween } from "./fixtures";

export type LineupRecords = Pick<TeamRecords, "team" | "player" | "matchPlan">;

export interface Lineup {
  formation: Formation;
  /** A player's id for each place of the formation, or null while it is open. */
  starters: (string | null)[];
  bench: string[];
  captainId?: string;
}

/** A place of the formation by its index, the bench, or off the team sheet. */
export type Spot = number | "bench" | "out";

export function usualFormation(playersASide: number): Formation {
  const [formation] = formationsFor(playersASide);
  return formation ?? usualFormation(11);
}

/** Drops whoever may not stay, and the armband of a captain who no longer starts. */
function keeping(lineup: Lineup, stays: (playerId: string) => boolean): Lineup {
  const starters = lineup.starters.map((id) => (id && stays(id) ? id : null));
  const captainId = starters.find((id) => id === lineup.captainId) ?? undefined;
  return { ...lineup, starters, bench: lineup.bench.filter(stays), captainId };
}

/** The match plan's line-up without deleted players, or an empty one of the team's size. */
export function lineupOf(records: LineupRecords, { id, teamId }: CalendarEvent): Lineup {
  const plan = records.matchPlan[id];
  const size = plan?.lineup.length || (records.team[teamId]?.playersASide ?? 11);
  const formation = findFormation(plan?.formation, size) ?? usualFormation(size);
  const starters = formation.places.map((_, index) => plan?.lineup[index] ?? null);
  const lineup = { formation, starters, bench: plan?.bench ?? [], captainId: plan?.captainId };
  return keeping(lineup, (playerId) => playerId in records.player);
}

export function startersIn({ starters }: Lineup): number {
  return starters.filter(Boolean).length;
}

export function spotOf({ starters, bench }: Lineup, playerId: string): Spot {
  if (starters.includes(playerId)) return starters.indexOf(playerId);
  return bench.includes(playerId) ? "bench" : "out";
}

/** Whoever stood in that place takes the spot that the player leaves. */
export function movePlayer(lineup: Lineup, playerId: string, to: Spot): Lineup {
  const from = spotOf(lineup, playerId);
  if (from === to) return lineup;
  const displaced = (typeof to === "number" && lineup.starters[to]) || null;
  const starters = lineup.starters.map((id, index) => (index === to ? playerId : index === from ? displaced : id));
  const bench = lineup.bench.flatMap((id) => (id === playerId ? (displaced ?? []) : id));
  return keeping({ ...lineup, starters, bench: to === "bench" ? [...bench, playerId] : bench }, () => true);
}

/** Swaps any two starters who would each then stand nearer to where they stood, so that wingers stay on their wing. */
function withShortWays(before: Lineup, places: Formation["places"], starters: Lineup["starters"]): Lineup["starters"] {
  const way = (playerId: string, to: number): number => {
    const [from, place] = [before.formation.places[before.starters.indexOf(playerId)], places[to]];
    if (!from || !place) return 0;
    // The goalkeeper stays in goal, and a change of line counts for more than one of side.
    const gloves = (from.position === "GK") === (place.position === "GK") ? 0 : 1e6;
    return gloves + (from.x - place.x) ** 2 + (2 * (from.y - place.y)) ** 2;
  };
  for (const [i, a] of starters.entries()) {
    const j = starters.findIndex((b, k) => a && b && way(a, k) + way(b, i) < way(a, i) + way(b, k));
    if (j < 0) continue;
    const swapped = starters.map((id, k) => (k === i ? (starters[j] ?? null) : k === j ? a : id));
    return withShortWays(before, places, swapped);
  }
  return starters;
}

/** Players keep their position where the new formation has room for it. Those left over go to the bench. */
export function changeFormation(lineup: Lineup, formation: Formation): Lineup {
  const waiting = lineup.starters.flatMap((id, index) =>
    id ? [{ id, position: lineup.formation.places[index]?.position }] : [],
  );
  const take = (index: number): string | null => (index < 0 ? null : (waiting.splice(index, 1)[0]?.id ?? null));
  const starters = formation.places
    .map((place) => take(waiting.findIndex(({ position }) => position === place.position)))
    .map((id) => id ?? take(0));
  const bench = [...lineup.bench, ...waiting.map(({ id }) => id)];
  return keeping(
    { ...lineup, formation, starters: withShortWays(lineup, formation.places, starters), bench },
    () => true,
  );
}

/** The same formation without those who go, or with nobody. */
export function withoutPlayers(lineup: Lineup, goes: (playerId: string) => boolean = () => true): Lineup {
  return keeping(lineup, (playerId) => !goes(playerId));
}

export function isUnavailable(
  records: Pick<TeamRecords, "player" | "attendance">,
  event: CalendarEvent,
  playerId: string,
): boolean {
  const player = records.player[playerId];
  const mark = markOf(records, event.id, playerId);
  return !player || hasLeft(player, event.day) || mark === "absent" || mark === "excused";
}

/** The squad with the starters first, from the attack back, then the bench, and last who cannot come. */
export function likelyScorers(
  records: LineupRecords & Pick<TeamRecords, "attendance">,
  event: CalendarEvent,
): Player[] {
  const lineup = lineupOf(records, event);
  const unlikeliness = ({ id }: Player): number => {
    const spot = spotOf(lineup, id);
    if (typeof spot === "number") return -spot;
    return spot === "bench" ? 1 : 2 + Number(isUnavailable(records, event, id));
  };
  return squadOn(records, event.day).sort((a, b) => unlikeliness(a) - unlikeliness(b));
}

/** The latest earlier line-up, with the places of those who cannot play this time left open. */
export function previousLineup(records: LineupRecords & ScheduleRecords, event: CalendarEvent): Lineup | undefined {
  const fixtures = fixturesBetween(records, { start: addYears(event.day, -1), end: event.day });
  const lineup = fixtures
    .slice(
      0,
      fixtures.findIndex(({ id }) => id === event.id),
    )
    .filter(({ status }) => status !== "cancelled")
    .map((earlier) => lineupOf(records, earlier))
    .filter(startersIn)
    .at(-1);
  return lineup && keeping(lineup, (playerId) => !isUnavailable(records, event, playerId));
}

export function storeLineup(records: Pick<TeamRecords, "event">, event: CalendarEvent, lineup: Lineup): Edit[] {
  const { formation, starters, bench, captainId } = lineup;
  const fields = { formation: formation.name, lineup: starters, bench, captainId };
  return [...pinEvent(records, event), setRecord(event.teamId, "matchPlan", event.id, fields)];
}
