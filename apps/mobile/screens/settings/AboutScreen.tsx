import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Legend } from "@/components/game/Legend";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import type { ScreenProps } from "@/navigation/types";
import { version } from "@/package.json";

const PRIVACY_TOPICS = ["device", "sharing", "account", "online", "children"] as const;
const LICENCES = {
  MIT: "React, React Native, Expo, React Navigation, Redux Toolkit, i18next, date-fns, zod, axios, React Hook Form, Papa Parse, opentype.js, Ionicons",
  "MPL-2.0": "ical.js",
  "Apache-2.0": "idb-keyval",
  "OFL-1.1": "Outfit, Anton, Archivo Black, DM Serif Display",
};

export function AboutScreen({ navigation }: ScreenProps<"About">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.about.title")} subtitle={t("settings.about.version", { version })}>
      <Card>
        <Legend onDoubleTap={() => navigation.navigate("Game")} />
        <Text>{t("settings.about.text")}</Text>
      </Card>
      <SectionTitle title={t("settings.privacy.title")} />
      {PRIVACY_TOPICS.map((topic) => (
        <Card key={topic}>
          <Text variant="cardTitle">{t(`settings.privacy.${topic}.title`)}</Text>
          <Text color="secondary">{t(`settings.privacy.${topic}.text`)}</Text>
        </Card>
      ))}
      <SectionTitle title={t("settings.about.licences")} />
      <Card>
        <Text>{t("settings.about.licencesLead")}</Text>
        {Object.entries(LICENCES).map(([licence, names]) => (
          <Text key={licence} variant="small" color="secondary">{`${licence}: ${names}`}</Text>
        ))}
      </Card>
    </Screen>
  );
}
