import type { Day } from "@coach/domain";
import { memo, type ReactElement } from "react";
import { Pressable, Text } from "react-native";
import { DayMarks } from "@/components/calendar/DayMarks";
import { fonts } from "@/constants/theme";
import type { DayAgenda } from "@/hooks/calendar/useAgenda";
import { makeStyles } from "@/hooks/useTheme";
import { ROW_HEIGHT, STRIP_HEIGHT } from "./shape";

const useStyles = makeStyles(({ colors }) => ({
  cell: { flex: 1, height: ROW_HEIGHT, alignItems: "center", paddingTop: STRIP_HEIGHT + 1, gap: 1 },
  pressed: { opacity: 0.5 },
  number: {
    width: 30,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: "transparent",
    overflow: "hidden",
    fontFamily: fonts.bold,
    fontSize: 15,
    lineHeight: 21,
    textAlign: "center",
    color: colors.text,
  },
  outside: { fontFamily: fonts.regular, color: colors.secondary },
  today: { borderColor: colors.accent },
  chosen: { backgroundColor: colors.accent, color: colors.onAccent },
}));

interface DayCellProps {
  day: Day;
  label: string;
  agenda: DayAgenda;
  isOutside: boolean;
  isToday: boolean;
  isChosen: boolean;
  inTabOrder: boolean;
  onChoose(day: Day): void;
}

/** Plain views and not the kit's, since a month draws 42 of these at once. */
export const DayCell = memo(function DayCell(props: DayCellProps): ReactElement {
  const { day, label, agenda, isOutside, isToday, isChosen, inTabOrder, onChoose } = props;
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      tabIndex={inTabOrder ? 0 : -1}
      aria-label={label}
      aria-pressed={isChosen}
      onPress={() => onChoose(day)}
      style={({ pressed }) => (pressed ? [styles.cell, styles.pressed] : styles.cell)}
    >
      <Text
        maxFontSizeMultiplier={1.15}
        style={[styles.number, isOutside && styles.outside, isToday && styles.today, isChosen && styles.chosen]}
      >
        {Number(day.slice(8))}
      </Text>
      <DayMarks agenda={agenda} />
    </Pressable>
  );
});
