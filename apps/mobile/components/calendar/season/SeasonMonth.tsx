import { type Day, type DayRange, isWithin } from "@coach/domain";
import { bandsIn, type CalendarEvent, type PlannedPeriod } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet, Text, View, type ViewStyle } from "react-native";
import { bandStyle, useFocusFills } from "@/components/calendar/bandStyle";
import { Hatch } from "@/components/calendar/Hatch";
import { Touchable } from "@/components/ui/Touchable";
import { fonts, layout } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { makeStyles } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";

export const LABEL_WIDTH = 38;
const LONGEST_MONTH = 31;
const BAND_HEIGHT = 24;
const ROW_HEIGHT = BAND_HEIGHT + 11;
/** A band of fewer days has no room for a name. */
const DAYS_FOR_NAME = 4;

export const useSeasonStyles = makeStyles(({ colors }) => ({
  row: { height: ROW_HEIGHT, marginLeft: LABEL_WIDTH },
  roomy: { paddingVertical: (layout.target - ROW_HEIGHT) / 2 },
  month: { position: "absolute", left: -LABEL_WIDTH, fontFamily: fonts.medium, fontSize: 14, color: colors.secondary },
  now: { color: colors.accent },
  line: { lineHeight: BAND_HEIGHT },
  track: { height: BAND_HEIGHT, borderRadius: 6, backgroundColor: colors.inset },
  band: { top: 0, height: BAND_HEIGHT, paddingLeft: 6 },
  name: { fontFamily: fonts.bold, fontSize: 12, color: colors.onFocus },
  pause: { justifyContent: "center", alignItems: "flex-start", backgroundColor: colors.card },
  pauseName: {
    maxWidth: "100%",
    paddingHorizontal: 3,
    borderRadius: 4,
    color: colors.text,
    backgroundColor: colors.card,
  },
  onDay: { position: "absolute", top: BAND_HEIGHT + 2, marginLeft: -2 },
  match: { width: 4, height: 8, borderRadius: 2, backgroundColor: colors.text },
  todayOnDay: { top: BAND_HEIGHT - 5, marginLeft: -6 },
  today: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));

export interface SeasonSpans {
  periods: (PlannedPeriod & { id: string })[];
  breaks: (DayRange & { id: string; name: string })[];
  matches: CalendarEvent[];
}

export function shareOfMonth(days: number): DimensionValue {
  return `${(days / LONGEST_MONTH) * 100}%`;
}

interface SeasonMonthProps extends SeasonSpans {
  month: DayRange;
  today: Day;
  onOpen?(day: Day): void;
}

/** One month of the season as a line of bands, with a tick for each match. */
export function SeasonMonth({ month, today, onOpen, ...spans }: SeasonMonthProps): ReactElement {
  const format = useFormat();
  const styles = useSeasonStyles();
  const fills = useFocusFills();
  const periods = bandsIn(spans.periods, month);
  const breaks = bandsIn(spans.breaks, month);
  const matches = spans.matches.filter(({ day }) => isWithin(day, month));
  const isNow = isWithin(today, month);
  const at = (day: Day): ViewStyle => ({ left: shareOfMonth(Number(day.slice(8)) - 0.5) });
  const nameProps = { numberOfLines: 1, allowFontScaling: false };

  const chart = (
    <View aria-hidden={Boolean(onOpen)} style={styles.row}>
      <Text allowFontScaling={false} style={[styles.month, styles.line, isNow && styles.now]}>
        {format.day(month.start, "monthShort")}
      </Text>
      <View style={[styles.track, { width: shareOfMonth(Number(month.end.slice(8))) }]} />
      {periods.map((band) => (
        <Text
          key={band.start}
          {...nameProps}
          style={[styles.band, styles.name, styles.line, fills[band.span.focus], bandStyle(band, LONGEST_MONTH)]}
        >
          {band.length >= DAYS_FOR_NAME ? i18n.t(`common.focus.${band.span.focus}`) : ""}
        </Text>
      ))}
      {breaks.map((band) => (
        <View key={band.start} style={[styles.band, styles.pause, bandStyle(band, LONGEST_MONTH)]}>
          <Hatch />
          {band.length > DAYS_FOR_NAME && (
            <Text {...nameProps} style={[styles.name, styles.pauseName]}>
              {band.length > 9 ? band.span.name : i18n.t("calendar.break.title")}
            </Text>
          )}
        </View>
      ))}
      {matches.map(({ id, day }) => (
        <View key={id} style={[styles.onDay, styles.match, at(day)]} />
      ))}
      {isNow && <View style={[styles.onDay, styles.todayOnDay, styles.today, at(today)]} />}
    </View>
  );
  if (!onOpen) return chart;

  const label = [
    format.day(month.start, "monthYear"),
    ...periods.map(({ span }) => i18n.t(`common.focus.${span.focus}`)),
    ...breaks.map(({ span }) => span.name),
    i18n.t("calendar.matches", { count: matches.length }),
  ];
  return (
    <View style={styles.roomy}>
      {chart}
      <Touchable
        aria-label={label.join(", ")}
        onPress={() => onOpen(isNow ? today : month.start)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
