import { attendanceRate, recentTrainings } from "@coach/domain/attendance";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useRecords } from "@/hooks/useTeam";

export function AttendanceTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const records = useRecords();
  const today = useToday();
  const trainings = useMemo(() => recentTrainings(records, today), [records, today]);
  return (
    <Card
      grow
      testID="attendance-tile"
      onPress={() => navigation.navigate("Lab")}
      style={{ gap: 4, justifyContent: "space-between" }}
    >
      <Eyebrow icon="people" label={t("home.attendance")} />
      <Text variant="hero" color="accent">
        {format.percent(attendanceRate(records, trainings))}
      </Text>
      <Text variant="small" color="secondary">
        {trainings.length > 0 ? t("home.lastTrainings", { count: trainings.length }) : t("home.noTrainings")}
      </Text>
      <Row gap={4} style={{ marginTop: 4 }}>
        {trainings.length === 0 && <ProgressBar grow share={0} />}
        {trainings.map((training) => (
          <ProgressBar key={training.id} grow share={attendanceRate(records, [training]) ?? 0} />
        ))}
      </Row>
    </Card>
  );
}
