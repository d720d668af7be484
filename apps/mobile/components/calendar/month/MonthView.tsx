import { type Day, daysBetween } from "@coach/domain";
import { addMonths, monthGridOf } from "@coach/domain/calendar";
import { type ReactElement, useMemo } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { Swipeable } from "@/components/calendar/Swipeable";
import type { CalendarViewProps } from "@/components/calendar/viewProps";
import { Card } from "@/components/ui/Card";
import { agendaOf } from "@/hooks/calendar/useAgenda";
import { useFocusDrag } from "@/hooks/calendar/useFocusDrag";
import { useSettled } from "@/hooks/calendar/useSettled";
import { useFormat } from "@/hooks/useFormat";
import { ChosenDay } from "./ChosenDay";
import { MonthLegend } from "./MonthLegend";
import { MonthPage } from "./MonthPage";
import { ROW_HEIGHT, STRIP_HEIGHT } from "./shape";
import { WeekdayNames } from "./WeekdayNames";

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  page: { position: "absolute", top: 0, left: 0, right: 0 },
  // In a browser, only `visibility` also takes the days out of the tab order.
  waiting: { opacity: 0, pointerEvents: "none", ...Platform.select({ web: { visibility: "hidden" } as ViewStyle }) },
});

const PAGES = [0, 1, 2];
/** Three months in a row always fall on three different pages. */
const pageOf = (day: Day): number => Number(day.slice(5, 7)) % PAGES.length;

/** The months before and after are drawn ahead, out of sight, so that turning to one only has to show it. */
export function MonthView({ records, day, type, onChoose, onTurn }: CalendarViewProps): ReactElement {
  const days = monthGridOf(day, useFormat().firstWeekday);
  const shown = useMemo(() => ({ records, day, type }), [records, day, type]);
  const settled = useSettled(shown);
  const waiting = settled ? [-1, 0, 1].map((step) => ({ ...settled, day: addMonths(settled.day, step) })) : [];
  const { gesture, marked, setWidth } = useFocusDrag(records, {
    days,
    rowHeight: ROW_HEIGHT,
    gripHeight: STRIP_HEIGHT + 4,
  });
  const height = ((daysBetween(days.start, days.end) + 1) / 7) * ROW_HEIGHT;

  return (
    <>
      <Card testID="month" style={styles.card}>
        <WeekdayNames />
        <Swipeable onTurn={onTurn} drag={gesture}>
          <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            {PAGES.map((page) => {
              const isShown = page === pageOf(day);
              const content = isShown ? shown : waiting.find((month) => pageOf(month.day) === page);
              return (
                <View
                  key={page}
                  aria-hidden={!isShown}
                  collapsable={false}
                  style={[styles.page, !isShown && styles.waiting]}
                >
                  {content && <MonthPage {...content} marked={isShown ? marked : undefined} onChoose={onChoose} />}
                </View>
              );
            })}
          </View>
        </Swipeable>
        <MonthLegend />
      </Card>
      <ChosenDay day={day} agenda={agendaOf(records, days.start, days.end, type)(day)} records={records} />
    </>
  );
}
