import { type AdviceRequest, adviceSchema } from "@coach/domain/api";
import { useState } from "react";
import { callApi, messageOf } from "@/services/sync/apiClient";
import { useAppSelector } from "@/store/hooks";
import type { Answer } from "./useSavedAnswers";

const TIMEOUT_MS = 20_000;

export type Question = Omit<AdviceRequest, "language" | "tone">;

interface Outcome {
  answer?: Answer;
  error?: string;
}

export function useAssistant(): Outcome & { ask(question: Question): Promise<void> } {
  const { language, tone } = useAppSelector((state) => state.settings);
  const [outcome, setOutcome] = useState<Outcome>({});
  const ask = async (question: Question): Promise<void> => {
    try {
      const body = { ...question, language, tone };
      const { text } = await callApi({ method: "POST", path: "/ai", body, timeoutMs: TIMEOUT_MS }, adviceSchema);
      setOutcome({ answer: { kind: question.kind, text, createdAt: new Date().toISOString() } });
    } catch (error) {
      setOutcome(({ answer }) => ({ answer, error: messageOf(error) }));
    }
  };
  return { ...outcome, ask };
}
