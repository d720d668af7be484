import type { ReactElement } from "react";
import { type ColorName, layout } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { disc } from "./disc";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `card` sits on the page, and `inset` on a card. */
  fill?: "card" | "inset" | "accent" | "none";
  color?: ColorName;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  fill = "inset",
  color,
  size = layout.target,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={disc(size, fill === "none" ? undefined : colors[fill])}
    >
      <Icon name={icon} size={22} color={color ?? (fill === "accent" ? "onAccent" : "text")} />
    </Touchable>
  );
}
