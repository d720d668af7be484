import { useCallback, useEffect, useRef, useState } from "react";
import { useOnline } from "@/hooks/useOnline";
import { outdated } from "@/services/community/cache";
import { messageOf } from "@/services/sync/apiClient";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/sync";

type Fetcher = (signal: AbortSignal) => Promise<void>;

interface Fetch {
  loading: boolean;
  /** Why the last request failed, translated. */
  failure?: string;
  /** Ends the request that is under way, and makes this one. */
  start(fetcher: Fetcher): void;
  retry(): void;
}

/**
 * Fills the cache while signed in: at first, when the connection is back, and when this device has changed the
 * community. `fetcher` must be stable, since a new one starts over.
 */
export function useFetch(fetcher: Fetcher): Fetch {
  const userId = useAppSelector(selectUser)?.id;
  const online = useOnline();
  const [outcome, setOutcome] = useState<{ of: Fetcher; failure?: string }>();
  const last = useRef<{ fetcher: Fetcher; request: AbortController }>(undefined);

  const start = useCallback(
    (next: Fetcher): void => {
      last.current?.request.abort();
      const request = new AbortController();
      last.current = { fetcher: next, request };
      const settle = (failure?: string): void => {
        if (!request.signal.aborted) setOutcome({ of: fetcher, failure });
      };
      setOutcome(undefined);
      next(request.signal).then(
        () => settle(),
        (error: unknown) => settle(messageOf(error)),
      );
    },
    [fetcher],
  );

  useEffect(() => {
    if (!userId) return;
    start(fetcher);
    const stop = outdated.listen(() => start(fetcher));
    return () => {
      stop();
      last.current?.request.abort();
    };
  }, [fetcher, start, userId, online]);

  const settled = outcome?.of === fetcher ? outcome : undefined;
  return { loading: !settled, failure: settled?.failure, start, retry: () => start(last.current?.fetcher ?? fetcher) };
}
