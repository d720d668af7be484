import { daysBetween, opponentId } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MatchGraphicButton } from "@/components/studio/MatchGraphicButton";
import { Crest } from "@/components/team/Crest";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useEventState } from "@/hooks/calendar/useEventState";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useRecords } from "@/hooks/useTeam";
import { openEvent } from "@/navigation/actions";

export function NextEventCard({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const state = useEventState(event, records);
  const days = daysBetween(useToday(), event.day);
  const when = days === 0 ? t("home.today") : days === 1 ? t("home.tomorrow") : t("home.inDays", { count: days });
  const pill = state ?? (event.homeAway && { tone: "accent" as const, label: t(`common.homeAway.${event.homeAway}`) });
  const facts = [
    format.day(event.day),
    event.time && format.time(event.time),
    event.meetTime ? t("home.meet", { time: format.time(event.meetTime) }) : event.place,
  ];
  return (
    <Card>
      <Touchable onPress={() => openEvent(event)} style={{ gap: 8 }}>
        <Row spread wrap gap={6}>
          <Eyebrow label={`${t(`home.next.${event.type}`)} · ${when}`} />
          {pill && <Pill {...pill} />}
        </Row>
        <Row>
          {event.opponent ? (
            <Crest club={records.opponent[opponentId(event.opponent)] ?? { name: event.opponent }} size={56} />
          ) : null}
          <Stack gap={2} grow>
            <Text variant="heading">{event.opponent || event.title || t(`common.eventType.${event.type}`)}</Text>
            <Text variant="small" color="secondary">
              {facts.filter(Boolean).join(" · ")}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Row>
      </Touchable>
      {(event.type === "match" || event.type === "tournament") && <MatchGraphicButton event={event} />}
    </Card>
  );
}
