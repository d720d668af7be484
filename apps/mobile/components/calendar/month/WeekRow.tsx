import { type Day, type DayRange, isWithin, type TeamRecords } from "@coach/domain";
import { bandsIn, daysOf } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { View } from "react-native";
import { bandStyle } from "@/components/calendar/bandStyle";
import type { Agenda } from "@/hooks/calendar/useAgenda";
import { makeStyles } from "@/hooks/useTheme";
import type { Format } from "@/lib/format";
import { i18n } from "@/lib/i18n";
import { agendaLabels } from "@/services/calendar/eventTexts";
import { DayCell } from "./DayCell";
import { ROW_HEIGHT } from "./shape";
import { WeekBands } from "./WeekBands";

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", height: ROW_HEIGHT },
  marked: { top: 0, bottom: 2, opacity: 0.3, backgroundColor: colors.accent },
}));

interface WeekRowProps {
  week: DayRange;
  records: TeamRecords;
  agenda: Agenda;
  format: Format;
  today: Day;
  chosen: Day;
  /** The days under a drag. */
  marked?: DayRange;
  inTabOrder: boolean;
  onChoose(day: Day): void;
}

export function WeekRow({
  week,
  records,
  agenda,
  format,
  today,
  chosen,
  marked,
  inTabOrder,
  onChoose,
}: WeekRowProps): ReactElement {
  const styles = useStyles();
  const periods = bandsIn(Object.values(records.focusPeriod), week);
  const breaks = bandsIn(Object.values(records.break), week);
  const [markedBand] = marked ? bandsIn([{ id: "", ...marked }], week) : [];
  const names = [
    ...periods.map((band) => ({ band, name: i18n.t(`common.focus.${band.span.focus}`) })),
    ...breaks.map((band) => ({ band, name: band.span.name })),
  ];
  const month = chosen.slice(0, 7);
  return (
    <View style={styles.row}>
      <WeekBands periods={periods} breaks={breaks} />
      {markedBand && <View testID="marked-days" style={[styles.marked, bandStyle(markedBand, 7, 8)]} />}
      {daysOf(week).map((day, column) => {
        const within = names.filter(({ band }) => isWithin(day, band)).map(({ name }) => name);
        return (
          <DayCell
            // Keyed by place, so that the next month reuses these views.
            key={column}
            day={day}
            label={[format.day(day, "long"), ...agendaLabels(agenda(day)), ...within].join(", ")}
            agenda={agenda(day)}
            isOutside={!day.startsWith(month)}
            isToday={day === today}
            isChosen={day === chosen}
            inTabOrder={inTabOrder}
            onChoose={onChoose}
          />
        );
      })}
    </View>
  );
}
