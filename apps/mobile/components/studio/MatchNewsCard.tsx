import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { scoreState } from "@/hooks/calendar/useEventState";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useRecords } from "@/hooks/useTeam";
import { openEvent } from "@/navigation/actions";
import { cancelledText, eventName, joinFacts } from "@/services/calendar/eventTexts";
import { MatchGraphicButton } from "./MatchGraphicButton";

/** A match with something to post that is not the next one: played, called off, or the day's second. */
export function MatchNewsCard({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const result = useRecords().result[event.id];
  const today = useToday();
  const heading = event.day < today ? t("studio.lastMatch") : t(`common.eventType.${event.type}`);
  return (
    <Card>
      <Touchable onPress={() => openEvent(event)} style={{ gap: 4 }}>
        <Row spread>
          <Eyebrow label={joinFacts([heading, format.day(event.day, "weekday")])} />
          {event.status === "cancelled" ? (
            <Pill tone="danger" label={cancelledText(event)} />
          ) : (
            result && <Pill {...scoreState(result)} />
          )}
        </Row>
        <Text variant="heading">{eventName(event)}</Text>
      </Touchable>
      <MatchGraphicButton event={event} variant="soft" />
    </Card>
  );
}
