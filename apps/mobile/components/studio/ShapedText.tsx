import type { ReactElement } from "react";
import { Text, type TextProps, TSpan } from "react-native-svg";

/** Wider than any picture, so that the line never wraps. */
const LINE_WIDTH = 2400;

/** A centred line that the system lays out. Without an `inlineSize`, Android sets it letter by letter from the left. */
export function ShapedText({ x, children, ...props }: TextProps): ReactElement {
  return (
    <Text {...props} x={Number(x) - LINE_WIDTH / 2}>
      <TSpan inlineSize={LINE_WIDTH}>{String(children)}</TSpan>
    </Text>
  );
}
