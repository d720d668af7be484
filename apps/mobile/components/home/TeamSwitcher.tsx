import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Crest } from "@/components/team/Crest";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useCanEdit, useTeam } from "@/hooks/useTeam";
import { store } from "@/store";
import { useAppSelector } from "@/store/hooks";
import { selectCanEdit, selectTeams } from "@/store/selectors";
import { switchTeam } from "@/store/teams";

export function TeamSwitcher({ open, onClose }: { open: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const teams = useAppSelector(selectTeams);
  const active = useTeam();
  const canEdit = useCanEdit();
  const closing = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet title={t("home.teams")} open={open} onClose={onClose}>
      <View>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            title={team.name}
            subtitle={
              team.demo ? t("home.demo") : selectCanEdit(store.getState(), team.id) ? undefined : t("home.viewOnly")
            }
            leading={<Crest club={team} size={40} />}
            trailing={team.id === active.id ? <Icon name="checkmark-circle" color="accent" size={24} /> : undefined}
            onPress={closing(() => switchTeam(team.id))}
          />
        ))}
        {canEdit && (
          <ListRow
            icon="create-outline"
            title={t("squad.team.edit")}
            onPress={closing(() => navigation.navigate("TeamForm"))}
          />
        )}
        <ListRow icon="add" title={t("squad.team.add")} onPress={closing(() => navigation.navigate("NewTeam"))} />
        <ListRow
          icon="enter-outline"
          title={t("onboarding.join")}
          onPress={closing(() => navigation.navigate("Join"))}
        />
      </View>
    </Sheet>
  );
}
