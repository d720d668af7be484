import { useState } from "react";
import type { ViewStyle } from "react-native";
import { type AnimatedStyle, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

/** A card with two sides. `turning` is the style of the animated view around it. */
export function useFlip(): { showsBack: boolean; flip(): void; turning: AnimatedStyle<ViewStyle> } {
  const [showsBack, setShowsBack] = useState(false);
  const turn = useSharedValue(0);
  const turning = useAnimatedStyle(() => ({ transform: [{ perspective: 900 }, { rotateY: `${turn.value}deg` }] }));
  const flip = (): void => {
    setShowsBack(!showsBack);
    turn.value = showsBack ? 90 : -90;
    turn.value = withTiming(0, { duration: 260 });
  };
  return { showsBack, flip, turning };
}
