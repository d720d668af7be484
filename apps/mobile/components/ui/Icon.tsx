import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { Text } from "react-native";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { sharedStyle } from "@/lib/sharedStyle";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A theme colour outside `colors`, such as a focus area's. */
  tint?: string;
}

const look = sharedStyle((fontSize: number, color: string) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize,
  color,
}));

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = "text", tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={look(size, tint ?? colors[color])}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
