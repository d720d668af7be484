import { type Band, type Break, type FocusPeriod, focusWeek, rangesOverlap } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { bandStyle, useFocusFills, useSoftFocusFills } from "@/components/calendar/bandStyle";
import { Hatch } from "@/components/calendar/Hatch";
import { fonts } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";
import { joinFacts } from "@/services/calendar/eventTexts";
import { STRIP_HEIGHT } from "./shape";

const useStyles = makeStyles(({ colors }) => ({
  band: { top: 0, bottom: 2 },
  strip: { fontFamily: fonts.bold, fontSize: 11, lineHeight: STRIP_HEIGHT, paddingLeft: 8, color: colors.onFocus },
  pauseStrip: { backgroundColor: colors.border, color: colors.text },
  underFocus: { top: STRIP_HEIGHT, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
}));

/** A band of fewer days has room for its name alone. */
const DAYS_FOR_WEEK_COUNT = 4;

interface WeekBandsProps {
  periods: Band<FocusPeriod>[];
  breaks: Band<Break>[];
}

/** The labelled bands behind one row of days. */
export function WeekBands({ periods, breaks }: WeekBandsProps): ReactElement {
  const styles = useStyles();
  const [fills, softFills] = [useFocusFills(), useSoftFocusFills()];
  const stripProps = { "aria-hidden": true, allowFontScaling: false, numberOfLines: 1 };
  const periodViews = periods.map((band, index) => {
    const { focus } = band.span;
    const count = band.length >= DAYS_FOR_WEEK_COUNT && i18n.t("calendar.focus.week", focusWeek(band.span, band.end));
    return (
      // Keyed by place, so that the next month reuses these views.
      <View key={index} style={[styles.band, bandStyle(band, 7), softFills[focus]]}>
        <Text {...stripProps} testID="band" style={[styles.strip, fills[focus]]}>
          {joinFacts([i18n.t(`common.focus.${focus}`), count])}
        </Text>
      </View>
    );
  });
  const breakViews = breaks.map((band) => {
    // A focus period keeps its strip through a break, which then shows as stripes alone.
    const isUnderFocus = periods.some((period) => rangesOverlap(period, band));
    return (
      <View key={band.offset} style={[styles.band, bandStyle(band, 7), isUnderFocus && styles.underFocus]}>
        <Hatch />
        {!isUnderFocus && (
          <Text {...stripProps} testID="band" style={[styles.strip, styles.pauseStrip]}>
            {band.span.name || i18n.t("calendar.break.title")}
          </Text>
        )}
      </View>
    );
  });
  return (
    <>
      {periodViews}
      {breakViews}
    </>
  );
}
