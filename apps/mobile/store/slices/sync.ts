import { createSlice } from "@reduxjs/toolkit";

type Role = "owner" | "staff" | "viewer";

interface SyncState {
  roles: Record<string, Role>;
  hiddenTeamIds: string[];
}

const initialState: SyncState = { roles: {}, hiddenTeamIds: [] };

export const syncSlice = createSlice({ name: "sync", initialState, reducers: {} });

/** Nothing for a team that is not shared. */
export function selectTeamRole(state: { sync: SyncState }, teamId: string): Role | undefined {
  return state.sync.roles[teamId];
}

/** Teams that another account shared on this device. The same array for as long as they stay the same. */
export function selectHiddenTeamIds(state: { sync: SyncState }): string[] {
  return state.sync.hiddenTeamIds;
}
