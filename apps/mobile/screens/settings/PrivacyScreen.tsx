import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";

const TOPICS = [
  "device",
  "children",
  "server",
  "account",
  "sharing",
  "community",
  "assistant",
  "reading",
  "files",
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.privacy.title")} subtitle={t("settings.privacy.summary")}>
      {TOPICS.map((topic) => (
        <Card key={topic} style={{ gap: 4 }}>
          <Text role="heading" aria-level={2} variant="cardTitle">
            {t(`settings.privacy.${topic}.title`)}
          </Text>
          <Text color="secondary">{t(`settings.privacy.${topic}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
