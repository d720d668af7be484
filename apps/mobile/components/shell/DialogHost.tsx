import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { type OpenQuestion, questions } from "@/services/dialog";

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const [waiting, setWaiting] = useState<OpenQuestion[]>([]);
  useEffect(
    () =>
      questions.listen((question) => {
        Keyboard.dismiss();
        setWaiting((earlier) => [...earlier, question]);
      }),
    [],
  );

  const [question] = waiting;
  if (!question) return null;
  const answer = (confirmed: boolean): void => {
    setWaiting((all) => all.filter((other) => other !== question));
    question.answer(confirmed);
  };
  return (
    <Sheet key={question.title} open title={question.title} onClose={() => answer(false)}>
      {question.message ? <Text color="secondary">{question.message}</Text> : null}
      <Button
        label={question.confirmLabel}
        variant={question.destructive ? "danger" : "primary"}
        onPress={() => answer(true)}
      />
      <Button label={question.cancelLabel ?? t("common.cancel")} variant="neutral" onPress={() => answer(false)} />
    </Sheet>
  );
}
