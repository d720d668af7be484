import type { Day } from "@coach/domain";
import { daysOf, pausedOn, weekOf } from "@coach/domain/calendar";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { DragHint } from "@/components/calendar/DragHint";
import { Swipeable } from "@/components/calendar/Swipeable";
import type { CalendarViewProps } from "@/components/calendar/viewProps";
import { EmptyState } from "@/components/ui/EmptyState";
import { Stack } from "@/components/ui/Stack";
import { layout } from "@/constants/theme";
import { useAgenda } from "@/hooks/calendar/useAgenda";
import { useEventDrag } from "@/hooks/calendar/useEventDrag";
import { useFormat } from "@/hooks/useFormat";
import { DragGhost } from "./DragGhost";
import { WeekDay } from "./WeekDay";
import { WeekStrip } from "./WeekStrip";

/** The strip stays put while the list scrolls, so that every day is in reach of a dragged event. */
export function WeekView(props: CalendarViewProps): ReactElement {
  const { records, day: chosen, type, onChoose, onTurn } = props;
  const { t } = useTranslation();
  const week = weekOf(chosen, useFormat().firstWeekday);
  const agenda = useAgenda(records, week, type);
  const drag = useEventDrag(records);
  const list = useRef<ScrollView>(null);
  const [tops] = useState(() => new Map<Day, number>());
  const days = daysOf(week)
    .map((day) => ({ day, agenda: agenda(day), paused: type && type !== "training" ? [] : pausedOn(records, day) }))
    .filter(({ agenda: { events, birthdays }, paused }) => events.length + birthdays.length + paused.length > 0);

  const chooseAndScroll = (day: Day): void => {
    onChoose(day);
    const nearest = days.find((entry) => entry.day >= day);
    if (nearest) list.current?.scrollTo({ y: tops.get(nearest.day) });
  };

  return (
    <View ref={drag.frame} collapsable={false} style={{ flex: 1, gap: layout.gap }}>
      <WeekStrip {...props} week={week} agenda={agenda} drag={drag} onChoose={chooseAndScroll} />
      <ScrollView ref={list} tabIndex={0} scrollEnabled={!drag.carried} showsVerticalScrollIndicator={false}>
        <Swipeable onTurn={onTurn}>
          <Stack>
            {days.map((entry) => (
              <WeekDay
                key={entry.day}
                {...entry}
                records={records}
                drag={drag}
                isLit={entry.day === (drag.carried?.over ?? chosen)}
                onPlaced={(top) => tops.set(entry.day, top)}
              />
            ))}
            {days.length === 0 && <EmptyState icon="calendar-clear-outline" title={t("calendar.emptyWeek")} />}
            {days.some((entry) => entry.agenda.events.length > 0) && <DragHint view="week" />}
          </Stack>
        </Swipeable>
      </ScrollView>
      <DragGhost drag={drag} />
    </View>
  );
}
