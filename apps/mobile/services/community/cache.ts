// What the server last said to one account, so that the community can be read offline.
import { type CommunityDrill, drillPageSchema, shelfSchema } from "@coach/domain/api";
import { z } from "zod";
import { createSignal } from "@/lib/signal";
import { currentSession } from "@/services/sync/session";
import { storedValue } from "./storedValue";

/** Android reads at most 2 MB from one key, and a browser gives the whole app 5 MB. */
const KEPT_CHARACTERS = 500_000;
const MOST_LISTS = 20;

const listSchema = drillPageSchema.extend({ name: z.string() });
const cacheSchema = z.object({ userId: z.string(), lists: z.array(listSchema), shelf: shelfSchema.optional() });

/** The pages read so far of one query, or one drill by itself. */
export type CachedList = z.infer<typeof listSchema>;
export type Cache = z.infer<typeof cacheSchema>;

export const EMPTY_CACHE: Cache = { userId: "", lists: [] };

function withinBudget(cache: Cache): Cache {
  let left = KEPT_CHARACTERS;
  const fits = (drill: CommunityDrill): boolean => {
    left -= JSON.stringify(drill).length;
    return left >= 0;
  };
  const lists = cache.lists.flatMap((list) => {
    const drills = list.drills.filter(fits);
    if (left >= 0) return [list];
    return drills.length > 0 ? [{ name: list.name, drills }] : [];
  });
  return { ...cache, lists };
}

export const cache = storedValue("community.cache", cacheSchema, EMPTY_CACHE, withinBudget);

/** This device changed something on the server, so what is on screen should be read again. */
export const outdated = createSignal<void>();

/** A cache that cannot be stored still serves until the app closes. */
export function remember(update: (known: Cache) => Partial<Cache>): Promise<void> {
  const userId = currentSession()?.user.id ?? "";
  return cache
    .change((stored) => {
      const known = stored.userId === userId ? stored : { ...EMPTY_CACHE, userId };
      return { ...known, ...update(known) };
    })
    .catch(() => {});
}

/** Changes a drill in every list that holds it. Giving nothing takes it out. */
export function reviseDrills(revise: (drill: CommunityDrill) => CommunityDrill | undefined): Promise<void> {
  return remember(({ lists }) => ({
    lists: lists.map((list) => ({ ...list, drills: list.drills.flatMap((drill) => revise(drill) ?? []) })),
  }));
}

export function forgetDrill(drillId: string): Promise<void> {
  return reviseDrills((drill) => (drill.id === drillId ? undefined : drill));
}

/** The lists stand newest first, and the oldest make room. */
export function rememberList(list: CachedList): Promise<void> {
  return remember(({ lists }) => ({
    lists: [list, ...lists.filter(({ name }) => name !== list.name)].slice(0, MOST_LISTS),
  }));
}

/** Every drill once, as it was read last. */
export function cachedDrills(lists: CachedList[]): CommunityDrill[] {
  const byId = new Map<string, CommunityDrill>();
  for (const drill of lists.flatMap(({ drills }) => drills)) if (!byId.has(drill.id)) byId.set(drill.id, drill);
  return [...byId.values()];
}
