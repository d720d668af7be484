import type { ReactElement } from "react";
import { View } from "react-native";
import { layout } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 4 },
  track: {
    width: 52,
    height: 32,
    padding: 3,
    borderRadius: layout.pill,
    borderWidth: 2,
    borderColor: colors.secondary,
    backgroundColor: colors.inset,
  },
  trackOn: { alignItems: "flex-end", borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: layout.pill, backgroundColor: colors.secondary },
  thumbOn: { backgroundColor: colors.onAccent },
}));

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, which a gloved thumb can hit. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack gap={2} grow>
        <Text variant="cardTitle">{label}</Text>
        {hint ? (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}
