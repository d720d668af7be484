import { addDays, type Day, type DayRange, daysBetween, type TeamRecords } from "@coach/domain";
import { activeFocusPeriod, draggedSpan, type FocusPeriod } from "@coach/domain/calendar";
import { useRef, useState } from "react";
import type { PanGesture } from "react-native-gesture-handler";
import { useCanEdit } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";
import { saveFocusPeriod } from "@/services/calendar/saveFocusPeriod";
import { type DragPoint, useHoldAndDrag } from "./useHoldAndDrag";

interface Drag {
  from: Day;
  to: Day;
  grabbed?: FocusPeriod;
}

interface GridShape {
  days: DayRange;
  width: number;
  rowHeight: number;
  /** How far down a row a hold takes hold of its band. */
  gripHeight: number;
}

interface FocusDrag {
  gesture: PanGesture;
  /** The days under the drag. */
  marked?: DayRange;
}

const clamp = (value: number, most: number): number => Math.max(0, Math.min(most, Math.floor(value)));

/** Dragging across a month's days starts a focus period, and dragging a band moves or resizes one. */
export function useFocusDrag(records: TeamRecords, { days, width, rowHeight, gripHeight }: GridShape): FocusDrag {
  const current = useRef<Drag>(undefined);
  const [marked, setMarked] = useState<DayRange>();

  const dayAt = ({ x, y }: DragPoint): Day => {
    const row = clamp(y / rowHeight, (daysBetween(days.start, days.end) - 6) / 7);
    return addDays(days.start, row * 7 + clamp((x / width) * 7, 6));
  };
  const show = (drag: Drag | undefined): void => {
    current.current = drag;
    setMarked(drag && draggedSpan(drag.from, drag.to, drag.grabbed));
  };

  const gesture = useHoldAndDrag(useCanEdit(), {
    onLift(point) {
      const from = dayAt(point);
      show({
        from,
        to: from,
        grabbed: point.y % rowHeight < gripHeight ? activeFocusPeriod(records, from) : undefined,
      });
    },
    onMove(point) {
      const to = dayAt(point);
      if (current.current && current.current.to !== to) show({ ...current.current, to });
    },
    onDrop(point) {
      const drag = current.current;
      show(undefined);
      if (!point || !drag || drag.from === drag.to) return;
      const { grabbed } = drag;
      const span = draggedSpan(drag.from, drag.to, grabbed);
      if (grabbed) void saveFocusPeriod(grabbed.teamId, { ...span, focus: grabbed.focus }, grabbed);
      else navigationRef.navigate("FocusForm", span);
    },
  });
  return { gesture, marked };
}
