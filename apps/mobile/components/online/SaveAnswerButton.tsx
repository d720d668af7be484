import type { CalendarEvent } from "@coach/domain/calendar";
import type { Answer } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useSavedAnswers } from "@/hooks/online/useSavedAnswers";
import { useFormat } from "@/hooks/useFormat";
import { useCanEdit } from "@/hooks/useTeam";
import { matchLabel } from "@/services/online/matchLabel";

/** More could make their record too large to sync. */
const MAX_SAVED = 10;

export function SaveAnswerButton({ event, answer }: { event: CalendarEvent; answer: Answer }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [answers, saveAnswers] = useSavedAnswers(event);
  if (!useCanEdit()) return null;
  if (answers.some(({ text }) => text === answer.text)) {
    const text = t("assistant.savedTo", { match: matchLabel(event, format) });
    return <Banner tone="accent" icon="checkmark-circle-outline" text={text} />;
  }
  if (answers.length >= MAX_SAVED) return <Banner tone="warning" text={t("assistant.full", { most: MAX_SAVED })} />;
  return <Button variant="soft" label={t("assistant.save")} onPress={() => saveAnswers([answer, ...answers])} />;
}
