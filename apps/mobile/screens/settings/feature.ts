import { ShortcutOffers } from "@/components/settings/ShortcutOffers";
import type { Feature } from "@/navigation/feature";

export type SettingsParams = {
  Settings: undefined;
  Subscription: undefined;
  About: undefined;
  Privacy: undefined;
  Licences: undefined;
  Game: undefined;
};

export const settingsFeature: Feature<SettingsParams> = {
  screens: {
    About: { path: "about", load: () => require("./AboutScreen").AboutScreen },
    Privacy: { path: "privacy", teamless: true, load: () => require("./PrivacyScreen").PrivacyScreen },
    Licences: { path: "licences", load: () => require("./LicencesScreen").LicencesScreen },
    Game: { path: "game", load: () => require("./GameScreen").GameScreen },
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
    { group: "app", screen: "About", label: "settings.about.title", icon: "information-circle-outline" },
  ],
  Background: ShortcutOffers,
};
