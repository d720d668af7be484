import type { TeamRecords } from "@coach/domain";
import { type Birthday, type CalendarEvent, keepEvent } from "@coach/domain/calendar";
import { fullName } from "@coach/domain/squad";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useFormat } from "@/hooks/useFormat";
import { useCanEdit } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";
import { eventName, eventTimes, joinFacts } from "@/services/calendar/eventTexts";
import { save } from "@/store/save";

interface DayExtrasProps {
  birthdays: Birthday[];
  /** Trainings that a break pauses, which the coach may keep. */
  paused: CalendarEvent[];
  records: TeamRecords;
}

/** What a day holds beside its events. */
export function DayExtras({ birthdays, paused, records }: DayExtrasProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const canEdit = useCanEdit();
  const keepButton = (event: CalendarEvent): ReactElement => (
    <Button
      size="small"
      variant="soft"
      label={t("calendar.event.keep")}
      onPress={() => save(keepEvent(records, event), { undoable: t("calendar.event.kept") })}
    />
  );
  return (
    <Card list style={{ borderRadius: 20, paddingHorizontal: 12, paddingVertical: 0 }}>
      {birthdays.map(({ player, age }) => (
        <ListRow
          key={player.id}
          icon="gift-outline"
          title={fullName(player)}
          subtitle={t("calendar.turns", { age })}
          onPress={() => navigationRef.navigate("Graphic", { type: "birthday", playerId: player.id })}
        />
      ))}
      {paused.map((event) => (
        <ListRow
          key={event.id}
          title={eventName(event)}
          subtitle={joinFacts([eventTimes(event, format), t("calendar.event.paused")])}
          trailing={canEdit && keepButton(event)}
        />
      ))}
    </Card>
  );
}
