import type { ReactElement } from "react";
import { type FlexAlignType, View, type ViewProps } from "react-native";
import { layout } from "@/constants/theme";

interface RowProps extends ViewProps {
  gap?: number;
  align?: FlexAlignType;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = layout.gap, align = "center", spread, wrap, style, ...props }: RowProps): ReactElement {
  return (
    <View
      style={[
        { flexDirection: "row", alignItems: align, gap },
        spread && { justifyContent: "space-between" },
        wrap && { flexWrap: "wrap" },
        style,
      ]}
      {...props}
    />
  );
}
