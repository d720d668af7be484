import { squadOn } from "@coach/domain/squad";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/club/Note";
import { ScheduleButton } from "@/components/club/overview/ScheduleButton";
import { SquadCard } from "@/components/club/overview/SquadCard";
import { TeamFigures } from "@/components/club/overview/TeamFigures";
import { Card } from "@/components/ui/Card";
import { Gone } from "@/components/ui/Gone";
import { ListRow } from "@/components/ui/ListRow";
import { PremiumGate } from "@/components/ui/PremiumGate";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useToday } from "@/hooks/useClock";
import { usePremium } from "@/hooks/usePremium";
import { useRecords, useTeam } from "@/hooks/useTeam";
import { goHome } from "@/navigation/actions";
import type { ScreenProps } from "@/navigation/types";
import { switchTeam } from "@/store/teams";

/** One team of the Club Overview, with its squad as flip-cards. */
export function ClubTeamScreen({ route, navigation }: ScreenProps<"ClubTeam">): ReactElement {
  const { t } = useTranslation();
  const activeTeamId = useTeam().id;
  const teamId = route.params?.teamId ?? activeTeamId;
  const records = useRecords(teamId);
  const players = squadOn(records, useToday(teamId));
  const premium = usePremium();
  const team = records.team[teamId];
  if (!team) return <Gone />;

  function open(): void {
    switchTeam(teamId);
    goHome();
  }

  return (
    <Screen title={team.name} footer={premium && <ScheduleButton />}>
      <PremiumGate pitch={t("club.pitch")}>
        <Card style={{ gap: 8 }}>
          <TeamFigures teamId={teamId} />
        </Card>
        <SectionTitle title={t("common.tabs.Squad")} aside={players.length > 0 ? t("club.flip") : undefined} />
        {players.length > 0 ? (
          <Row wrap gap={0} align="stretch" style={{ margin: -5 }}>
            {players.map((player) => (
              <SquadCard key={player.id} player={player} />
            ))}
          </Row>
        ) : (
          <Note text={t("club.noPlayers")} />
        )}
        <Card list>
          <ListRow icon="home-outline" title={t("club.open")} subtitle={t("club.openHint")} onPress={open} />
          <ListRow
            icon="cloud-outline"
            title={t("sync.title")}
            subtitle={t("club.syncHint")}
            onPress={() => navigation.navigate("TeamSync", { teamId })}
          />
        </Card>
      </PremiumGate>
    </Screen>
  );
}
