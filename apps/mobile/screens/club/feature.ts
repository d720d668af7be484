import type { Feature } from "@/navigation/feature";

export type ClubParams = {
  Lab: undefined;
  HallOfFame: undefined;
  ClubOverview: undefined;
};

export const clubFeature: Feature<ClubParams> = { screens: {} };
