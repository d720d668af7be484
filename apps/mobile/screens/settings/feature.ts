import { ShortcutOffers } from "@/components/settings/ShortcutOffers";
import type { Feature } from "@/navigation/feature";

export type SettingsParams = {
  Settings: undefined;
  Subscription: undefined;
};

export const settingsFeature: Feature<SettingsParams> = {
  screens: {
    Settings: { path: "settings", load: () => require("./SettingsScreen").SettingsScreen },
    Subscription: {
      path: "subscription",
      teamless: true,
      load: () => require("./SubscriptionScreen").SubscriptionScreen,
    },
  },
  menu: [
    { group: "app", screen: "Settings", label: "settings.title", icon: "settings-outline" },
    { group: "app", screen: "Subscription", label: "settings.subscription.title", icon: "sparkles-outline" },
  ],
  Background: ShortcutOffers,
};
