import type { CalendarEvent } from "@coach/domain/calendar";
import { matchState } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { useRecords } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";
import { joinFacts } from "@/services/calendar/eventTexts";

export function LiveScoreRow({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const { whistle, score } = matchState(useRecords(), event);
  return (
    <ListRow
      icon="football-outline"
      title={t("lineup.live.title")}
      subtitle={
        whistle
          ? joinFacts([t(`lineup.live.phases.${whistle}`), t("calendar.score.pair", score)])
          : t("lineup.live.invitation")
      }
      onPress={() => navigationRef.navigate("LiveScore", { eventId: event.id })}
    />
  );
}
