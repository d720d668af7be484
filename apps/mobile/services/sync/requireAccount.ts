import { createSignal } from "@/lib/signal";
import { navigationRef } from "@/navigation/actions";
import { currentSession } from "./session";

export const accountScreenClosed = createSignal<void>();

/** Sends a coach who is not signed in to the Account screen. Gives whether they are signed in once it has closed. */
export function requireAccount(): Promise<boolean> {
  if (currentSession()) return Promise.resolve(true);
  navigationRef.navigate("Account");
  return new Promise((resolve) => {
    const stop = accountScreenClosed.listen(() => {
      stop();
      resolve(currentSession() !== undefined);
    });
  });
}
