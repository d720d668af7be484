import { DAILY_DRILLS, diagramOf } from "@coach/content/dailyDrills";
import { ageOf } from "@coach/domain";
import { drillOfTheDay } from "@coach/domain/training";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { PitchThumbnail } from "@/components/training/pitch/PitchThumbnail";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useTeam } from "@/hooks/useTeam";
import { factsText } from "@/services/training/drillWords";

export function DrillOfTheDay(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const age = ageOf(useTeam().ageGroup);
  const { language } = useFormat();
  const drill = drillOfTheDay(DAILY_DRILLS, today, age);
  const diagram = useMemo(() => drill && diagramOf(drill), [drill]);
  if (!drill || !diagram) return null;
  return (
    <Card onPress={() => navigation.navigate("Drill", { drillId: drill.id })} style={{ padding: 12 }}>
      <Row gap={12}>
        <PitchThumbnail diagram={diagram} />
        <Stack gap={2} grow>
          <Text variant="eyebrow" color="accent">
            {t("drills.ofTheDay")}
          </Text>
          <Text variant="cardTitle">{drill.title[language]}</Text>
          <Text variant="small" color="secondary">
            {factsText(t, drill)}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </Card>
  );
}
