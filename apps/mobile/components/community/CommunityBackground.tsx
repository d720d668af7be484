import { useEffect } from "react";
import { useOnline } from "@/hooks/useOnline";
import { cache, EMPTY_CACHE } from "@/services/community/cache";
import { wakeOutbox } from "@/services/community/outbox";
import { onSessionEnded } from "@/services/sync/session";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/sync";

/** Sends what waits in the outbox, and forgets an account's pages when it signs out. */
export function CommunityBackground(): null {
  const userId = useAppSelector(selectUser)?.id;
  const online = useOnline();
  useEffect(() => {
    if (userId && online) wakeOutbox();
  }, [userId, online]);
  useEffect(() => onSessionEnded(() => void cache.change(() => EMPTY_CACHE).catch(() => {})), []);
  return null;
}
