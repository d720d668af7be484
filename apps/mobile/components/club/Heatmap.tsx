import type { PositionFigures } from "@coach/domain/lab";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/hooks/useTheme";

interface HeatmapProps {
  columns: string[];
  positions: PositionFigures[];
  values(figures: PositionFigures): (number | undefined)[];
  /** The value that gets the strongest colour. */
  top: number;
  describe(value: number): string;
  testID?: string;
}

/** Keeps the figures readable on the strongest colour. */
const STRONGEST = 0.45;

export function Heatmap({ columns, positions, values, top, describe, testID }: HeatmapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card testID={testID} style={{ gap: 3 }}>
      <Row gap={3}>
        <View style={styles.name} />
        {[...columns.entries()].map(([place, column]) => (
          <Text key={place} variant="small" color="secondary" center numberOfLines={1} style={styles.column}>
            {column}
          </Text>
        ))}
      </Row>
      {positions.map((figures) => (
        <Row key={figures.position} gap={3}>
          <Text variant="badge" style={styles.name}>
            {t(`common.positionShort.${figures.position}`)}
          </Text>
          {[...values(figures).entries()].map(([place, value]) => (
            <View key={place} style={styles.cell}>
              <View
                style={[
                  StyleSheet.absoluteFill,
                  { backgroundColor: colors.accent, opacity: STRONGEST * ((value ?? 0) / top) ** 2 },
                ]}
              />
              <Text variant="label" center>
                {value === undefined ? "–" : describe(value)}
              </Text>
            </View>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { width: 36 },
  column: { flex: 1, fontSize: 11 },
  cell: { flex: 1, paddingVertical: 10, borderRadius: 6, overflow: "hidden" },
});
