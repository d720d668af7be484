// What an owner changes on the server. Roles and IDs then reach this device through the engine's list of teams.
import type { Role } from "@coach/domain/api";
import { z } from "zod";
import { store } from "@/store";
import { switchTeam } from "@/store/teams";
import { type ApiRequest, callApi } from "./apiClient";
import { showStatusNow, syncEngine } from "./engine";

export const membersPath = (teamId: string): string => `/sync/teams/${teamId}/members`;
export const calendarPath = (teamId: string): string => `/sync/teams/${teamId}/calendar`;

async function change(request: ApiRequest): Promise<void> {
  await callApi(request, z.object({}));
  syncEngine().refresh();
}

export async function shareTeam(teamId: string): Promise<void> {
  switchTeam(await syncEngine().share(teamId));
  await showStatusNow();
}

export function rotateIds(teamId: string): Promise<void> {
  return change({ method: "POST", path: `/sync/teams/${teamId}/rotate` });
}

/** `owner` hands the team over. */
export function changeRole(teamId: string, userId: string, role: Role): Promise<void> {
  return change({ method: "PATCH", path: `${membersPath(teamId)}/${userId}`, body: { role } });
}

export function confirmMember(teamId: string, userId: string): Promise<void> {
  return change({ method: "POST", path: `${membersPath(teamId)}/${userId}/confirm` });
}

export function removeMember(teamId: string, userId: string): Promise<void> {
  return change({ method: "DELETE", path: `${membersPath(teamId)}/${userId}` });
}

/** Switches the parents' calendar on, or replaces its address. */
export function publishCalendar(teamId: string): Promise<void> {
  return change({ method: "POST", path: calendarPath(teamId), body: { language: store.getState().settings.language } });
}

export function withdrawCalendar(teamId: string): Promise<void> {
  return change({ method: "DELETE", path: calendarPath(teamId) });
}
