import type { Day, DayRange } from "@coach/domain";
import { monthsOf } from "@coach/domain/calendar";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Hatch } from "@/components/calendar/Hatch";
import { LegendEntry } from "@/components/calendar/LegendEntry";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { LABEL_WIDTH, SeasonMonth, type SeasonSpans, shareOfMonth, useSeasonStyles } from "./SeasonMonth";

const SCALE = [1, 8, 15, 22, 29];

interface SeasonChartProps extends SeasonSpans {
  season: DayRange;
  /** Makes each month a button. */
  onOpen?(day: Day): void;
}

export const SeasonChart = memo(function SeasonChart({ season, ...shared }: SeasonChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useSeasonStyles();
  const today = useToday();
  return (
    <Card testID="season" style={{ padding: 14, paddingBottom: 10, gap: 0 }}>
      <View aria-hidden style={{ height: 18, marginLeft: LABEL_WIDTH }}>
        {SCALE.map((date) => (
          <Text
            key={date}
            variant="small"
            color="secondary"
            maxFontSizeMultiplier={1}
            style={{ position: "absolute", fontSize: 11, left: shareOfMonth(date - 1) }}
          >
            {date}
          </Text>
        ))}
      </View>
      {monthsOf(season).map((month) => (
        <SeasonMonth key={month.start} month={month} today={today} {...shared} />
      ))}
      <Row aria-hidden wrap gap={16} style={{ justifyContent: "center" }}>
        <LegendEntry label={t("common.eventType.match")}>
          <View style={styles.match} />
        </LegendEntry>
        <LegendEntry label={t("calendar.break.title")}>
          <View style={{ width: 20, height: 12, borderRadius: 3, overflow: "hidden" }}>
            <Hatch />
          </View>
        </LegendEntry>
        <LegendEntry label={t("calendar.today")}>
          <View style={styles.today} />
        </LegendEntry>
      </Row>
    </Card>
  );
});
