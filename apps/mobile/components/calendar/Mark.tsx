import type { EventType, HomeAway } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { fonts } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";

export type MarkKind = EventType | HomeAway | "cancelled" | "birthday";

const useStyles = makeStyles(({ colors }) => ({
  training: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.accent },
  other: { width: 7, height: 7, borderWidth: 1.5, borderColor: colors.text, transform: [{ rotate: "45deg" }] },
  cancelled: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 14, color: colors.danger },
  badge: {
    width: 16,
    borderRadius: 5,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.text,
    fontFamily: fonts.bold,
    fontSize: 10,
    lineHeight: 12,
    textAlign: "center",
    color: colors.text,
  },
  filled: { backgroundColor: colors.text, color: colors.card },
}));

export function markOfEvent({ type, status, homeAway }: CalendarEvent): MarkKind {
  return status === "cancelled" ? "cancelled" : (type === "match" && homeAway) || type;
}

/** Each kind has a shape or letter of its own, so that colour is never the only signal. */
export function Mark({ kind }: { kind: MarkKind }): ReactElement {
  const styles = useStyles();
  if (kind === "training" || kind === "other") return <View style={styles[kind]} />;
  if (kind === "birthday") return <Icon name="gift" size={12} color="warning" />;
  const isCross = kind === "cancelled";
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={isCross ? styles.cancelled : [styles.badge, kind !== "away" && styles.filled]}
    >
      {isCross ? "×" : i18n.t(`calendar.marks.${kind}`)}
    </Text>
  );
}
