import type { Feature } from "@/navigation/feature";

export type ClubParams = {
  Lab: undefined;
  HallOfFame: undefined;
  CloseSeason: undefined;
  ClubOverview: undefined;
  /** Of the active team by default. */
  ClubTeam: { teamId?: string } | undefined;
};

export const clubFeature: Feature<ClubParams> = {
  screens: {
    Lab: { path: "lab", load: () => require("./LabScreen").LabScreen },
    HallOfFame: { path: "hall-of-fame", load: () => require("./HallOfFameScreen").HallOfFameScreen },
    CloseSeason: { path: "close-season", load: () => require("./CloseSeasonScreen").CloseSeasonScreen },
    ClubTeam: { path: "club-team", load: () => require("./ClubTeamScreen").ClubTeamScreen },
    ClubOverview: { path: "club", teamless: true, load: () => require("./ClubOverviewScreen").ClubOverviewScreen },
  },
  menu: [
    { group: "team", screen: "Lab", label: "lab.title", icon: "flask-outline" },
    { group: "team", screen: "HallOfFame", label: "seasons.title", icon: "trophy-outline" },
    { group: "team", screen: "ClubOverview", label: "club.title", icon: "shield-outline" },
  ],
};
