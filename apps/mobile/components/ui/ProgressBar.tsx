import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "@/hooks/useTheme";

/** Decoration beside a figure that says the same. `share` runs from 0 to 1. */
export function ProgressBar({ share, tint, grow }: { share: number; tint?: string; grow?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[{ height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: colors.inset }, grow && { flex: 1 }]}
    >
      <View
        style={{
          height: 6,
          borderRadius: 3,
          width: `${Math.min(1, share) * 100}%`,
          backgroundColor: tint ?? colors.accent,
        }}
      />
    </View>
  );
}
