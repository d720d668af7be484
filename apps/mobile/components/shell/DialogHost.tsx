import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { type OpenQuestion, questions } from "@/services/dialog";

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const [waiting, setWaiting] = useState<OpenQuestion[]>([]);
  // Each question needs a sheet of its own, since one that was swiped away does not rise again.
  const [answered, setAnswered] = useState(0);
  useEffect(() => questions.listen((question) => setWaiting((earlier) => [...earlier, question])), []);

  const [question] = waiting;
  if (!question) return null;
  const answer = (confirmed: boolean): void => {
    setWaiting((all) => all.filter((other) => other !== question));
    setAnswered(answered + 1);
    question.answer(confirmed);
  };
  return (
    <Sheet key={answered} open title={question.title} onClose={() => answer(false)}>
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
