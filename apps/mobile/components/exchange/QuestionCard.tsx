import type { Answers, Question } from "@coach/exchange/model";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useFormat } from "@/hooks/useFormat";

const SEARCH_FROM = 12;
const MOST_SHOWN = 40;

export function QuestionCard({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer(answer: Answers): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState("");
  const choices = question.about === "dateOrder" ? [] : question.choices;
  const found = choices.filter((choice) => choice.toLowerCase().includes(search.trim().toLowerCase()));
  return (
    <Card list style={{ paddingTop: 16 }}>
      <Text role="heading" aria-level={2} variant="heading" style={{ marginBottom: 8 }}>
        {question.about === "dateOrder"
          ? t("exchange.question.dateOrder", { line: question.line, value: question.value })
          : t(`exchange.question.${question.about}`)}
      </Text>
      {question.about === "dateOrder" &&
        (["dmy", "mdy"] as const).map((dateOrder) => (
          <ListRow
            key={dateOrder}
            title={format.day(question.readings[dateOrder], "date")}
            subtitle={t(`exchange.answer.${dateOrder}`)}
            onPress={() => onAnswer({ dateOrder })}
          />
        ))}
      {choices.length > SEARCH_FROM && (
        <TextField
          label={t("exchange.answer.search")}
          hint={found.length === 0 ? t("exchange.answer.noneFound") : undefined}
          autoCorrect={false}
          value={search}
          onChange={setSearch}
        />
      )}
      {found.slice(0, MOST_SHOWN).map((choice) => (
        <ListRow key={choice} title={choice} onPress={() => onAnswer({ [question.about]: choice })} />
      ))}
      {question.about === "ageClass" && (
        <ListRow title={t("exchange.answer.all")} onPress={() => onAnswer({ ageClass: "" })} />
      )}
    </Card>
  );
}
