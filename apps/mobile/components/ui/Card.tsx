import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { layout } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { Touchable } from "./Touchable";

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: layout.radius,
    padding: 16,
    gap: layout.gap,
  },
  list: { paddingVertical: 6, gap: 0 },
  grow: { flex: 1 },
}));

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one control, so it must hold no other. */
  onPress?(): void;
  label?: string;
  /** Holds list rows, which bring their own spacing. */
  list?: boolean;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, label, list, grow, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, list && styles.list, grow && styles.grow, style];
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}
