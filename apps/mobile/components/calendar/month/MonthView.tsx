import { monthOf, weekOf, weekStartOf, weeksOf } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Swipeable } from "@/components/calendar/Swipeable";
import type { CalendarViewProps } from "@/components/calendar/viewProps";
import { Card } from "@/components/ui/Card";
import { useAgenda } from "@/hooks/calendar/useAgenda";
import { useFocusDrag } from "@/hooks/calendar/useFocusDrag";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { ChosenDay } from "./ChosenDay";
import { MonthLegend } from "./MonthLegend";
import { ROW_HEIGHT, STRIP_HEIGHT } from "./shape";
import { WeekdayNames } from "./WeekdayNames";
import { WeekRow } from "./WeekRow";

const styles = StyleSheet.create({ card: { padding: 0, gap: 0, overflow: "hidden" } });

export function MonthView({ records, day, type, onChoose, onTurn }: CalendarViewProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const month = monthOf(day);
  const weeks = weeksOf(month, format.firstWeekday);
  const days = {
    start: weekStartOf(month.start, format.firstWeekday),
    end: weekOf(month.end, format.firstWeekday).end,
  };
  const agenda = useAgenda(records, days, type);
  const { gesture, marked, setWidth } = useFocusDrag(records, {
    days,
    rowHeight: ROW_HEIGHT,
    gripHeight: STRIP_HEIGHT + 4,
  });
  const shared = { records, agenda, format, today, marked, onChoose };
  return (
    <>
      <Card testID="month" style={styles.card}>
        <WeekdayNames />
        <Swipeable onTurn={onTurn} drag={gesture}>
          <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            {weeks.map((week, row) => (
              // Keyed by place, so that the next month reuses these views.
              <WeekRow key={row} week={week} chosen={day} {...shared} />
            ))}
          </View>
        </Swipeable>
        <MonthLegend />
      </Card>
      <ChosenDay day={day} agenda={agenda(day)} records={records} />
    </>
  );
}
