import { createSignal } from "@/lib/signal";

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export type OpenQuestion = Question & { answer(confirmed: boolean): void };

export const questions = createSignal<OpenQuestion>();

/** Asks in a sheet. Dismissing it counts as no. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((answer) => questions.emit({ ...question, answer }));
}
