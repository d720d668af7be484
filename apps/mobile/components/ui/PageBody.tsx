import { type ReactElement, type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

const styles = StyleSheet.create({ fill: { flex: 1 } });

const motion = css.create({
  fadeUp: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 8 }] } }),
    animationDuration: 160,
    animationTimingFunction: "ease-out",
  },
});

/** Follows its screen's header by a frame and fades up, so that opening even a long screen answers at once. */
export function PageBody({ children, hasHeader }: { children: ReactNode; hasHeader: boolean }): ReactElement {
  const ready = useDeferredValue(true, !hasHeader);
  const still = useReducedMotion();
  if (!ready || still) return <View style={styles.fill}>{ready && children}</View>;
  return <Animated.View style={[styles.fill, motion.fadeUp]}>{children}</Animated.View>;
}
