import type { Point } from "@coach/graphics/pitch";
import { useMemo, useRef, useState } from "react";
import type { PanGesture } from "react-native-gesture-handler";
import { Gesture } from "react-native-gesture-handler";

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
    let start: Point = [0, 0];
    let path: Point[] = [];
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        start = [x, y];
        path = [latest.current.toPitch(start)];
      })
      .onUpdate(({ x, y }) => {
        if (path.length === 1 && Math.hypot(x - start[0], y - start[1]) < TAP_SLOP) return;
        path = [...path, latest.current.toPitch([x, y])];
        setTrail(path);
      })
      .onFinalize(() => {
        setTrail(undefined);
        latest.current.onFinish(path);
        path = [];
      });
  }, []);

  return { gesture, trail };
}
