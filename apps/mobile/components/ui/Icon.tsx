import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A theme colour outside `colors`, such as a focus area's. */
  tint?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, color = "text", tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
