import { type AdviceRequest, adviceSchema } from "@coach/domain/api";
import type { Answer } from "@coach/domain/match";
import { useState } from "react";
import { usePreference } from "@/hooks/usePreference";
import { useTeam } from "@/hooks/useTeam";
import { callApi, messageOf } from "@/services/sync/apiClient";
import { useAppSelector } from "@/store/hooks";

const TIMEOUT_MS = 20_000;

type Question = Omit<AdviceRequest, "language" | "tone">;

export interface LastAnswer {
  answer: Answer;
  source: string;
  teamId: string;
  /** The match that it was asked for. */
  eventId?: string;
}

interface Assistant {
  /** The device keeps it, so that it can be read offline although it was not saved to a match. */
  last?: LastAnswer;
  error?: string;
  ask(question: Question, eventId: string | undefined): Promise<void>;
}

export function useAssistant(): Assistant {
  const { language, tone } = useAppSelector((state) => state.settings);
  const { id: teamId, playersASide, ageGroup } = useTeam();
  const [last, setLast] = usePreference<LastAnswer | undefined>("assistant.lastAnswer", undefined);
  const [error, setError] = useState<string>();
  const ask = async (question: Question, eventId: string | undefined): Promise<void> => {
    setError(undefined);
    try {
      const body = { ...question, playersASide, ageGroup, language, tone };
      const { text, source } = await callApi(
        { method: "POST", path: "/ai", body, timeoutMs: TIMEOUT_MS },
        adviceSchema,
      );
      setLast({ answer: { kind: question.kind, text, createdAt: new Date().toISOString() }, source, teamId, eventId });
    } catch (failure) {
      setError(messageOf(failure));
    }
  };
  return { last: last?.teamId === teamId ? last : undefined, error, ask };
}
