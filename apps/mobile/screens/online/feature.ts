import type { Feature } from "@/navigation/feature";

export type OnlineParams = {
  Assistant: { eventId?: string } | undefined;
};

export const onlineFeature: Feature<OnlineParams> = { screens: {} };
