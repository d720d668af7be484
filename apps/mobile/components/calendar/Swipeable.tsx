import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { Animated, Platform, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { shieldDrag } from "@/services/calendar/dragShield";

const TURN_DISTANCE = 50;
const TURN_SPEED = 600;
/** A lone page follows the finger part of the way, which shows that it can be turned. */
const FOLLOW = 0.35;

interface SwipeableProps {
  onTurn(steps: number): void;
  /** A hold-and-drag on the same area, which wins if it begins first. */
  drag?: PanGesture;
  /** For content that has its neighbours drawn on either side, and so can follow the finger all the way. */
  pageWidth?: number;
  children: ReactNode;
}

/** Turns to the next or previous page on a sideways swipe, and leaves upright ones to scrolling. */
export function Swipeable({ onTurn, drag, pageWidth, children }: SwipeableProps): ReactElement {
  const [shift] = useState(() => new Animated.Value(0));
  const style = useMemo(() => ({ transform: [{ translateX: shift }] }), [shift]);
  const gesture = useMemo(() => {
    const swipe = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-16, 16])
      .failOffsetY([-16, 16])
      .onStart(() => shieldDrag(true))
      .onUpdate(({ translationX }) => shift.setValue(pageWidth ? translationX : translationX * FOLLOW))
      .onEnd(({ translationX, velocityX }, finished) => {
        shieldDrag(false);
        const turns = finished && (Math.abs(translationX) > TURN_DISTANCE || Math.abs(velocityX) > TURN_SPEED);
        if (turns) {
          onTurn(translationX < 0 ? 1 : -1);
          shift.setValue(pageWidth ? translationX - Math.sign(translationX) * pageWidth : -translationX * FOLLOW);
        }
        Animated.timing(shift, { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== "web" }).start();
      });
    return drag ? Gesture.Race(drag, swipe) : swipe;
  }, [onTurn, drag, pageWidth, shift]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={pageWidth ? { overflow: "hidden" } : undefined}>
        <Animated.View style={style}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
