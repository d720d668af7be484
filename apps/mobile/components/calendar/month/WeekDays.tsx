import type { Day } from "@coach/domain";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, Text, View, type ViewStyle } from "react-native";
import { DayMarks } from "@/components/calendar/DayMarks";
import { fonts } from "@/constants/theme";
import type { Agenda } from "@/hooks/calendar/useAgenda";
import { makeStyles } from "@/hooks/useTheme";
import { ROW_HEIGHT, STRIP_HEIGHT } from "./shape";

const NUMBER = { top: STRIP_HEIGHT + 1, width: 30, height: 24 };
const BELOW_NUMBER = NUMBER.top + NUMBER.height;

const columns = StyleSheet.create<Record<number, ViewStyle>>(
  Object.fromEntries([0, 1, 2, 3, 4, 5, 6].map((column) => [column, { left: `${((column + 0.5) / 7) * 100}%` }])),
);

const useStyles = makeStyles(({ colors }) => ({
  day: {
    flex: 1,
    paddingTop: NUMBER.top,
    paddingBottom: ROW_HEIGHT - BELOW_NUMBER,
    fontFamily: fonts.bold,
    fontSize: 15,
    lineHeight: NUMBER.height,
    textAlign: "center",
    color: colors.text,
    userSelect: "none",
  },
  outside: { fontFamily: fonts.regular, color: colors.secondary },
  chosen: { color: colors.onAccent },
  ring: {
    ...NUMBER,
    position: "absolute",
    marginLeft: -NUMBER.width / 2,
    borderRadius: NUMBER.height / 2,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  filled: { backgroundColor: colors.accent },
  marks: { position: "absolute", top: BELOW_NUMBER + 1, width: 60, marginLeft: -30 },
}));

interface WeekDaysProps {
  days: Day[];
  agenda: Agenda;
  /** `2027-02`. The other months' days are paler. */
  month: string;
  today: Day;
  chosen?: Day;
  /** False on a hidden page, which a browser's keyboard must not enter. */
  inTabOrder: boolean;
  labelOf(day: Day): string;
  onChoose(day: Day): void;
}

/** A month has 42 days to draw, so each is a single pressable text, over its ring and marks where it has any. */
export function WeekDays(props: WeekDaysProps): ReactElement {
  const { days, agenda, month, today, chosen, inTabOrder, labelOf, onChoose } = props;
  const styles = useStyles();
  return (
    <>
      {days.map((day, column) => (
        // Keyed by place, so that another month reuses these views.
        <Fragment key={column}>
          {(day === chosen || day === today) && (
            <View style={[styles.ring, columns[column], day === chosen && styles.filled]} />
          )}
          <DayMarks agenda={agenda(day)} style={[styles.marks, columns[column]]} />
          <Text
            role="button"
            {...(!inTabOrder && { tabIndex: -1 })}
            aria-label={labelOf(day)}
            aria-pressed={day === chosen}
            maxFontSizeMultiplier={1.15}
            onPress={() => onChoose(day)}
            style={[styles.day, !day.startsWith(month) && styles.outside, day === chosen && styles.chosen]}
          >
            {Number(day.slice(8))}
          </Text>
        </Fragment>
      ))}
    </>
  );
}
