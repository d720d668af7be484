import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShareButton } from "@/components/sync/ShareButton";
import { SharedTeam } from "@/components/sync/SharedTeam";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/types";
import { useAppSelector } from "@/store/hooks";
import { selectActiveTeam, selectTeams } from "@/store/selectors";
import { selectTeamStatus } from "@/store/slices/sync";

export function TeamSyncScreen({ navigation, route }: ScreenProps<"TeamSync">): ReactElement | null {
  const { t } = useTranslation();
  const team = useAppSelector(
    (state) => selectTeams(state).find(({ id }) => id === route.params?.teamId) ?? selectActiveTeam(state),
  );
  const status = useAppSelector((state) => team && selectTeamStatus(state, team.id));
  if (!team) return null;

  const canShare = !status && !team.demo;
  return (
    <Screen
      title={t("sync.title")}
      subtitle={team.name}
      footer={canShare && <ShareButton teamId={team.id} label={t("sync.share.action")} />}
    >
      {status ? (
        <SharedTeam key={team.id} team={team} status={status} />
      ) : (
        <Card>
          <EmptyState
            icon="people-outline"
            title={t(canShare ? "sync.share.title" : "sync.share.demo")}
            message={t(canShare ? "sync.share.message" : "sync.share.demoHint")}
          />
        </Card>
      )}
      <Card list>
        <ListRow icon="enter-outline" title={t("sync.join.title")} onPress={() => navigation.navigate("Join")} />
        {status && (
          <ListRow icon="person-outline" title={t("account.title")} onPress={() => navigation.navigate("Account")} />
        )}
      </Card>
    </Screen>
  );
}
