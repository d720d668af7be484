import { type DayRange, isWithin, weekdayOf } from "@coach/domain";
import { bandsIn, daysOf, earlier } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { DayMarks } from "@/components/calendar/DayMarks";
import { WeekdayNames } from "@/components/calendar/month/WeekdayNames";
import { SpanBar } from "@/components/calendar/SpanBar";
import { Swipeable } from "@/components/calendar/Swipeable";
import type { CalendarViewProps } from "@/components/calendar/viewProps";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { fonts } from "@/constants/theme";
import type { Agenda } from "@/hooks/calendar/useAgenda";
import type { EventDrag } from "@/hooks/calendar/useEventDrag";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { makeStyles } from "@/hooks/useTheme";
import { agendaLabels } from "@/services/calendar/eventTexts";

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  day: { flex: 1, height: 62, alignItems: "center", gap: 2 },
  button: { ...StyleSheet.absoluteFill, minWidth: 0 },
  number: {
    width: 38,
    borderRadius: 19,
    borderWidth: 1.5,
    borderColor: "transparent",
    overflow: "hidden",
    fontFamily: fonts.bold,
    fontSize: 16,
    lineHeight: 35,
    textAlign: "center",
    color: colors.text,
  },
  today: { borderColor: colors.accent },
  chosen: { backgroundColor: colors.accent, color: colors.onAccent },
  open: { borderColor: colors.secondary, borderStyle: "dashed" },
}));

interface WeekStripProps extends CalendarViewProps {
  week: DayRange;
  agenda: Agenda;
  drag: EventDrag;
}

/** The week's seven days, which also take dropped events, over the bar of its focus period or break. */
export function WeekStrip({
  week,
  agenda,
  drag,
  records,
  day: chosen,
  onChoose,
  onTurn,
}: WeekStripProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const bands = [...bandsIn(Object.values(records.focusPeriod), week), ...bandsIn(Object.values(records.break), week)];
  const band = bands.find((candidate) => isWithin(chosen, candidate)) ?? bands[0];
  const lit = drag.carried ? drag.carried.over : chosen;
  return (
    <Card testID="week" style={styles.card}>
      <WeekdayNames />
      <Swipeable onTurn={onTurn}>
        <Row gap={0}>
          {daysOf(week).map((day) => (
            <View key={weekdayOf(day)} ref={drag.dropArea("strip", day)} collapsable={false} style={styles.day}>
              <Text
                aria-hidden
                allowFontScaling={false}
                style={[
                  styles.number,
                  drag.carried && styles.open,
                  day === today && styles.today,
                  day === lit && styles.chosen,
                ]}
              >
                {Number(day.slice(8))}
              </Text>
              <DayMarks agenda={agenda(day)} />
              <Touchable
                aria-label={[format.day(day, "long"), ...agendaLabels(agenda(day))].join(", ")}
                aria-pressed={day === chosen}
                onPress={() => onChoose(day)}
                style={styles.button}
              />
            </View>
          ))}
        </Row>
      </Swipeable>
      {band && (
        <SpanBar flush span={band.span} day={chosen < band.span.start ? undefined : earlier(chosen, band.end)} />
      )}
    </Card>
  );
}
