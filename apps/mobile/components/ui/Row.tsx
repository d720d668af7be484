import type { ReactElement } from "react";
import { type FlexAlignType, View, type ViewProps, type ViewStyle } from "react-native";
import { layout } from "@/constants/theme";
import { sharedStyle } from "@/lib/sharedStyle";

interface RowProps extends ViewProps {
  gap?: number;
  align?: FlexAlignType;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

const look = sharedStyle(
  (gap: number, alignItems: FlexAlignType, spread?: boolean, wrap?: boolean): ViewStyle => ({
    flexDirection: "row",
    alignItems,
    gap,
    justifyContent: spread ? "space-between" : undefined,
    flexWrap: wrap ? "wrap" : undefined,
  }),
);

export function Row({ gap = layout.gap, align = "center", spread, wrap, style, ...props }: RowProps): ReactElement {
  return <View style={[look(gap, align, spread, wrap), style]} {...props} />;
}
