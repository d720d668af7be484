import { answersOf } from "@coach/domain/match";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AnswerCard } from "@/components/online/AnswerCard";
import { MissingServer } from "@/components/online/MissingServer";
import { QuestionFields } from "@/components/online/QuestionFields";
import { SavedAnswers } from "@/components/online/SavedAnswers";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { PremiumGate } from "@/components/ui/PremiumGate";
import { Screen } from "@/components/ui/Screen";
import { useAssistant } from "@/hooks/online/useAssistant";
import { useAssistantMatches } from "@/hooks/online/useAssistantMatches";
import { type Question, useQuestionForm } from "@/hooks/online/useQuestionForm";
import { useEvent } from "@/hooks/useEvent";
import { useFormat } from "@/hooks/useFormat";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useOnline } from "@/hooks/useOnline";
import { usePremium } from "@/hooks/usePremium";
import { useRecords } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";
import { matchLabel } from "@/services/online/matchLabel";

export function AssistantScreen({ route }: ScreenProps<"Assistant">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const premium = usePremium();
  const { upcoming, answered } = useAssistantMatches();
  const givenId = route.params?.eventId;
  const [matchId, setMatchId] = useState(givenId ?? upcoming[0]?.id);
  const match = useEvent(matchId);
  const { field, submit, saving, hasRemarksBeyond } = useQuestionForm(match);
  const [asked, setAsked] = useState<Question>();
  useLeaveGuard(hasRemarksBeyond(asked));
  const { last, error, ask } = useAssistant();
  const [openedWith] = useState(last);
  const lastMatch = useEvent(last?.eventId);
  const fresh = last !== openedWith;
  const kept = answersOf(useRecords(), last?.eventId ?? "").some(({ text }) => text === last?.answer.text);
  const shown = fresh || (!kept && (!givenId || givenId === last?.eventId));

  const answer = last && shown && <AnswerCard last={last} match={lastMatch} />;
  const saved = (givenId && match ? [match] : answered).map((event) => (
    <SavedAnswers key={event.id} event={event} aside={matchLabel(event, format)} />
  ));
  const question = (
    <PremiumGate pitch={t("assistant.pitch")}>
      <MissingServer />
      <Card>
        {!givenId && upcoming.length > 0 && (
          <ChipGroup
            scroll
            label={t("assistant.match")}
            options={[
              ...upcoming.map((event) => ({ value: event.id, label: matchLabel(event, format) })),
              { value: undefined, label: t("assistant.noMatch") },
            ]}
            value={matchId}
            onChange={setMatchId}
          />
        )}
        <QuestionFields field={field} />
      </Card>
    </PremiumGate>
  );
  const footer = (
    <>
      {!online && <Banner icon="cloud-offline-outline" text={t("assistant.offline")} />}
      {online && error ? <Banner tone="danger" text={error} /> : null}
      <Button
        size="large"
        label={t(online && error ? "common.tryAgain" : "assistant.ask")}
        busy={saving}
        disabled={!online}
        onPress={submit(async (values) => (await ask(values, match?.id)) && setAsked(values))}
      />
    </>
  );
  const answerFirst = fresh || !online;
  return (
    // The key scrolls back to the top, where a new answer appears.
    <Screen key={last?.answer.createdAt} title={t("assistant.title")} footer={premium || !online ? footer : undefined}>
      {answerFirst && answer}
      {!online && saved}
      {question}
      {!answerFirst && answer}
      {online && saved}
    </Screen>
  );
}
