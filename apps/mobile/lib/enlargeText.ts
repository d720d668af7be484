import { type StyleProp, StyleSheet, type TextStyle } from "react-native";
import { textScale } from "@/services/textScale";

/** The style at the text size that the coach has set, up to `limit` times its own. */
export function enlargeText(style: StyleProp<TextStyle>, limit: number): StyleProp<TextStyle> {
  if (textScale === 1) return style;
  const scale = Math.min(textScale, limit);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
