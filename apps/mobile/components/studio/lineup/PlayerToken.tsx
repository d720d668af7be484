import { type ReactElement, useMemo, useRef } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { LineupDrag } from "@/hooks/studio/useLineupDrag";
import { shieldDrag } from "@/services/calendar/dragShield";
import { ShirtButton, type ShirtButtonProps } from "./ShirtButton";

const DRAG_FROM = 8;

interface PlayerTokenProps extends ShirtButtonProps {
  drag: LineupDrag;
  /** In a row that scrolls sideways, only a pull up or down lifts the player. */
  inRow?: boolean;
}

/** A shirt that can be dragged. */
export function PlayerToken({ player, drag, inRow, ...shirt }: PlayerTokenProps): ReactElement {
  const latest = useRef({ drag, player });
  latest.current = { drag, player };
  const gesture = useMemo(() => {
    const pan = inRow ? Gesture.Pan().activeOffsetY([-DRAG_FROM, DRAG_FROM]) : Gesture.Pan().minDistance(DRAG_FROM);
    return pan
      .runOnJS(true)
      .onStart(({ absoluteX: x, absoluteY: y }) => {
        shieldDrag(true);
        latest.current.drag.finger.set({ x, y });
        latest.current.drag.lift(latest.current.player);
      })
      .onUpdate(({ absoluteX: x, absoluteY: y }) => latest.current.drag.finger.set({ x, y }))
      .onEnd(({ absoluteX: x, absoluteY: y }, finished) => {
        shieldDrag(false);
        latest.current.drag.drop(latest.current.player, finished ? { x, y } : undefined);
      });
  }, [inRow]);

  return (
    <GestureDetector gesture={gesture} touchAction={inRow ? "pan-x" : "none"}>
      <View collapsable={false} style={drag.dragged?.id === player.id && { opacity: 0.35 }}>
        <ShirtButton player={player} {...shirt} />
      </View>
    </GestureDetector>
  );
}
