import type { Focus } from "@coach/domain";
import type { FocusMinutes } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";

const styles = StyleSheet.create({
  track: { height: 9 },
  bar: { position: "absolute", height: 9, borderRadius: 5 },
  planned: { opacity: 0.28 },
});

interface MinutesBarProps {
  focus: Focus;
  label: string;
  minutes: FocusMinutes[Focus];
  /** The minutes that fill the width. */
  scale: number;
}

/** Trained minutes over planned ones. */
export function MinutesBar({ focus, label, minutes: { planned, trained }, scale }: MinutesBarProps): ReactElement {
  const format = useFormat();
  const theme = useTheme();
  const bar = (minutes: number): ViewStyle => ({
    width: `${(minutes / Math.max(1, scale)) * 100}%`,
    backgroundColor: theme.focus[focus],
  });
  return (
    <Stack gap={4} testID={`minutes-${focus}`}>
      <Row spread>
        <Text variant="label">{label}</Text>
        <Text variant="small" color="secondary" style={{ flexShrink: 0 }}>
          <Text variant="label">{format.number(trained)}</Text> / {format.number(planned)}
        </Text>
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, styles.planned, bar(planned)]} />
        <View style={[styles.bar, bar(trained)]} />
      </View>
    </Stack>
  );
}
