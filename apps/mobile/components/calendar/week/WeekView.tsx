import type { Day } from "@coach/domain";
import { weekOf } from "@coach/domain/calendar";
import { type ReactElement, useDeferredValue, useMemo } from "react";
import { ScrollView, View } from "react-native";
import { Swipeable } from "@/components/calendar/Swipeable";
import type { CalendarViewProps } from "@/components/calendar/viewProps";
import { layout } from "@/constants/theme";
import { useAgenda } from "@/hooks/calendar/useAgenda";
import { useEventDrag } from "@/hooks/calendar/useEventDrag";
import { useWeekScroll } from "@/hooks/calendar/useWeekScroll";
import { useFormat } from "@/hooks/useFormat";
import { DragGhost } from "./DragGhost";
import { WeekList } from "./WeekList";
import { WeekStrip } from "./WeekStrip";

/** The strip stays put while the list scrolls, so that every day is in reach of a dragged event. */
export function WeekView(props: CalendarViewProps): ReactElement {
  const { records, day: chosen, type, onChoose, onTurn } = props;
  const week = weekOf(chosen, useFormat().firstWeekday);
  const agenda = useAgenda(records, week, type);
  const drag = useEventDrag(records);
  // The strip answers a tap at once, and the cards follow.
  const listed = useDeferredValue(
    useMemo(() => ({ records, day: chosen, type }), [records, chosen, type]),
    null,
  );
  const { list, tops, onLayout, scrollTo } = useWeekScroll(listed?.day, week.end);

  const chooseAndScroll = (day: Day): void => {
    onChoose(day);
    scrollTo(day);
  };

  return (
    <View ref={drag.frame} collapsable={false} style={{ flex: 1, gap: layout.gap }}>
      <WeekStrip {...props} week={week} agenda={agenda} drag={drag} onChoose={chooseAndScroll} />
      {listed && (
        <ScrollView
          ref={list}
          onLayout={onLayout}
          tabIndex={0}
          scrollEnabled={!drag.carried}
          showsVerticalScrollIndicator={false}
        >
          <Swipeable onTurn={onTurn}>
            <WeekList {...listed} drag={drag} tops={tops} />
          </Swipeable>
        </ScrollView>
      )}
      <DragGhost drag={drag} />
    </View>
  );
}
