import { type Day, daysBetween } from "@coach/domain";
import { addMonths, monthGridOf } from "@coach/domain/calendar";
import { type PropsWithChildren, type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { Swipeable } from "@/components/calendar/Swipeable";
import type { CalendarViewProps } from "@/components/calendar/viewProps";
import { Card } from "@/components/ui/Card";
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
  page: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    // On a layer of its own, a page slides in without being painted again.
    ...Platform.select({ web: { willChange: "transform" } as ViewStyle }),
  },
  before: { transform: [{ translateX: "-100%" }] },
  after: { transform: [{ translateX: "100%" }] },
});

const PAGES = [0, 1, 2];
/** Three months in a row always fall on three different pages. */
const pageOf = (day: Day): number => Number(day.slice(5, 7)) % PAGES.length;

/** A pager: the months before and after are drawn ahead, on either side, so that turning only has to slide one in. */
export function MonthView({
  records,
  day,
  type,
  onChoose,
  onTurn,
  children,
}: PropsWithChildren<CalendarViewProps>): ReactElement {
  const days = monthGridOf(day, useFormat().firstWeekday);
  const shown = useMemo(() => ({ records, day, type }), [records, day, type]);
  const settled = useSettled(shown);
  // The grid is painted first, then the day's list, and last the neighbours.
  const listed = settled?.day.slice(0, 7) === day.slice(0, 7) ? shown : settled;
  const centre = useDeferredValue(settled);
  const waiting = centre ? [-1, 0, 1].map((step) => ({ ...centre, day: addMonths(centre.day, step) })) : [];
  const [width, setWidth] = useState(0);
  const { gesture, marked } = useFocusDrag(records, {
    days,
    width,
    rowHeight: ROW_HEIGHT,
    gripHeight: STRIP_HEIGHT + 4,
  });
  const height = ((daysBetween(days.start, days.end) + 1) / 7) * ROW_HEIGHT;

  const pages = PAGES.map((page) => {
    const isShown = page === pageOf(day);
    const content = isShown ? shown : waiting.find((month) => pageOf(month.day) === page);
    const side = page === (pageOf(day) + 1) % PAGES.length ? styles.after : styles.before;
    return (
      <View key={page} aria-hidden={!isShown} collapsable={false} style={[styles.page, !isShown && side]}>
        {content && (
          <MonthPage
            {...content}
            inTabOrder={page === pageOf(centre?.day ?? day)}
            marked={isShown ? marked : undefined}
            onChoose={onChoose}
          />
        )}
      </View>
    );
  });

  return (
    <>
      <Card testID="month" style={styles.card}>
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <WeekdayNames />
        </View>
        <Swipeable onTurn={onTurn} drag={gesture} pageWidth={width}>
          <View style={{ height }}>{pages}</View>
        </Swipeable>
        <MonthLegend {...(listed ?? shown)} />
      </Card>
      {listed && <ChosenDay {...listed} />}
      {listed && children}
    </>
  );
}
