import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import type { LastAnswer } from "@/hooks/online/useLastAnswer";
import { shareText } from "@/services/files";
import { AnswerSource } from "./AnswerSource";
import { AnswerText } from "./AnswerText";
import { SaveAnswerButton } from "./SaveAnswerButton";

export function AnswerCard({ last, match }: { last: LastAnswer; match?: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const { answer, source } = last;
  return (
    <Card testID="answer">
      <Eyebrow icon="sparkles" label={t(`assistant.kinds.${answer.kind}`)} />
      <AnswerText text={answer.text} />
      <AnswerSource source={source} />
      {match && <SaveAnswerButton event={match} answer={{ ...answer, source }} />}
      <Button
        variant="neutral"
        icon="share-outline"
        label={t("assistant.share")}
        onPress={() => shareText(answer.text)}
      />
    </Card>
  );
}
