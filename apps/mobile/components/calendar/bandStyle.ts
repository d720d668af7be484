import { FOCUS_AREAS, type Focus } from "@coach/domain";
import type { Band } from "@coach/domain/calendar";
import { type StyleProp, StyleSheet, type TextStyle, type ViewStyle } from "react-native";
import { makeStyles } from "@/hooks/useTheme";

const RADIUS = 8;

const styles = StyleSheet.create({
  band: { position: "absolute", overflow: "hidden" },
  opens: { marginLeft: 1, borderTopLeftRadius: RADIUS, borderBottomLeftRadius: RADIUS },
  closes: { marginRight: 1, borderTopRightRadius: RADIUS, borderBottomRightRadius: RADIUS },
});

/** Places a band in a row of `days` days. It is rounded only where its period or break begins or ends. */
export function bandStyle(
  { offset, length, opens, closes }: Band<unknown>,
  days: number,
): StyleProp<TextStyle & ViewStyle> {
  return [
    styles.band,
    opens && styles.opens,
    closes && styles.closes,
    { left: `${(offset / days) * 100}%`, right: `${((days - offset - length) / days) * 100}%` },
  ];
}

export const useFocusFills = makeStyles(({ focus }) => fills(focus));
export const useSoftFocusFills = makeStyles(({ focusSoft }) => fills(focusSoft));

function fills(colors: Record<Focus, string>): Record<Focus, { backgroundColor: string }> {
  const entries = FOCUS_AREAS.map((focus) => [focus, { backgroundColor: colors[focus] }]);
  return Object.fromEntries(entries);
}
