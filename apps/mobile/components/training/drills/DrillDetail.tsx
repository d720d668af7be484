import { PERSONAL, removeRecord } from "@coach/domain";
import type { Drill } from "@coach/domain/training";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PublicationCard } from "@/components/community/PublicationCard";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { usePublication } from "@/hooks/community/usePublication";
import type { DrillLibrary } from "@/hooks/training/useDrillLibrary";
import { useRecords } from "@/hooks/useTeam";
import { goBack } from "@/navigation/actions";
import { factsText } from "@/services/training/drillWords";
import { save } from "@/store/save";
import { DrillBody } from "./DrillBody";
import { DrillRow } from "./DrillRow";

interface DrillDetailProps {
  drill: Drill;
  library: DrillLibrary;
  onShow(drillId: string): void;
}

export function DrillDetail({ drill, library, onShow }: DrillDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const own = useRecords(PERSONAL).drill[drill.id];
  const family = library.builtin.filter(({ exerciseId, id }) => exerciseId === drill.exerciseId && id !== drill.id);
  const { state } = usePublication(drill.id);

  const remove = async (): Promise<void> => {
    const undoable = t(
      state === "published" || state === "publishing" ? "community.deletedButPublished" : "drills.deleted",
    );
    if (await save([removeRecord(PERSONAL, "drill", drill.id)], { undoable })) goBack();
  };

  return (
    <Screen
      title={t("drills.one")}
      subtitle={t(`drills.source.${drill.source}`)}
      actions={own && <IconButton icon="trash-outline" label={t("common.delete")} onPress={remove} />}
      footer={
        <Button
          size="large"
          variant={own ? "primary" : "soft"}
          icon={own ? "create-outline" : "copy-outline"}
          label={t(own ? "common.edit" : "drills.editCopy")}
          onPress={() => navigation.navigate("DrillCreator", { drillId: drill.id })}
        />
      }
    >
      <DrillBody drill={drill} />
      {own?.source === "mine" && <PublicationCard drillId={drill.id} />}
      {family.length > 0 && (
        <>
          <SectionTitle title={t("drills.progressions")} />
          <Card list>
            {family.map((other) => (
              <DrillRow key={other.id} drill={other} details={[factsText(t, other)]} onPress={() => onShow(other.id)} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
