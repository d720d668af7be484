import type { TeamRecords } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useEventState } from "@/hooks/calendar/useEventState";
import { useFormat } from "@/hooks/useFormat";
import { i18n } from "@/lib/i18n";
import { eventName, eventTimes, joinFacts, meetingText } from "@/services/calendar/eventTexts";

const styles = StyleSheet.create({
  struck: { textDecorationLine: "line-through" },
  // Wide enough for a name, so that a long pill drops to the next line before the name is squeezed.
  texts: { flexGrow: 1, flexBasis: 128 },
});

interface EventSummaryProps {
  event: CalendarEvent;
  records: TeamRecords;
  /** For a list that spans days and has no headings for them. */
  dateStyle?: "short" | "date";
}

/** An event's name and facts, with the pill that says how it stands. */
export function EventSummary({ event, records, dateStyle }: EventSummaryProps): ReactElement {
  const format = useFormat();
  const state = useEventState(event, records);
  const isCancelled = event.status === "cancelled";
  const struck = isCancelled && styles.struck;
  const when = joinFacts([dateStyle && format.day(event.day, dateStyle), eventTimes(event, format)]);
  const rest = isCancelled ? event.cancelReason : joinFacts([meetingText(event, format), event.place]);
  const side = event.type === "match" && event.homeAway && i18n.t(`common.homeAway.${event.homeAway}`);
  return (
    <Row gap={6} wrap>
      <Stack gap={2} style={styles.texts}>
        <Text variant="cardTitle" color={isCancelled ? "secondary" : "text"} style={struck}>
          {eventName(event)}
        </Text>
        <Text variant="small" color="secondary">
          <Text variant="small" color="secondary" style={struck}>
            {when}
          </Text>
          {rest ? ` · ${rest}` : ""}
        </Text>
      </Stack>
      {state ? <Pill {...state} /> : side && <Pill label={side} />}
    </Row>
  );
}
