import type { Feature } from "@/navigation/feature";

export type TrainingParams = {
  Session: { eventId: string };
  MatchPlan: { eventId: string };
  Generator: { eventId?: string } | undefined;
  ReadySession: undefined;
};

export const trainingFeature: Feature<TrainingParams> = { screens: {} };
