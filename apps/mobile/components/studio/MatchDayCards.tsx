import type { CalendarEvent } from "@coach/domain/calendar";
import { lineupOf, startersIn } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useCanEdit, useRecords } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";
import { joinFacts } from "@/services/calendar/eventTexts";
import { LiveScoreRow } from "./live/LiveScoreRow";
import { MatchGraphicButton } from "./MatchGraphicButton";

export function MatchDayCards({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const lineup = lineupOf(useRecords(), event);
  const placed = startersIn(lineup);
  const progress = t("lineup.placed", { placed, places: lineup.starters.length });
  return (
    <>
      <MatchGraphicButton event={event} editable />
      {useCanEdit() && event.status !== "cancelled" && (
        <Card list>
          <ListRow
            icon="shirt-outline"
            title={t("lineup.title")}
            subtitle={placed > 0 ? joinFacts([lineup.formation.name, progress]) : t("lineup.notSet")}
            onPress={() => navigationRef.navigate("Lineup", { eventId: event.id })}
          />
          <LiveScoreRow event={event} />
        </Card>
      )}
    </>
  );
}
