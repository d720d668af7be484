import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Legend } from "@/components/game/Legend";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { ScreenProps } from "@/navigation/types";
import { version } from "@/package.json";

export function AboutScreen({ navigation }: ScreenProps<"About">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.about.title")} subtitle={t("settings.about.version", { version })}>
      <Card>
        <Legend onDoubleTap={() => navigation.navigate("Game")} />
        <Text variant="heading" center>
          {t("settings.about.motto")}
        </Text>
        <Text color="secondary" center>
          {t("settings.about.text")}
        </Text>
      </Card>
      <Card list>
        <ListRow
          icon="lock-closed-outline"
          title={t("settings.privacy.title")}
          subtitle={t("settings.privacy.summary")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <ListRow
          icon="document-text-outline"
          title={t("settings.about.licences")}
          subtitle={t("settings.about.licencesHint")}
          onPress={() => navigation.navigate("Licences")}
        />
      </Card>
    </Screen>
  );
}
