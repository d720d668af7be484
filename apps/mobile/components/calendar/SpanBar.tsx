import type { Day } from "@coach/domain";
import type { Break, FocusPeriod } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { layout } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useLargeText } from "@/hooks/useLargeText";
import { useCanEdit } from "@/hooks/useTeam";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";
import { navigationRef } from "@/navigation/actions";
import { focusWeekText, joinFacts, spanText } from "@/services/calendar/eventTexts";

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 16, overflow: "hidden" },
  stacked: { flexDirection: "column", alignItems: "stretch", gap: 0, paddingBottom: 8 },
  rounded: { borderRadius: layout.innerRadius },
  pause: { backgroundColor: colors.inset },
  name: { flexGrow: 1, paddingVertical: 6 },
}));

interface SpanBarProps {
  span: FocusPeriod | Break;
  /** The day that "week 2 of 4" counts to. Without one, the bar names both ends. */
  day?: Day;
  /** Square, for the foot of a card. */
  flush?: boolean;
}

/** A focus period or a break as a bar that opens it. */
export function SpanBar({ span, day, flush }: SpanBarProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  const theme = useTheme();
  const canEdit = useCanEdit();
  // At the foot of the week strip it stays in place, so it must leave the cards their room.
  const stacked = useLargeText() && !flush;
  const limit = flush ? 1.15 : undefined;
  const isFocus = "focus" in span;
  const ink = isFocus ? "onFocus" : "text";
  const name = isFocus
    ? joinFacts([i18n.t(`common.focus.${span.focus}`), day && focusWeekText(span, day)])
    : span.name || i18n.t("calendar.break.title");
  const open = (): void => {
    if (isFocus) navigationRef.navigate("FocusPeriod", { periodId: span.id });
    else if (canEdit) navigationRef.navigate("BreakForm", { breakId: span.id });
  };
  return (
    <Touchable
      onPress={open}
      style={[
        styles.bar,
        stacked && styles.stacked,
        !flush && styles.rounded,
        isFocus ? { backgroundColor: theme.focus[span.focus] } : styles.pause,
      ]}
    >
      {!stacked && <Icon name={isFocus ? "locate" : "pause"} size={16} color={ink} />}
      <Text variant="label" color={ink} maxFontSizeMultiplier={limit} style={styles.name}>
        {name}
      </Text>
      <Text variant="badge" color={ink} maxFontSizeMultiplier={limit} style={{ flexShrink: 0 }}>
        {day ? i18n.t("calendar.event.until", { day: format.day(span.end, "dayMonth") }) : spanText(span, format)}
      </Text>
    </Touchable>
  );
}
