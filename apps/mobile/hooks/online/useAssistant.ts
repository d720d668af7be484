import { type AdviceRequest, adviceSchema } from "@coach/domain/api";
import { useState } from "react";
import { useTeam } from "@/hooks/useTeam";
import { callApi, messageOf } from "@/services/sync/apiClient";
import { useAppSelector } from "@/store/hooks";
import { type LastAnswer, useLastAnswer } from "./useLastAnswer";

const TIMEOUT_MS = 20_000;

type Question = Omit<AdviceRequest, "language" | "tone">;

interface Assistant {
  last?: LastAnswer;
  error?: string;
  /** Gives whether an answer came. */
  ask(question: Question, eventId: string | undefined): Promise<boolean>;
}

export function useAssistant(): Assistant {
  const { language, tone } = useAppSelector((state) => state.settings);
  const { id: teamId, playersASide, ageGroup } = useTeam();
  const [last, setLast] = useLastAnswer();
  const [error, setError] = useState<string>();
  const ask = async (question: Question, eventId: string | undefined): Promise<boolean> => {
    setError(undefined);
    try {
      const body = { ...question, playersASide, ageGroup, language, tone };
      const { text, source } = await callApi(
        { method: "POST", path: "/ai", body, timeoutMs: TIMEOUT_MS },
        adviceSchema,
      );
      setLast({ answer: { kind: question.kind, text, createdAt: new Date().toISOString() }, source, teamId, eventId });
      return true;
    } catch (failure) {
      setError(messageOf(failure));
      return false;
    }
  };
  return { last: last?.teamId === teamId ? last : undefined, error, ask };
}
