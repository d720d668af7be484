import { type Day, type DayRange, isWithin } from "@coach/domain";
import { bandsIn, type CalendarEvent, type PlannedPeriod } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View, type ViewStyle } from "react-native";
import { bandStyle } from "@/components/calendar/bandStyle";
import { Hatch } from "@/components/calendar/Hatch";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFormat } from "@/hooks/useFormat";
import { makeStyles, useTheme } from "@/hooks/useTheme";

export const LABEL_WIDTH = 38;
const LONGEST_MONTH = 31;
const BAND_HEIGHT = 24;
/** A band of fewer days has no room for a name. */
const DAYS_FOR_NAME = 4;

export const useSeasonStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", minHeight: 0 },
  month: { width: LABEL_WIDTH, lineHeight: BAND_HEIGHT },
  days: { flex: 1, height: BAND_HEIGHT + 11 },
  track: { height: BAND_HEIGHT, borderRadius: 6, backgroundColor: colors.inset },
  band: { top: 0, height: BAND_HEIGHT, justifyContent: "center", alignItems: "flex-start", paddingLeft: 6 },
  pause: { backgroundColor: colors.card },
  pauseName: { maxWidth: "100%", paddingHorizontal: 3, borderRadius: 4, backgroundColor: colors.card },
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
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useSeasonStyles();
  const { focus } = useTheme();
  const periods = bandsIn(spans.periods, month);
  const breaks = bandsIn(spans.breaks, month);
  const matches = spans.matches.filter(({ day }) => isWithin(day, month));
  const isNow = isWithin(today, month);
  const at = (day: Day): ViewStyle => ({ left: shareOfMonth(Number(day.slice(8)) - 0.5) });
  const nameProps = { variant: "badge", numberOfLines: 1, allowFontScaling: false } as const;

  const content = (
    <>
      <Text variant="label" color={isNow ? "accent" : "secondary"} allowFontScaling={false} style={styles.month}>
        {format.day(month.start, "monthShort")}
      </Text>
      <View style={styles.days}>
        <View style={[styles.track, { width: shareOfMonth(Number(month.end.slice(8))) }]} />
        {periods.map((band) => (
          <View
            key={band.start}
            style={[styles.band, bandStyle(band, LONGEST_MONTH, 8), { backgroundColor: focus[band.span.focus] }]}
          >
            <Text {...nameProps} color="onFocus" style={{ maxWidth: "100%" }}>
              {band.length >= DAYS_FOR_NAME ? t(`common.focus.${band.span.focus}`) : ""}
            </Text>
          </View>
        ))}
        {breaks.map((band) => (
          <View key={band.start} style={[styles.band, styles.pause, bandStyle(band, LONGEST_MONTH, 8)]}>
            <Hatch />
            {band.length > DAYS_FOR_NAME && (
              <Text {...nameProps} style={styles.pauseName}>
                {band.length > 9 ? band.span.name : t("calendar.break.title")}
              </Text>
            )}
          </View>
        ))}
        {matches.map(({ id, day }) => (
          <View key={id} style={[styles.onDay, styles.match, at(day)]} />
        ))}
        {isNow && <View style={[styles.onDay, styles.todayOnDay, styles.today, at(today)]} />}
      </View>
    </>
  );
  if (!onOpen) return <View style={styles.row}>{content}</View>;

  const label = [
    format.day(month.start, "monthYear"),
    ...periods.map(({ span }) => t(`common.focus.${span.focus}`)),
    ...breaks.map(({ span }) => span.name),
    t("calendar.matches", { count: matches.length }),
  ];
  return (
    <Touchable
      aria-label={label.join(", ")}
      onPress={() => onOpen(isNow ? today : month.start)}
      style={{ flexDirection: "row", paddingTop: 6 }}
    >
      {content}
    </Touchable>
  );
}
