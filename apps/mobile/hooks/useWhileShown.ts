import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";
import { type RootState, store } from "@/store";

/** Reads the store, and sleeps while its screen is covered, until a frame after it shows again. */
export function useWhileShown<Value>(select: (state: RootState) => Value): Value {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopStore = store.subscribe(() => {
        if (screen?.isFocused() ?? true) notify();
      });
      const stopFocus = screen?.addListener("focus", () => requestAnimationFrame(() => setTimeout(notify)));
      return () => {
        stopStore();
        stopFocus?.();
      };
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
