import type { GraphicType } from "@coach/graphics";
import { StudioBackground } from "@/components/studio/StudioBackground";
import type { Feature } from "@/navigation/feature";

export type StudioTabParams = { eventId?: string } | undefined;

export type StudioParams = {
  Lineup: { eventId: string };
  LiveScore: { eventId: string };
  BrandKit: { scope?: "club" } | undefined;
  /** With `scope`, a schedule is a weekend of all the teams on this device. */
  Graphic: { type: GraphicType; teamId?: string; eventId?: string; playerId?: string; scope?: "club" };
};

export const studioFeature: Feature<StudioParams> = {
  screens: {
    Lineup: { path: "lineup/:eventId", load: () => require("./LineupScreen").LineupScreen },
    LiveScore: { path: "live/:eventId", load: () => require("./LiveScoreScreen").LiveScoreScreen },
    BrandKit: { path: "brand-kit", load: () => require("./BrandKitScreen").BrandKitScreen },
    Graphic: { path: "graphic/:type", load: () => require("./GraphicScreen").GraphicScreen },
  },
  menu: [{ group: "team", screen: "BrandKit", label: "studio.brand.title", icon: "shield-half-outline" }],
  Background: StudioBackground,
};
