// The community's calls that need a connection now. What can wait for one is in `outbox.ts`.
import {
  communityDrillSchema,
  type DrillQuery,
  drillPageSchema,
  type ReportReason,
  shelfSchema,
} from "@coach/domain/api";
import { codeOf } from "@coach/sync";
import { z } from "zod";
import { callApi } from "@/services/sync/apiClient";
import {
  type CachedList,
  cache,
  cachedDrills,
  forgetDrill,
  outdated,
  remember,
  rememberList,
  reviseDrills,
} from "./cache";

export function listName({ view, focus, age, players, search }: DrillQuery): string {
  return JSON.stringify([view, focus, age, players, search]);
}

/** Reads a query's first page, or the one after `list`. */
export async function fetchPage(query: DrillQuery, signal: AbortSignal, list?: CachedList): Promise<void> {
  const page = await callApi({ path: "/drills", query: { ...query, after: list?.next }, signal }, drillPageSchema);
  const before = list?.drills ?? [];
  // Likes move drills between the pages of "Most liked".
  const added = page.drills.filter(({ id }) => !before.some((drill) => drill.id === id));
  await rememberList({ name: listName(query), drills: [...before, ...added], next: page.next });
}

export async function fetchDrill(drillId: string, signal: AbortSignal): Promise<void> {
  try {
    const fresh = await callApi({ path: `/drills/${encodeURIComponent(drillId)}`, signal }, communityDrillSchema);
    await reviseDrills((drill) => (drill.id === drillId ? fresh : drill));
    const listed = cachedDrills(cache.now().lists).some(({ id }) => id === drillId);
    if (!listed) await rememberList({ name: drillId, drills: [fresh] });
  } catch (error) {
    if (codeOf(error) !== "not_found") throw error;
    await forgetDrill(drillId);
  }
}

export async function fetchShelf(signal: AbortSignal): Promise<void> {
  const shelf = await callApi({ path: "/drills/mine", signal }, shelfSchema);
  await remember(() => ({ shelf }));
}

export async function reportDrill(drillId: string, reason: ReportReason): Promise<void> {
  await callApi({ method: "POST", path: `/drills/${drillId}/report`, body: { reason } }, z.object({}));
  await forgetDrill(drillId);
}

export async function hideAuthorOf(drillId: string): Promise<void> {
  await callApi({ method: "POST", path: `/drills/${drillId}/hide-author` }, z.object({}));
  // Only the server knows which other drills are theirs.
  await remember(() => ({ lists: [] }));
  outdated.emit();
}

export async function showHiddenAuthors(): Promise<void> {
  await callApi({ method: "DELETE", path: "/drills/hidden-authors" }, z.object({}));
  outdated.emit();
}
