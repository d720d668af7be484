import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { layout } from "@/constants/theme";
import { sharedStyle } from "@/lib/sharedStyle";

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the free space of the row or column around it. */
  grow?: boolean;
  center?: boolean;
}

const look = sharedStyle(
  (gap: number, grow?: boolean, center?: boolean): ViewStyle => ({
    gap,
    ...(grow && { flex: 1 }),
    ...(center && { alignItems: "center" }),
  }),
);

export function Stack({ gap = layout.gap, grow, center, style, ...props }: StackProps): ReactElement {
  return <View style={[look(gap, grow, center), style]} {...props} />;
}
