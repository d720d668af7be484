import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EventHeader } from "@/components/calendar/EventHeader";
import { SavedAnswers } from "@/components/online/SavedAnswers";
import { MatchDayCards } from "@/components/studio/MatchDayCards";
import { AttendanceChecklist } from "@/components/team/AttendanceChecklist";
import { OpponentAnalysis } from "@/components/training/matchPlan/OpponentAnalysis";
import { ScoutingNotes } from "@/components/training/matchPlan/ScoutingNotes";
import { TacticCards } from "@/components/training/matchPlan/TacticCards";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Gone } from "@/components/ui/Gone";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useEvent } from "@/hooks/useEvent";
import { useCanEdit } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";

export function MatchPlanScreen({ route, navigation }: ScreenProps<"MatchPlan">): ReactElement {
  const { t } = useTranslation();
  const event = useEvent(route.params.eventId);
  // A view-only member is sent no notes.
  const canEdit = useCanEdit();
  if (!event) return <Gone />;
  return (
    <Screen key={event.id} title={t("match.title")}>
      <EventHeader event={event} />
      <MatchDayCards event={event} />
      <SectionTitle title={t("match.tactics")} />
      <TacticCards />
      {canEdit && (
        <>
          <SectionTitle title={t("match.opponent")} />
          <OpponentAnalysis event={event} />
          {event.opponent ? (
            <ScoutingNotes opponent={event.opponent} />
          ) : (
            <Banner text={t("match.scouting.needsOpponent")} />
          )}
        </>
      )}
      <Button
        icon="sparkles"
        label={t("match.askAi")}
        onPress={() => navigation.navigate("Assistant", { eventId: event.id })}
      />
      <SavedAnswers event={event} />
      <AttendanceChecklist event={event} />
    </Screen>
  );
}
