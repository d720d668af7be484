import { markOf } from "../attendance";
import { type CalendarEvent, pinEvent, type ScheduleRecords } from "../calendar";
import { type Formation, findFormation, formationsFor } from "../formations";
import { type Edit, setRecord } from "../records/edits";
import type { Player, Team, TeamRecords } from "../records/registry";
import { hasLeft, squadOn } from "../squad";
import { addYears } from "../time/days";
import { fixturesBetween } from "./fixtures";
import { shortestWays } from "./reshape";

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

/** Players keep their position where the new formation has room for it. Those left over go to the bench. */
export function changeFormation(lineup: Lineup, formation: Formation): Lineup {
  const waiting = lineup.formation.places.flatMap((from, index) => {
    const id = lineup.starters[index];
    return id ? [{ id, from }] : [];
  });
  const take = (index: number): (typeof waiting)[number] | undefined =>
    index < 0 ? undefined : waiting.splice(index, 1)[0];
  const staying = formation.places
    .map((to) => ({ to, player: take(waiting.findIndex(({ from }) => from.position === to.position)) }))
    .flatMap(({ to, player = take(0) }) => (player ? [{ ...player, to }] : []));
  const order = shortestWays(
    staying.map(({ from }) => from),
    staying.map(({ to }) => to),
  );
  const starters = formation.places.map(
    (place) => staying[order[staying.findIndex(({ to }) => to === place)] ?? -1]?.id ?? null,
  );
  const bench = [...lineup.bench, ...waiting.map(({ id }) => id)];
  return keeping({ ...lineup, formation, starters, bench }, () => true);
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

/** What the coach calls a player, then their other name: children by first name and adults by last, unless two share it. */
export function touchlineNames(team: Team, records: Pick<TeamRecords, "player">, player: Player): [string, string] {
  const [usual, other] =
    team.ageGroup === "adult" ? (["lastName", "firstName"] as const) : (["firstName", "lastName"] as const);
  const shared = Object.values(records.player).some((each) => each.id !== player.id && each[usual] === player[usual]);
  return player[other] && (shared || !player[usual]) ? [player[other], player[usual]] : [player[usual], player[other]];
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
