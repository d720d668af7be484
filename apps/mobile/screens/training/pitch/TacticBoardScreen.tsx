import { removeRecord } from "@coach/domain";
import { PLAY_LIMIT } from "@coach/domain/training";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PitchThumbnail } from "@/components/training/pitch/PitchThumbnail";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Stack } from "@/components/ui/Stack";
import { useCanEdit, useRecords } from "@/hooks/useTeam";
import type { ScreenProps } from "@/navigation/types";
import { save } from "@/store/save";

export function TacticBoardScreen({ navigation }: ScreenProps<"TacticBoard">): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const plays = Object.values(useRecords().tacticPlay).sort((a, b) => a.name.localeCompare(b.name));
  return (
    <Screen
      title={t("pitch.board")}
      subtitle={canEdit ? t("pitch.plays.count", { count: plays.length, limit: PLAY_LIMIT }) : undefined}
      footer={
        <Button
          size="large"
          icon="add"
          label={t(canEdit ? "pitch.plays.new" : "pitch.whiteboard")}
          onPress={() => navigation.navigate("Whiteboard")}
        />
      }
    >
      {plays.length === 0 ? (
        <EmptyState
          icon="easel-outline"
          title={t(canEdit ? "pitch.plays.none.title" : "pitch.plays.staffOnly")}
          message={canEdit ? t("pitch.plays.none.message") : undefined}
        />
      ) : (
        <Card list>
          {plays.map(({ id, teamId, name, kind, drawing }) => (
            <Row key={id}>
              <Stack grow>
                <ListRow
                  leading={<PitchThumbnail diagram={drawing} />}
                  title={name}
                  subtitle={t(`pitch.plays.kinds.${kind}`)}
                  trailing={false}
                  onPress={() => navigation.navigate("Whiteboard", { playId: id })}
                />
              </Stack>
              {canEdit && (
                <IconButton
                  icon="trash-outline"
                  label={t("pitch.plays.delete", { name })}
                  onPress={() => save([removeRecord(teamId, "tacticPlay", id)], { undoable: t("pitch.plays.deleted") })}
                />
              )}
            </Row>
          ))}
        </Card>
      )}
    </Screen>
  );
}
