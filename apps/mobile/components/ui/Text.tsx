import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { type ColorName, fonts } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { enlargeText } from "@/lib/enlargeText";
import { sharedStyle } from "@/lib/sharedStyle";

const variants = {
  hero: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  stat: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  eyebrow: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15, letterSpacing: 1.1, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

const look = sharedStyle(
  (variant: keyof typeof variants, color: string, center?: boolean): TextStyle => ({
    ...variants[variant],
    color,
    flexShrink: 1,
    textAlign: center ? "center" : undefined,
  }),
);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  center?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  center,
  style,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const usualLimit = variants[variant].fontSize > 20 ? 1.2 : 1.6;
  const limit = props.allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? usualLimit);
  return (
    <NativeText
      maxFontSizeMultiplier={limit}
      style={enlargeText([look(variant, colors[color], center), style], limit)}
      {...props}
    />
  );
}
