import { PITCH_COLORS } from "@coach/graphics/pitch";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";
import { SHIRT_SIZE } from "./Shirt";

export const TOKEN_WIDTH = 64;
/** A shirt with the ring that marks it as chosen. */
export const RING_SIZE = SHIRT_SIZE + 10;

export interface TokenProps {
  label: string;
  caption: string;
  selected?: boolean;
  onGrass?: boolean;
  onPress(): void;
  /** A shirt. Without one it is an open place. */
  children?: ReactNode;
}

export function Token({ label, caption, selected, onGrass, onPress, children }: TokenProps): ReactElement {
  const { colors } = useTheme();
  const ink = onGrass ? PITCH_COLORS.chalk : colors.text;
  const circle = { borderRadius: RING_SIZE, alignItems: "center", justifyContent: "center" } as const;
  const ring = { borderWidth: selected ? 3 : 0, borderColor: onGrass ? PITCH_COLORS.us : colors.accent };
  const outline = { width: SHIRT_SIZE, height: SHIRT_SIZE, borderWidth: 1.5, borderColor: ink };
  return (
    <Touchable
      aria-label={label}
      aria-pressed={selected}
      onPress={onPress}
      style={{ width: TOKEN_WIDTH, alignItems: "center" }}
    >
      <View style={[circle, ring, { width: RING_SIZE, height: RING_SIZE }]}>
        {children ?? (
          <View style={[circle, outline, { borderStyle: "dashed" }]}>
            <Icon name="add" tint={ink} />
          </View>
        )}
      </View>
      <Text
        variant="badge"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={[{ color: ink, maxWidth: TOKEN_WIDTH }, onGrass && { backgroundColor: PITCH_COLORS.grass }]}
      >
        {caption}
      </Text>
    </Touchable>
  );
}
