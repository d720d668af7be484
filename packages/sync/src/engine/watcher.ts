import { LIMITS, watchResponseSchema } from "@coach/domain/api";
import type { SessionContext } from "./context";
import { Lifetime } from "./lifetime";
import type { Link } from "./links";

export const POLL_SECONDS = 5;

/** Waits until a team is worth pulling, or `lifetime` ends. */
export type Watch = (link: Link, lifetime: Lifetime) => Promise<void>;

/** One held request for all waiting teams, since a phone opens only a few connections to a server. */
export function createWatcher({ call, lifetime: session }: SessionContext): Watch {
  const waiting = new Map<Link, Lifetime>();
  let request = new Lifetime(session);

  async function watchAll(): Promise<void> {
    request.end();
    const lifetime = new Lifetime(session);
    request = lifetime;
    // Teams that start to wait in the same turn share the request.
    await Promise.resolve();
    while (!lifetime.ended && waiting.size > 0) {
      const watched = [...waiting].slice(0, LIMITS.watchedTeams);
      const body = {
        teams: watched.map(([link]) => ({ teamId: link.teamId, since: link.cursor })),
        wait: POLL_SECONDS,
      };
      const reply = await call({ method: "POST", path: "/sync/watch", body }, watchResponseSchema, { lifetime }).catch(
        () => undefined,
      );
      if (lifetime.ended) return;
      // After a failure every team pulls, and so learns what is wrong.
      for (const [link, wait] of watched) if (reply?.changed.includes(link.teamId) ?? true) wait.end();
    }
  }

  return (link, lifetime) =>
    new Promise((resolve) => {
      const wait = new Lifetime(lifetime);
      waiting.set(link, wait);
      wait.onEnd(() => {
        waiting.delete(link);
        if (waiting.size === 0) request.end();
        resolve();
      });
      void watchAll();
    });
}
