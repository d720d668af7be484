import type { Day, TeamRecords } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { DayExtras } from "@/components/calendar/DayExtras";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { DayAgenda } from "@/hooks/calendar/useAgenda";
import type { EventDrag } from "@/hooks/calendar/useEventDrag";
import { useFormat } from "@/hooks/useFormat";
import { EventCard } from "./EventCard";

interface WeekDayProps {
  day: Day;
  agenda: DayAgenda;
  paused: CalendarEvent[];
  records: TeamRecords;
  drag: EventDrag;
  isLit: boolean;
  tops: Map<Day, number>;
}

/** One day of the week's list: its date beside its cards. */
export function WeekDay({ day, agenda, paused, records, drag, isLit, tops }: WeekDayProps): ReactElement {
  const format = useFormat();
  const { events, birthdays } = agenda;
  useEffect(() => () => void tops.delete(day), [tops, day]);
  return (
    <View
      ref={drag.dropArea("list", day)}
      collapsable={false}
      onLayout={({ nativeEvent }) => tops.set(day, nativeEvent.layout.y)}
      style={{ flexDirection: "row", gap: 6 }}
    >
      <Stack gap={0} center style={{ minWidth: 38, paddingTop: 10 }}>
        <Text variant="eyebrow" color={isLit ? "accent" : "secondary"}>
          {format.day(day, "weekdayShort")}
        </Text>
        <Text variant="heading" color={isLit ? "accent" : "text"}>
          {Number(day.slice(8))}
        </Text>
      </Stack>
      <Stack grow>
        {events.map((event) => (
          <EventCard key={event.id} event={event} records={records} neighbours={events} drag={drag} />
        ))}
        {birthdays.length + paused.length > 0 && <DayExtras birthdays={birthdays} paused={paused} records={records} />}
      </Stack>
    </View>
  );
}
