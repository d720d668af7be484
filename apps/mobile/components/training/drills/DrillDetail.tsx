import { PERSONAL, removeRecord } from "@coach/domain";
import { type Drill, paragraphsOf } from "@coach/domain/training";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PitchDiagram } from "@/components/training/pitch/PitchDiagram";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { fonts } from "@/constants/theme";
import type { DrillLibrary } from "@/hooks/training/useDrillLibrary";
import { useRecords } from "@/hooks/useTeam";
import { goBack } from "@/navigation/actions";
import { ageText, factsText, playersText } from "@/services/training/drillWords";
import { save } from "@/store/save";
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

  const remove = async (): Promise<void> => {
    if (await save([removeRecord(PERSONAL, "drill", drill.id)], { undoable: t("drills.deleted") })) goBack();
  };

  return (
    <Screen
      title={drill.title}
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
      <PitchDiagram diagram={drill.diagram} label={t("pitch.diagramOf", { title: drill.title })} />
      <Row gap={6} wrap>
        <Pill tone="accent" label={t(`common.focus.${drill.focus}`)} />
        {drill.vertical && <Pill tone="accent" label={t("drills.vertical")} />}
        <Pill label={t(`drills.role.${drill.role}`)} />
        <Pill icon="time-outline" label={t("common.minutes", { count: drill.durationMin })} />
        <Pill icon="people-outline" label={playersText(t, drill)} />
        <Pill label={[...new Set([drill.minAge, drill.maxAge])].map((age) => ageText(t, age)).join("–")} />
      </Row>
      {drill.description ? (
        <Card>
          {paragraphsOf(drill.description).map(({ lead, rest }) => (
            <Text key={lead + rest} selectable>
              <Text style={{ fontFamily: fonts.bold }}>{lead}</Text>
              {rest}
            </Text>
          ))}
        </Card>
      ) : null}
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
