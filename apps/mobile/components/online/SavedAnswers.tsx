import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { useSavedAnswers } from "@/hooks/online/useSavedAnswers";
import { useCanEdit } from "@/hooks/useTeam";

export function SavedAnswers({ event }: { event: CalendarEvent }): ReactElement | null {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const [answers, saveAnswers] = useSavedAnswers(event);
  if (!answers.length) return null;
  return (
    <>
      <SectionTitle title={t("assistant.saved")} />
      {answers.map((answer) => (
        <Card key={answer.createdAt}>
          <Text variant="cardTitle">{t(`assistant.kinds.${answer.kind}`)}</Text>
          <Text selectable>{answer.text}</Text>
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
