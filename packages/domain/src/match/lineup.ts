import { markOf } from "../attendance";
import { type CalendarEvent, pinEvent, type ScheduleRecords } from "../calendar";
import { type Formation, findFormation, formationsFor } from "../formations";
import { type Edit, setRecord } from "../records/edits";
import type { TeamRecords } from "../records/registry";
import { hasLeft } from "../squad";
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
  return keeping({ ...lineup, formation, starters, bench }, () => true);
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
