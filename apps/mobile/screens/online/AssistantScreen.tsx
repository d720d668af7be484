import { ADVICE_KINDS, adviceRequestSchema } from "@coach/domain/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SaveAnswerButton } from "@/components/online/SaveAnswerButton";
import { SavedAnswers } from "@/components/online/SavedAnswers";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PremiumGate } from "@/components/ui/PremiumGate";
import { Screen } from "@/components/ui/Screen";
import { Segmented } from "@/components/ui/Segmented";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useAssistant } from "@/hooks/online/useAssistant";
import { useAppForm } from "@/hooks/useAppForm";
import { useEvent } from "@/hooks/useEvent";
import { useOnline } from "@/hooks/useOnline";
import { usePremium } from "@/hooks/usePremium";
import type { ScreenProps } from "@/navigation/types";

const questionSchema = adviceRequestSchema.omit({ language: true, tone: true });
const DETAILS = ["formation", "strengths", "weaknesses"] as const;

export function AssistantScreen({ route }: ScreenProps<"Assistant">): ReactElement {
  const { t } = useTranslation();
  const event = useEvent(route.params?.eventId);
  const online = useOnline();
  const premium = usePremium();
  const { answer, error, ask } = useAssistant();
  const { field, submit, saving } = useAppForm(questionSchema, {
    kind: "tactics",
    opponent: event?.opponent ?? "",
    formation: "",
    strengths: "",
    weaknesses: "",
  });
  const footer = (
    <>
      {!online && <Banner icon="cloud-offline-outline" text={t("assistant.offline")} />}
      {online && error ? <Banner tone="danger" text={error} /> : null}
      <Button
        size="large"
        label={t(error ? "common.tryAgain" : "assistant.ask")}
        busy={saving}
        disabled={!online || saving}
        onPress={submit(ask)}
      />
    </>
  );
  return (
    // The key scrolls back to the top, where a new answer appears.
    <Screen key={answer?.createdAt} title={t("assistant.title")} footer={premium ? footer : undefined}>
      <PremiumGate pitch={t("assistant.pitch")}>
        {answer && (
          <Card>
            <Text selectable>{answer.text}</Text>
            <Text variant="small" color="secondary">
              {t("assistant.ruleBased")}
            </Text>
            {event && <SaveAnswerButton event={event} answer={answer} />}
          </Card>
        )}
        <Card>
          <Segmented
            label={t("assistant.kind")}
            options={ADVICE_KINDS.map((value) => ({ value, label: t(`assistant.kinds.${value}`) }))}
            {...field("kind")}
          />
          <TextField label={t("assistant.opponent")} {...field("opponent")} />
          {DETAILS.map((name) => (
            <TextField
              key={name}
              label={t(`assistant.${name}`)}
              placeholder={t(`assistant.examples.${name}`)}
              {...field(name)}
            />
          ))}
        </Card>
      </PremiumGate>
      {event && <SavedAnswers event={event} />}
    </Screen>
  );
}
