import { type Day, daysBetween } from "@coach/domain";
import { daysOf } from "@coach/domain/calendar";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import type { LayoutChangeEvent, ScrollView } from "react-native";
import { useSettled } from "./useSettled";

/** With less of it showing, a day counts as out of sight. */
const LEAST_SHOWN = 80;

interface WeekScroll {
  list: RefObject<ScrollView | null>;
  /** Is told where each day begins. */
  tops: Map<Day, number>;
  onLayout(event: LayoutChangeEvent): void;
  scrollTo(day: Day): void;
}

/** Brings the listed day into sight when the week opens, or a form or import has chosen it. */
export function useWeekScroll(listed: Day | undefined, weekEnd: Day): WeekScroll {
  const list = useRef<ScrollView>(null);
  const [tops] = useState(() => new Map<Day, number>());
  const [height, setHeight] = useState(0);
  const previous = useRef<Day>(undefined);
  const settled = useSettled(height > 0 ? listed : undefined);

  const topOf = (day: Day): number | undefined =>
    daysOf({ start: day, end: weekEnd })
      .map((next) => tops.get(next))
      .find((top) => top !== undefined);

  const reveal = useEffectEvent((day: Day) => {
    // A week that was turned to is read from its start.
    const wasTurned = previous.current !== undefined && daysBetween(previous.current, day) % 7 === 0;
    previous.current = day;
    const y = wasTurned ? 0 : (topOf(day) ?? 0);
    if (wasTurned || y > height - LEAST_SHOWN) list.current?.scrollTo({ y, animated: false });
  });
  useEffect(() => {
    if (settled) reveal(settled);
  }, [settled]);

  return {
    list,
    tops,
    onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
    scrollTo(day) {
      const y = topOf(day);
      if (y !== undefined) list.current?.scrollTo({ y });
    },
  };
}
