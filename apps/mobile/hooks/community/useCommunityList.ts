import type { CommunityDrill, DrillQuery, DrillView } from "@coach/domain/api";
import { type DrillFilter, filterDrills } from "@coach/domain/training";
import { useCallback, useMemo } from "react";
import { type CachedList, cachedDrills } from "@/services/community/cache";
import { fetchPage, listName } from "@/services/community/requests";
import { useCommunity } from "./useCommunity";
import { useFetch } from "./useFetch";

const TYPING_PAUSE_MS = 300;

interface CommunityList {
  /** Changes with the query. */
  name: string;
  drills: CommunityDrill[];
  loading: boolean;
  failure?: string;
  retry(): void;
  /** Missing on the last page. */
  loadMore?(): void;
}

/** A search waits for a pause in the typing. The next key aborts it before it is sent. */
async function fetchFirstPage(query: DrillQuery, signal: AbortSignal): Promise<void> {
  if (query.search) await new Promise((resume) => setTimeout(resume, TYPING_PAUSE_MS));
  await fetchPage(query, signal);
}

/** For a query that the server has never answered: the matches among all that it has sent. */
function matchesAmong(lists: CachedList[], query: DrillQuery): CommunityDrill[] {
  const matches = filterDrills(cachedDrills(lists), query).filter(({ key }) => key || query.view !== "own");
  return query.view === "popular" ? matches.sort((a, b) => b.likes - a.likes) : matches;
}

/** Shows the cached pages at once, and the server's when they come. */
export function useCommunityList({ focus, age, players, search: typed }: DrillFilter, view: DrillView): CommunityList {
  const search = typed?.trim() || undefined;
  const query = useMemo(() => ({ view, focus, age, players, search }), [view, focus, age, players, search]);
  const { start, ...request } = useFetch(useCallback((signal) => fetchFirstPage(query, signal), [query]));
  const { lists, foresee } = useCommunity();
  const name = listName(query);
  const list = lists.find((each) => each.name === name);
  const failed = request.failure !== undefined;
  const drills = useMemo(
    () => (list?.drills ?? (failed ? matchesAmong(lists, query) : [])).flatMap((drill) => foresee(drill) ?? []),
    [list, failed, lists, query, foresee],
  );
  const loadMore = list?.next ? () => start((signal) => fetchPage(query, signal, list)) : undefined;
  return { ...request, name, drills, loadMore };
}
