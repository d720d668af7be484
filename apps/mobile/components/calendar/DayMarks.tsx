import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { DayAgenda } from "@/hooks/calendar/useAgenda";
import { Mark, type MarkKind, markOfEvent } from "./Mark";

const MOST_MARKS = 3;

const styles = StyleSheet.create({
  marks: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 2, height: 15 },
});

interface DayMarksProps {
  agenda: DayAgenda;
  style?: StyleProp<ViewStyle>;
}

/** The day's button says them in words. */
export function DayMarks({ agenda: { events, birthdays }, style }: DayMarksProps): ReactElement | null {
  if (events.length + birthdays.length === 0) return null;
  const kinds = new Set<MarkKind>(events.map(markOfEvent));
  if (birthdays.length > 0) kinds.add("birthday");
  // A day with too many kinds for its cell drops the plainest first.
  for (const kind of ["other", "cancelled", "birthday"] as const) if (kinds.size > MOST_MARKS) kinds.delete(kind);
  return (
    <View aria-hidden style={[styles.marks, style]}>
      {[...kinds].slice(0, MOST_MARKS).map((kind) => (
        <Mark key={kind} kind={kind} />
      ))}
    </View>
  );
}
