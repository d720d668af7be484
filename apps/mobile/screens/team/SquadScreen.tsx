import { hasLeft, sortedPlayers } from "@coach/domain/squad";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SquadList } from "@/components/team/SquadList";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { TabScreen } from "@/components/ui/TabScreen";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useCanEdit, useRecords } from "@/hooks/useTeam";

export function SquadScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const today = useToday();
  const players = sortedPlayers(useRecords());
  const squad = players.filter((player) => !hasLeft(player, today));
  const leavers = players.filter((player) => hasLeft(player, today));
  const add = (): void => navigation.navigate("PlayerForm");

  const importList = (): void => navigation.navigate("Import", { as: "squad" });
  const actions = canEdit && (
    <>
      {squad.length > 0 && (
        <IconButton icon="document-attach-outline" fill="card" label={t("squad.import")} onPress={importList} />
      )}
      <IconButton icon="add" fill="accent" label={t("squad.add")} onPress={add} />
    </>
  );
  return (
    <TabScreen title={t("common.tabs.Squad")} actions={actions}>
      {squad.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={t("squad.empty.title")}
          message={canEdit ? t("squad.empty.message") : undefined}
          action={canEdit ? { label: t("home.empty.action"), onPress: add } : undefined}
        />
      ) : (
        <>
          <Text color="secondary">{t("squad.count", { count: squad.length })}</Text>
          <SquadList players={squad} />
        </>
      )}
      {squad.length === 0 && canEdit && (
        <Button variant="soft" icon="document-attach-outline" label={t("squad.import")} onPress={importList} />
      )}
      {leavers.length > 0 && (
        <>
          <SectionTitle title={t("squad.leavers")} />
          <SquadList players={leavers} />
        </>
      )}
    </TabScreen>
  );
}
