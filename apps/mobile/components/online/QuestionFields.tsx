import { ADVICE_KINDS, ADVICE_LIMITS } from "@coach/domain/api";
import { formationsFor } from "@coach/domain/formations";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Segmented } from "@/components/ui/Segmented";
import { TextField } from "@/components/ui/TextField";
import { isRemarks, QUESTION_TEXTS, type useQuestionForm } from "@/hooks/online/useQuestionForm";
import { useTeam } from "@/hooks/useTeam";

export function QuestionFields({ field }: Pick<ReturnType<typeof useQuestionForm>, "field">): ReactElement {
  const { t } = useTranslation();
  const [usual, other] = formationsFor(useTeam().playersASide);
  const examples = {
    opponent: undefined,
    formation: other?.name,
    strengths: t("assistant.examples.strengths"),
    weaknesses: t("assistant.examples.weaknesses"),
    ownFormation: usual?.name,
  };
  return (
    <>
      <Segmented
        label={t("assistant.kind")}
        options={ADVICE_KINDS.map((value) => ({ value, label: t(`assistant.kinds.${value}`) }))}
        {...field("kind")}
      />
      {QUESTION_TEXTS.map((name) => {
        const { error, ...input } = field(name);
        const long = isRemarks(name);
        return (
          <TextField
            key={name}
            label={t(`assistant.${name}`)}
            placeholder={examples[name] && t("assistant.example", { example: examples[name] })}
            multiline={long}
            style={long && { minHeight: 72 }}
            error={error && t("assistant.tooLong", { length: input.value.trim().length, most: ADVICE_LIMITS[name] })}
            {...input}
          />
        );
      })}
    </>
  );
}
