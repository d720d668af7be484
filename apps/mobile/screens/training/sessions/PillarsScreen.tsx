import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";

const PILLARS = [
  ["vertical", "arrow-up"],
  ["intervals", "pulse"],
  ["focus", "locate"],
  ["game", "football"],
] as const;

export function PillarsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("sessions.pillars.title")}>
      <Text color="secondary">{t("sessions.pillars.intro")}</Text>
      {PILLARS.map(([pillar, icon]) => (
        <Card key={pillar} style={{ gap: 0, paddingTop: 8 }}>
          <ListRow icon={icon} title={t(`sessions.pillars.${pillar}.title`)} />
          <Text>{t(`sessions.pillars.${pillar}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
