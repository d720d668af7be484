import { removeRecord } from "@coach/domain";
import { fullName } from "@coach/domain/squad";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlipCard } from "@/components/team/FlipCard";
import { PlayerSeasonCard } from "@/components/team/PlayerSeasonCard";
import { Button } from "@/components/ui/Button";
import { Gone } from "@/components/ui/Gone";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import { goBack } from "@/navigation/actions";
import type { ScreenProps } from "@/navigation/types";
import { localStore } from "@/services/localStore";
import { save } from "@/store/save";

export function PlayerScreen({ route, navigation }: ScreenProps<"Player">): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const activeTeamId = useTeam().id;
  const { playerId, teamId = activeTeamId } = route.params;
  const player = useRecords(teamId).player[playerId];
  const canEdit = useCanEdit(teamId) && teamId === activeTeamId;
  if (!player) return <Gone />;

  const remove = async (): Promise<void> => {
    // From the database, since the store holds only this season's marks.
    const marks = await localStore().load({ teamId, types: ["attendance"] });
    const edits = [
      removeRecord(teamId, "player", playerId),
      removeRecord(teamId, "consent", playerId),
      ...marks.filter(({ id }) => id.endsWith(`:${playerId}`)).map(({ id }) => removeRecord(teamId, "attendance", id)),
    ];
    if (await save(edits, { undoable: t("squad.deleted", { name: fullName(player) }) })) goBack();
  };

  return (
    <Screen
      title={fullName(player)}
      subtitle={player.leftOn && `${t("squad.leftOn")} ${format.day(player.leftOn, "date")}`}
      actions={
        canEdit && (
          <IconButton
            icon="create-outline"
            label={t("squad.edit")}
            onPress={() => navigation.navigate("PlayerForm", { playerId })}
          />
        )
      }
    >
      <FlipCard player={player} />
      <Text variant="small" color="secondary" center>
        {t("squad.flip")}
      </Text>
      {canEdit && <PlayerSeasonCard player={player} />}
      <Button
        icon="sparkles-outline"
        label={t("squad.makeCard")}
        onPress={() => navigation.navigate("Graphic", { type: "playerCard", teamId, playerId })}
      />
      {canEdit && <Button variant="danger" icon="trash-outline" label={t("squad.delete")} onPress={remove} />}
    </Screen>
  );
}
