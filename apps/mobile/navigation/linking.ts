import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { addEventListener, createURL, getInitialURL } from "expo-linking";
import { notifier } from "@/services/notifier";
import { shortcuts } from "@/services/shortcuts";
import { featureScreens } from "./features";
import type { RootParams } from "./types";

const SCHEME = "coachplanner://";

/** `coachplanner://app/join` on a phone is `/app/join` in a browser. Notifications and shortcuts bring such paths. */
export const linking: LinkingOptions<RootParams> = {
  prefixes: [SCHEME, createURL("/")],
  config: {
    path: "app",
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { Home: "", Calendar: "calendar", Squad: "squad", Studio: "studio", More: "more" } },
      Onboarding: "welcome",
      UnknownLink: "*",
      ...Object.fromEntries(featureScreens.map(({ name, path }) => [name, path])),
    },
  },
  getStateFromPath(path, config) {
    const unknown = { routes: [{ name: "UnknownLink" }] };
    try {
      // The scheme alone only starts the app.
      return getStateFromPath(path, config) ?? (/^\/*(\?|$)/.test(path) ? undefined : unknown);
    } catch {
      // Such as a link that was cut off inside a percent escape.
      return unknown;
    }
  },
  async getInitialURL() {
    const link = shortcuts.takeLaunchLink() ?? notifier.takeLaunchLink();
    return link ? SCHEME + link : getInitialURL();
  },
  subscribe(open) {
    const openLink = (link: string): void => open(SCHEME + link);
    const urls = addEventListener("url", ({ url }) => open(url));
    const stops = [notifier.onOpen(openLink), shortcuts.onOpen(openLink), () => urls.remove()];
    return () => {
      for (const stop of stops) stop();
    };
  },
};
