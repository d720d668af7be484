import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { type ColorName, layout } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { fill: "accent", ink: "onAccent" },
  soft: { fill: "accentSoft", ink: "accent" },
  neutral: { fill: "inset", ink: "text" },
  danger: { fill: "dangerSoft", ink: "danger" },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

const styles = StyleSheet.create({
  base: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingVertical: 6,
    borderRadius: layout.pill,
  },
  small: { minHeight: layout.target, paddingHorizontal: 14 },
  regular: { minHeight: 48, paddingHorizontal: 16 },
  large: { minHeight: 56, paddingHorizontal: 20 },
  grow: { flex: 1 },
});

interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** `large` is a screen's main action. */
  size?: "small" | "regular" | "large";
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** For a label that needs its context when read out. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  size = "regular",
  grow,
  disabled,
  busy,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.base, styles[size], grow && styles.grow, { backgroundColor: colors[fill] }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant={size === "small" ? "label" : "cardTitle"} color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}
