import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { layout } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export function Initials({ name, strong }: { name: string; strong?: boolean }): ReactElement {
  const { colors } = useTheme();
  const letters = name.split(/\s+/, 2).map((word) => [...word][0] ?? "");
  return (
    <View
      aria-hidden
      style={{
        width: 40,
        height: 40,
        borderRadius: layout.pill,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: strong ? colors.accent : colors.inset,
      }}
    >
      <Text variant="label" allowFontScaling={false} color={strong ? "onAccent" : "text"}>
        {letters.join("").toUpperCase()}
      </Text>
    </View>
  );
}
