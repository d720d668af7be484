import { calendarFeature } from "@/screens/calendar/feature";
import { clubFeature } from "@/screens/club/feature";
import { exchangeFeature } from "@/screens/exchange/feature";
import { onlineFeature } from "@/screens/online/feature";
import { settingsFeature } from "@/screens/settings/feature";
import { studioFeature } from "@/screens/studio/feature";
import { syncFeature } from "@/screens/sync/feature";
import { teamFeature } from "@/screens/team/feature";
import { trainingFeature } from "@/screens/training/feature";
import type { Feature } from "./feature";

/** In the order of their rows on the More tab. */
export const features: Feature[] = [
  trainingFeature,
  onlineFeature,
  syncFeature,
  clubFeature,
  teamFeature,
  calendarFeature,
  exchangeFeature,
  studioFeature,
  settingsFeature,
];

export const featureScreens = features.flatMap(({ screens }) =>
  Object.entries(screens).flatMap(([name, entry]) => (entry ? [{ name, ...entry }] : [])),
);
