import { useMemo, useRef } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { shieldDrag } from "@/services/calendar/dragShield";
import { tick } from "@/services/haptics";

const HOLD_MS = 350;

export interface DragPoint {
  /** Within the view that has the gesture. */
  x: number;
  y: number;
  /** Within the window. */
  absoluteX: number;
  absoluteY: number;
}

export interface DragHandlers {
  onLift(point: DragPoint): void;
  onMove(point: DragPoint): void;
  /** With no point, the system took the touch away. */
  onDrop(point?: DragPoint): void;
}

/** A drag that begins with a hold, and so leaves taps, swipes and scrolling alone. */
export function useHoldAndDrag(enabled: boolean, handlers: DragHandlers): PanGesture {
  const latest = useRef(handlers);
  latest.current = handlers;
  return useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .runOnJS(true)
        .activateAfterLongPress(HOLD_MS)
        .onStart((point) => {
          shieldDrag(true);
          tick();
          latest.current.onLift(point);
        })
        .onUpdate((point) => latest.current.onMove(point))
        .onEnd((point, finished) => {
          shieldDrag(false);
          latest.current.onDrop(finished ? point : undefined);
        }),
    [enabled],
  );
}
