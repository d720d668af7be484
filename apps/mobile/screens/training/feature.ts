import { CommunityBackground } from "@/components/community/CommunityBackground";
import type { Feature } from "@/navigation/feature";

export type TrainingParams = {
  Session: { eventId: string };
  MatchPlan: { eventId: string };
  Generator: { eventId?: string } | undefined;
  ReadySession: undefined;
  Pillars: undefined;
  DrillLibrary: undefined;
  Drill: { drillId: string };
  /** With a drill that is not the coach's own, it edits a copy. */
  DrillCreator: { drillId?: string } | undefined;
  CommunityDrill: { communityId: string };
  PublishDrill: { drillId: string };
  TacticBoard: undefined;
  Whiteboard: { playId?: string } | undefined;
};

export const trainingFeature: Feature<TrainingParams> = {
  screens: {
    Session: { path: "session/:eventId", load: () => require("./sessions/SessionScreen").SessionScreen },
    MatchPlan: { path: "match/:eventId", load: () => require("./matchPlan/MatchPlanScreen").MatchPlanScreen },
    Generator: { path: "generator", load: () => require("./sessions/GeneratorScreen").GeneratorScreen },
    ReadySession: { path: "ready-session", load: () => require("./sessions/ReadySessionScreen").ReadySessionScreen },
    Pillars: { path: "pillars", load: () => require("./sessions/PillarsScreen").PillarsScreen },
    DrillLibrary: { path: "drills", load: () => require("./drills/DrillLibraryScreen").DrillLibraryScreen },
    Drill: { path: "drill/:drillId", load: () => require("./drills/DrillScreen").DrillScreen },
    DrillCreator: { path: "drill-creator", load: () => require("./drills/DrillCreatorScreen").DrillCreatorScreen },
    CommunityDrill: {
      path: "community/:communityId",
      load: () => require("../community/CommunityDrillScreen").CommunityDrillScreen,
    },
    PublishDrill: {
      path: "publish/:drillId",
      load: () => require("../community/PublishDrillScreen").PublishDrillScreen,
    },
    TacticBoard: { path: "tactic-board", load: () => require("./pitch/TacticBoardScreen").TacticBoardScreen },
    Whiteboard: { path: "whiteboard", load: () => require("./pitch/WhiteboardScreen").WhiteboardScreen },
  },
  menu: [
    { group: "training", screen: "Generator", label: "sessions.generator.title", icon: "flash-outline" },
    { group: "training", screen: "DrillLibrary", label: "drills.library", icon: "albums-outline" },
    { group: "training", screen: "DrillCreator", label: "drills.creator.title", icon: "create-outline" },
    { group: "training", screen: "TacticBoard", label: "pitch.board", icon: "easel-outline" },
    { group: "training", screen: "Pillars", label: "sessions.pillars.title", icon: "school-outline" },
  ],
  Background: CommunityBackground,
};
