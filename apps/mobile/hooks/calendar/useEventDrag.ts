import type { Day, TeamRecords } from "@coach/domain";
import { type CalendarEvent, moveEvent } from "@coach/domain/calendar";
import { type RefObject, useMemo, useRef, useState } from "react";
import { Animated, type LayoutRectangle, type View } from "react-native";
import { useFormat } from "@/hooks/useFormat";
import { i18n } from "@/lib/i18n";
import { save } from "@/store/save";
import type { DragHandlers, DragPoint } from "./useHoldAndDrag";

interface DropArea extends LayoutRectangle {
  day: Day;
}

export interface EventDrag {
  /** What is being carried, and the day that it hovers over. */
  carried?: { event: CalendarEvent; over?: Day };
  /** Where the finger is, within `frame`. */
  finger: Animated.ValueXY;
  frame: RefObject<View | null>;
  /** The `ref` of a view that takes drops for a day. Where areas overlap, the strip's wins. */
  dropArea(kind: "strip" | "list", day: Day): (view: View | null) => void;
  handlersFor(event: CalendarEvent): DragHandlers;
}

/** Moves an event to the day that it is dropped on. */
export function useEventDrag(records: TeamRecords): EventDrag {
  const format = useFormat();
  const [carried, setCarried] = useState<EventDrag["carried"]>();
  const [finger] = useState(() => new Animated.ValueXY());
  const [views] = useState(() => ({ strip: new Map<Day, View>(), list: new Map<Day, View>() }));
  const areas = useRef<Record<keyof typeof views, DropArea[]>>({ strip: [], list: [] });
  const frame = useRef<View>(null);
  const origin = useRef({ x: 0, y: 0 });

  return useMemo((): EventDrag => {
    const follow = ({ absoluteX, absoluteY }: DragPoint): void =>
      finger.setValue({ x: absoluteX - origin.current.x, y: absoluteY - origin.current.y });

    const measure = (point: DragPoint): void => {
      areas.current = { strip: [], list: [] };
      for (const kind of ["strip", "list"] as const) {
        for (const [day, view] of views[kind]) {
          view.measureInWindow((x, y, width, height) => areas.current[kind].push({ day, x, y, width, height }));
        }
      }
      frame.current?.measureInWindow((x, y) => {
        origin.current = { x, y };
        follow(point);
      });
    };

    const dayUnder = ({ absoluteX, absoluteY }: DragPoint): Day | undefined =>
      [...areas.current.strip, ...areas.current.list].find(
        ({ x, y, width, height }) =>
          absoluteX >= x && absoluteX < x + width && absoluteY >= y && absoluteY < y + height,
      )?.day;

    return {
      carried,
      finger,
      frame,
      dropArea: (kind, day) => (view) => void (view ? views[kind].set(day, view) : views[kind].delete(day)),
      handlersFor: (event) => ({
        onLift(point) {
          measure(point);
          setCarried({ event });
        },
        onMove(point) {
          follow(point);
          const over = dayUnder(point);
          setCarried((before) => (before?.over === over ? before : { event, over }));
        },
        onDrop(point) {
          setCarried(undefined);
          const day = point && dayUnder(point);
          if (!day || day === event.day) return;
          const undoable = i18n.t("calendar.actions.moved", { day: format.day(day) });
          void save(moveEvent(records, event, { day, time: event.time }), { undoable });
        },
      }),
    };
  }, [carried, finger, views, records, format]);
}
