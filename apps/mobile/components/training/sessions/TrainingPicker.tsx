import { addDays } from "@coach/domain";
import type { CalendarEvent } from "@coach/domain/calendar";
import { isNearMatch, trainingsBetween } from "@coach/domain/training";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { useRecords, useTeam } from "@/hooks/useTeam";

const DAYS_AHEAD = 60;
const MOST_SHOWN = 8;

interface TrainingPickerProps {
  /** The session has an interval block, so days near a match get a warning. */
  intervals: boolean;
  /** With no event, the coach wants a new training today. */
  onPick(event?: CalendarEvent): void;
  onClose(): void;
}

export function TrainingPicker({ intervals, onPick, onClose }: TrainingPickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const records = useRecords();
  const today = useToday();
  const trainings = trainingsBetween(records, today, addDays(today, DAYS_AHEAD)).slice(0, MOST_SHOWN);
  const warning = (day: string, time?: string): string | undefined =>
    intervals && isNearMatch(records, team, day, time) ? t("sessions.generator.nearMatch") : undefined;
  return (
    <Sheet open title={t("sessions.generator.saveTo")} onClose={onClose}>
      <View>
        {trainings.map((event) => (
          <ListRow
            key={event.id}
            icon="calendar-outline"
            title={format.day(event.day, "long")}
            subtitle={[
              event.time && format.time(event.time),
              event.title,
              records.session[event.id] && t("sessions.generator.replaces"),
              warning(event.day, event.time),
            ]
              .filter(Boolean)
              .join(" · ")}
            onPress={() => onPick(event)}
          />
        ))}
        <ListRow
          icon="add"
          title={t("sessions.generator.newTraining")}
          subtitle={warning(today)}
          onPress={() => onPick()}
        />
      </View>
    </Sheet>
  );
}
