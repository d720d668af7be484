import { memo, type ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { layout } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const SIZE = { width: layout.column, height: 64 };
const PITCH = 7;
const LINES = Array.from(
  { length: (SIZE.width + SIZE.height) / PITCH },
  (_, line) => `M${line * PITCH} 0l-${SIZE.height} ${SIZE.height}`,
).join("");

/** The stripes that mark a break. They fill a parent that clips them. */
export const Hatch = memo(function Hatch(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg {...SIZE} style={{ position: "absolute", top: 0, left: 0 }}>
      <Path d={LINES} stroke={colors.secondary} strokeOpacity={0.32} strokeWidth={1} />
    </Svg>
  );
});
