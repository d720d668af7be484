import type { CalendarEvent } from "@coach/domain/calendar";
import { createNavigationContainerRef } from "@react-navigation/native";
import { store } from "@/store";
import { selectActiveTeam } from "@/store/selectors";
import type { RootParams, TabParams } from "./types";

export const navigationRef = createNavigationContainerRef<RootParams>();

/** Closes every screen, and shows Home, or onboarding while there is no team. */
export function goHome(): void {
  const name = selectActiveTeam(store.getState()) ? "Tabs" : "Onboarding";
  // A team that has only just arrived joins the navigator with the next render.
  if (navigationRef.getRootState()?.routeNames.includes(name)) navigationRef.reset({ routes: [{ name }] });
  else setTimeout(goHome);
}

/** A screen that a link opened may have nothing behind it. */
export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else goHome();
}

export function openTab<Name extends keyof TabParams>(screen: Name, params?: TabParams[Name]): void {
  navigationRef.navigate("Tabs", { screen, params } as RootParams["Tabs"], { pop: true });
}

export function openEvent({ id, type }: Pick<CalendarEvent, "id" | "type">): void {
  const screen = type === "training" ? "Session" : type === "match" ? "MatchPlan" : "EventDetail";
  navigationRef.navigate(screen, { eventId: id });
}
