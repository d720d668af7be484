import type { Feature } from "@/navigation/feature";

export type StudioTabParams = { eventId?: string } | undefined;

export type StudioParams = {
  Lineup: { eventId: string };
  LiveScore: { eventId: string };
  BrandKit: undefined;
  Graphic: { type: "birthday" | "playerCard" | "schedule"; teamId?: string; playerId?: string; scope?: "club" };
};

export const studioFeature: Feature<StudioParams> = { screens: {} };
