import type { PositionFigures } from "@coach/domain/lab";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { HeatCell } from "./HeatCell";

interface HeatmapProps {
  /** The first sums up the others. */
  rows: { label: string; read(figures: PositionFigures): number | undefined }[];
  positions: PositionFigures[];
  /** The values that get the faintest and the strongest colour. */
  scale: [number, number];
  describe(value: number): string;
  legend: string;
  testID: string;
}

const styles = StyleSheet.create({
  name: { flex: 1.6 },
  column: { flex: 1 },
  summary: { marginBottom: 5 },
});

/** A column for each position. */
export function Heatmap({ rows, positions, scale: [low, high], describe, legend, testID }: HeatmapProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID={testID} style={{ gap: 3, paddingHorizontal: 12 }}>
      <Row aria-hidden gap={3}>
        <View style={styles.name} />
        {positions.map(({ position }) => (
          <Text key={position} variant="badge" color="secondary" center style={styles.column}>
            {t(`common.positionShort.${position}`)}
          </Text>
        ))}
      </Row>
      {[...rows.entries()].map(([place, { label, read }]) => (
        <Row key={place} gap={3} style={place === 0 && styles.summary}>
          <Text aria-hidden variant={place === 0 ? "label" : "small"} maxFontSizeMultiplier={1.2} style={styles.name}>
            {label}
          </Text>
          {positions.map((figures) => {
            const value = read(figures);
            return (
              <HeatCell
                key={figures.position}
                name={`${label}, ${t(`common.position.${figures.position}`)}`}
                text={value === undefined ? "–" : describe(value)}
                heat={value === undefined ? undefined : (value - low) / (high - low)}
              />
            );
          })}
        </Row>
      ))}
      <Text variant="small" color="secondary" style={{ marginTop: 6 }}>
        {legend}
      </Text>
    </Card>
  );
}
