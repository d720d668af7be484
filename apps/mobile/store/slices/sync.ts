import type { Role, User } from "@coach/domain/api";
import type { SyncStatus, TeamStatus } from "@coach/sync";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface Upload {
  teamId: string;
  mediaId: string;
  /** The server's code, if it refused the picture for good. */
  refused?: string;
}

interface SyncState {
  /** An origin such as `https://coach.example.org`, or nothing in a build that names none. */
  server?: string;
  user?: User;
  status: SyncStatus;
  uploads: Upload[];
}

type State = { sync: SyncState };

const initialState: SyncState = { status: { teams: {}, listing: false, removals: [] }, uploads: [] };

/** What the sync services report. None of it is stored from here. */
export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    syncChanged: (state, { payload }: PayloadAction<Partial<SyncState>>) => ({ ...state, ...payload }),
  },
});

export const { syncChanged } = syncSlice.actions;

/** Nothing while signed out. */
export function selectUser(state: State): User | undefined {
  return state.sync.user;
}

export function selectServer(state: State): string | undefined {
  return state.sync.server;
}

/** Nothing for a team that is not shared. */
export function selectTeamStatus(state: State, teamId: string): TeamStatus | undefined {
  return state.sync.status.teams[teamId];
}

/** Nothing for a team that is not shared. */
export function selectTeamRole(state: State, teamId: string): Role | undefined {
  return selectTeamStatus(state, teamId)?.role;
}

/** A new array at each call. */
export function selectUploads(state: State, teamId: string): Upload[] {
  return state.sync.uploads.filter((upload) => upload.teamId === teamId);
}
