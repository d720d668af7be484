import type { Point } from "@coach/graphics/pitch";
import { useMemo, useRef, useState } from "react";
import type { PanGesture } from "react-native-gesture-handler";
import { Gesture, State } from "react-native-gesture-handler";

/** A finger that strays less than this many pixels has tapped. */
const TAP_SLOP = 8;

/** Follows one finger. `trail` is its way so far while it drags, and `onFinish` gets the whole way, or a tap's one point. */
export function usePitchGesture(
  toPitch: (pixel: Point) => Point,
  onFinish: (path: Point[]) => void,
): { gesture: PanGesture; trail?: Point[] } {
  const [trail, setTrail] = useState<Point[]>();
  const latest = useRef({ toPitch, onFinish });
  latest.current = { toPitch, onFinish };

  const gesture = useMemo(() => {
    // An object, because the worklets compiler gives each callback its own copy of a plain variable.
    const touch: { start: Point; path: Point[] } = { start: [0, 0], path: [] };
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        touch.start = [x, y];
        touch.path = [latest.current.toPitch(touch.start)];
      })
      .onUpdate(({ x, y }) => {
        if (touch.path.length === 1 && Math.hypot(x - touch.start[0], y - touch.start[1]) < TAP_SLOP) return;
        touch.path = [...touch.path, latest.current.toPitch([x, y])];
        setTrail(touch.path);
      })
      .onFinalize(({ state }) => {
        setTrail(undefined);
        // A tap ends as a failed pan. A touch that the system takes away, for a call, draws nothing.
        if (state !== State.CANCELLED) latest.current.onFinish(touch.path);
        touch.path = [];
      });
  }, []);

  return { gesture, trail };
}
