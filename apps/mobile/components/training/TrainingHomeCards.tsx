import { tipOfTheDay } from "@coach/content/tips";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DrillOfTheDay } from "@/components/training/drills/DrillOfTheDay";
import { TopScoutingNote } from "@/components/training/matchPlan/TopScoutingNote";
import { Button } from "@/components/ui/Button";
import { ButtonPair } from "@/components/ui/ButtonPair";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useAppSelector } from "@/store/hooks";

export function TrainingHomeCards(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useFormat();
  const tone = useAppSelector((state) => state.settings.tone);
  const today = useToday();
  return (
    <>
      <DrillOfTheDay />
      <TopScoutingNote />
      <Card testID="tip-of-the-day">
        <Eyebrow icon="bulb-outline" label={t("drills.tipOfTheDay")} />
        <Text>{tipOfTheDay(today)[tone][language]}</Text>
      </Card>
      <ButtonPair>
        <Button
          variant="soft"
          icon="easel-outline"
          label={t("pitch.whiteboard")}
          onPress={() => navigation.navigate("Whiteboard")}
        />
        <Button
          variant="soft"
          icon="albums-outline"
          label={t("sessions.drills")}
          onPress={() => navigation.navigate("DrillLibrary")}
        />
      </ButtonPair>
    </>
  );
}
