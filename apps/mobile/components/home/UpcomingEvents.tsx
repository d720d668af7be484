import { addYears } from "@coach/domain";
import { eventsBetween } from "@coach/domain/calendar";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useTeam";
import { openTab } from "@/navigation/actions";
import { NextEventCard } from "./NextEventCard";

/** The next event, the next match and the next training. Today's stay all day. */
export function UpcomingEvents(): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const shown = useMemo(() => {
    const ahead = eventsBetween(records, { start: today, end: addYears(today, 1) }).filter(
      ({ status }) => status !== "cancelled",
    );
    const match = ahead.find(({ type }) => type === "match" || type === "tournament");
    const training = ahead.find(({ type }) => type === "training");
    return ahead.filter((event, index) => index === 0 || event === match || event === training);
  }, [records, today]);

  if (shown.length > 0)
    return (
      <>
        {shown.map((event) => (
          <NextEventCard key={event.id} event={event} />
        ))}
      </>
    );
  return (
    <Card>
      <Text variant="heading">{t("home.noEvents.title")}</Text>
      <Button
        variant="soft"
        icon="calendar-outline"
        label={t("home.noEvents.action")}
        onPress={() => openTab("Calendar")}
      />
    </Card>
  );
}
