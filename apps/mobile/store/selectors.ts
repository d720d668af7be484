import { type Day, emptyTeamRecords, isTimeZone, type Team, type TeamRecords, wallClockAt } from "@coach/domain";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { deviceTimeZone } from "@/services/timeZone";
import type { RootState } from "./index";
import { selectTeamRole } from "./slices/sync";

const NO_RECORDS = emptyTeamRecords();

/** Every team on this device, by name: own, joined and only viewed. */
export const selectTeams = createSelector(
  [(state: RootState) => state.records],
  (records): Team[] =>
    Object.entries(records)
      .flatMap(([teamId, { team }]) => team[teamId] ?? [])
      .sort((a, b) => a.name.localeCompare(b.name)),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectActiveTeam(state: RootState): Team | undefined {
  const teams = selectTeams(state);
  return (
    teams.find(({ id }) => id === state.settings.activeTeamId) ??
    teams.find(({ id }) => selectTeamRole(state, id) !== "viewer") ??
    teams[0]
  );
}

export function selectRecords(state: RootState, teamId = selectActiveTeam(state)?.id): TeamRecords {
  return (teamId && state.records[teamId]) || NO_RECORDS;
}

export function selectCanEdit(state: RootState, teamId = selectActiveTeam(state)?.id): boolean {
  return teamId !== undefined && selectTeamRole(state, teamId) !== "viewer";
}

/** The teams whose birthdays and events this device reminds of. */
export function selectRemindedTeams(state: RootState): Team[] {
  return selectTeams(state).filter(
    ({ id, demo }) => !demo && (state.settings.remindForViewedTeams || selectCanEdit(state, id)),
  );
}

// A synced team may name a zone that this device does not know.
const wallClock = lruMemoize((now: number, zone: string) => wallClockAt(now, isTimeZone(zone) ? zone : "UTC"), {
  maxSize: 8,
});

export function selectNow(state: RootState, teamId = selectActiveTeam(state)?.id): string {
  const zone = teamId && state.records[teamId]?.team[teamId]?.timeZone;
  return wallClock(state.device.now, zone ?? deviceTimeZone());
}

export function selectToday(state: RootState, teamId?: string): Day {
  return selectNow(state, teamId).slice(0, 10);
}
