import { NavigationRouteContext } from "@react-navigation/native";
import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useRef, useState } from "react";

const Arriving = createContext({ current: false });

/** Around each screen, for `useArrivedByLink`. */
export function Arrival({ children }: { children: ReactNode }): ReactElement {
  // Only a route that was made from a link has a path.
  const arriving = useRef(useContext(NavigationRouteContext)?.path !== undefined);
  useEffect(() => {
    arriving.current = false;
  }, []);
  return <Arriving value={arriving}>{children}</Arriving>;
}

/** Whether this component is part of the first thing that a link showed. */
export function useArrivedByLink(): boolean {
  return useState(useContext(Arriving).current)[0];
}
