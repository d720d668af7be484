import type { Answer } from "@coach/domain/match";
import { usePreference } from "@/hooks/usePreference";

export interface LastAnswer {
  answer: Answer;
  source: string;
  teamId: string;
  /** The match that it was asked for. */
  eventId?: string;
}

/** The device keeps it, so that it can be read offline although it was not saved to a match. */
export function useLastAnswer(): [LastAnswer | undefined, (last: LastAnswer | undefined) => void] {
  return usePreference<LastAnswer | undefined>("assistant.lastAnswer", undefined);
}
