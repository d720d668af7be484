import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { layout } from "@/constants/theme";

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the free space of the row or column around it. */
  grow?: boolean;
  center?: boolean;
}

export function Stack({ gap = layout.gap, grow, center, style, ...props }: StackProps): ReactElement {
  return <View style={[{ gap }, grow && { flex: 1 }, center && { alignItems: "center" }, style]} {...props} />;
}
