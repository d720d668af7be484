import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { type Answer, useSavedAnswers } from "@/hooks/online/useSavedAnswers";
import { useCanEdit } from "@/hooks/useTeam";

export function SaveAnswerButton({ event, answer }: { event: CalendarEvent; answer: Answer }): ReactElement | null {
  const { t } = useTranslation();
  const [answers, saveAnswers] = useSavedAnswers(event);
  if (!useCanEdit() || answers.some(({ text }) => text === answer.text)) return null;
  return <Button variant="soft" label={t("assistant.save")} onPress={() => saveAnswers([answer, ...answers])} />;
}
