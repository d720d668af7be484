import type { CommunityDrill } from "@coach/domain/api";
import { useMemo, useSyncExternalStore } from "react";
import { type Cache, cache, EMPTY_CACHE } from "@/services/community/cache";
import { type Errand, outbox } from "@/services/community/outbox";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/sync";

interface Community extends Pick<Cache, "lists" | "shelf"> {
  /** What has yet to reach the server about a drill's id or key. */
  waitingFor(target: string | undefined): Errand["kind"] | undefined;
  /** The drill as it will be once the outbox is empty. Nothing, if it is being unpublished. */
  foresee(drill: CommunityDrill): CommunityDrill | undefined;
}

/** What this device knows of the community, for the signed-in account. */
export function useCommunity(): Community {
  const userId = useAppSelector(selectUser)?.id;
  const stored = useSyncExternalStore(cache.listen, cache.now);
  const waiting = useSyncExternalStore(outbox.listen, outbox.now);
  return useMemo(() => {
    const { lists, shelf } = stored.userId === userId ? stored : EMPTY_CACHE;
    const waitingFor: Community["waitingFor"] = (target) =>
      waiting.find((entry) => entry.userId === userId && entry.errand.target === target)?.errand.kind;
    const foresee: Community["foresee"] = (drill) => {
      if (waitingFor(drill.key) === "unpublish") return undefined;
      return waitingFor(drill.id) && !drill.liked ? { ...drill, liked: true, likes: drill.likes + 1 } : drill;
    };
    return { lists, shelf, waitingFor, foresee };
  }, [userId, stored, waiting]);
}
