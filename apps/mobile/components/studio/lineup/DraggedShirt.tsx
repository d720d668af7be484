import type { ReactElement } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { LineupDrag } from "@/hooks/studio/useLineupDrag";
import { SHIRT_SIZE, Shirt } from "./Shirt";

const HALF = SHIRT_SIZE / 2;

/** Follows the finger, over the whole screen. */
export function DraggedShirt({ drag: { dragged, finger } }: { drag: LineupDrag }): ReactElement | null {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: finger.value.x - HALF }, { translateY: finger.value.y - HALF }, { scale: 1.4 }],
  }));
  if (!dragged) return null;
  return (
    <Animated.View aria-hidden style={[{ position: "absolute", left: 0, top: 0, pointerEvents: "none" }, position]}>
      <Shirt player={dragged} />
    </Animated.View>
  );
}
