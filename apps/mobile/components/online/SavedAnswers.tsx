import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useSavedAnswers } from "@/hooks/online/useSavedAnswers";
import { useCanEdit } from "@/hooks/useTeam";
import { AnswerSource } from "./AnswerSource";
import { AnswerText } from "./AnswerText";

export function SavedAnswers({ event, aside }: { event: CalendarEvent; aside?: string }): ReactElement | null {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const [answers, saveAnswers] = useSavedAnswers(event);
  if (!answers.length) return null;
  return (
    <>
      <SectionTitle title={t("assistant.saved")} aside={aside} />
      {answers.map((answer) => (
        <Card key={answer.createdAt} testID="saved-answer">
          <Eyebrow icon="sparkles" label={t(`assistant.kinds.${answer.kind}`)} />
          <AnswerText text={answer.text} />
          {answer.source ? <AnswerSource source={answer.source} /> : null}
          {canEdit && (
            <Button
              variant="neutral"
              label={t("common.delete")}
              onPress={() =>
                saveAnswers(
                  answers.filter((other) => other !== answer),
                  t("assistant.deleted"),
                )
              }
            />
          )}
        </Card>
      ))}
    </>
  );
}
