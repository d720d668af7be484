import type { CalendarEvent } from "@coach/domain/calendar";
import { matchState } from "@coach/domain/match";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useSource } from "@/hooks/studio/useSource";
import { useTeam } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";
import { eventName, joinFacts } from "@/services/calendar/eventTexts";
import { phaseText } from "./phase";
import { scoreText, sidesOf } from "./sides";

/** With `named` it says which match it is. */
export function LiveScoreRow({ event, named }: { event: CalendarEvent; named?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { team, records, instant } = useSource(useTeam());
  const { whistle, score } = matchState(records, event);
  const state = whistle ? phaseText(records, event, instant) : !named && t("lineup.live.invitation");
  return (
    <ListRow
      icon="football-outline"
      title={t("lineup.live.title")}
      subtitle={joinFacts([named && eventName(event), state])}
      trailing={
        whistle && (
          <Text variant="stat" style={{ flexShrink: 0 }}>
            {scoreText(sidesOf(team, records, event), score)}
          </Text>
        )
      }
      onPress={() => navigationRef.navigate("LiveScore", { eventId: event.id })}
    />
  );
}
