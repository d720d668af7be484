import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/Text";

export function AnswerSource({ source }: { source: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="small" color="secondary">
      {t(source === "rules" ? "assistant.ruleBased" : "assistant.modelWritten")}
    </Text>
  );
}
