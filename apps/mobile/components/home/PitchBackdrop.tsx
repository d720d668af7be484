import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, RadialGradient, Rect, Stop } from "react-native-svg";
import { layout } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const PLAYERS = [
  [78, 132],
  [140, 112],
  [268, 124],
] as const;

/** A floodlit pitch with a move drawn on it, behind the top of a screen. */
export function PitchBackdrop({ id, top = 0 }: { id: string; top?: number }): ReactElement {
  const { colors, dark } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        position: "absolute",
        top,
        left: -layout.gutter,
        right: -layout.gutter,
        height: 250,
        pointerEvents: "none",
      }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 390 250" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={`${id}-glow`}>
            <Stop offset="0" stopColor={colors.accent} stopOpacity={dark ? 0.42 : 0.3} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}-fade`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
            <Stop offset="0.6" stopColor={colors.page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Ellipse cx={195} cy={105} rx={270} ry={110} fill={`url(#${id}-glow)`} />
        <Path
          d="M54 80H336L345 88H45ZM36 97H354L366 108H24ZM10 121H380L396 136H-6ZM0 153H390V174H0Z"
          fill={colors.accent}
          opacity={0.07}
        />
        <G fill="none" stroke={colors.accent} strokeOpacity={0.55} strokeWidth={1.2}>
          <Path d="M-10 139 54 80H336L400 139M112 80 101 108H289L278 80M158 80 155 90H235L232 80M165 108Q195 120 225 108" />
          <Ellipse cx={195} cy={174} rx={62} ry={23} />
        </G>
        <Path d="M173 80V64H217V80" fill="none" stroke={colors.text} strokeWidth={1.8} />
        <Path
          d="M180 64V80M187 64V80M195 64V80M203 64V80M210 64V80M173 69H217M173 75H217"
          stroke={colors.text}
          strokeWidth={0.5}
          opacity={0.6}
        />
        <Path
          d="M78 132 140 112 268 124 212 88"
          fill="none"
          stroke={colors.text}
          strokeWidth={1.4}
          strokeDasharray="4 4"
        />
        {PLAYERS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={5.5} fill={colors.accent} stroke={colors.page} strokeWidth={1.5} />
        ))}
        <Circle cx={212} cy={88} r={3.5} fill={colors.text} />
        <Rect y={140} width={390} height={111} fill={`url(#${id}-fade)`} />
      </Svg>
    </View>
  );
}
