import { addDays, type Day, type DayRange, isWithin, type TeamRecords } from "@coach/domain";
import { bandsIn, daysOf } from "@coach/domain/calendar";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { bandStyle } from "@/components/calendar/bandStyle";
import type { Agenda } from "@/hooks/calendar/useAgenda";
import { makeStyles } from "@/hooks/useTheme";
import type { Format } from "@/lib/format";
import { i18n } from "@/lib/i18n";
import { agendaLabels } from "@/services/calendar/eventTexts";
import { ROW_HEIGHT } from "./shape";
import { WeekBands } from "./WeekBands";
import { WeekDays } from "./WeekDays";

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", height: ROW_HEIGHT },
  marked: { top: 0, bottom: 2, opacity: 0.3, backgroundColor: colors.accent },
}));

interface WeekRowProps {
  start: Day;
  month: string;
  records: TeamRecords;
  agenda: Agenda;
  format: Format;
  today: Day;
  /** Only in the row that has it, so that a tap redraws no other. */
  chosen?: Day;
  /** The days under a drag. */
  marked?: DayRange;
  inTabOrder: boolean;
  onChoose(day: Day): void;
}

export const WeekRow = memo(function WeekRow({ start, records, format, marked, ...days }: WeekRowProps): ReactElement {
  const styles = useStyles();
  const week = { start, end: addDays(start, 6) };
  const periods = bandsIn(Object.values(records.focusPeriod), week);
  const breaks = bandsIn(Object.values(records.break), week);
  const [markedBand] = marked ? bandsIn([{ id: "", ...marked }], week) : [];
  const names = [
    ...periods.map((band) => ({ band, name: i18n.t(`common.focus.${band.span.focus}`) })),
    ...breaks.map((band) => ({ band, name: band.span.name })),
  ];
  const labelOf = (day: Day): string => {
    const within = names.filter(({ band }) => isWithin(day, band)).map(({ name }) => name);
    return [format.day(day, "long"), ...agendaLabels(days.agenda(day)), ...within].join(", ");
  };
  return (
    <View style={styles.row}>
      <WeekBands periods={periods} breaks={breaks} />
      {markedBand && <View testID="marked-days" style={[styles.marked, bandStyle(markedBand, 7)]} />}
      <WeekDays {...days} days={daysOf(week)} labelOf={labelOf} />
    </View>
  );
});
