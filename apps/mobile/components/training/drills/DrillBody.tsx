import type { DrillContent } from "@coach/domain/api";
import { type Drill, paragraphsOf } from "@coach/domain/training";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PitchDiagram } from "@/components/training/pitch/PitchDiagram";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { fonts } from "@/constants/theme";
import { ageText, playersText } from "@/services/training/drillWords";

interface DrillBodyProps {
  drill: DrillContent & Partial<Pick<Drill, "vertical">>;
  /** Stands between the facts and the description. */
  children?: ReactNode;
}

/** A drill's title, diagram, facts and description. The title stands here, where it has room to be whole. */
export function DrillBody({ drill, children }: DrillBodyProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        {drill.title}
      </Text>
      <PitchDiagram diagram={drill.diagram} label={t("pitch.diagramOf", { title: drill.title })} />
      <Row gap={6} wrap>
        <Pill tone="accent" label={t(`common.focus.${drill.focus}`)} />
        {drill.vertical && <Pill tone="accent" label={t("drills.vertical")} />}
        <Pill label={t(`drills.role.${drill.role}`)} />
        <Pill icon="time-outline" label={t("common.minutes", { count: drill.durationMin })} />
        <Pill icon="people-outline" label={playersText(t, drill)} />
        <Pill label={[...new Set([drill.minAge, drill.maxAge])].map((age) => ageText(t, age)).join("–")} />
      </Row>
      {children}
      {drill.description ? (
        <Card>
          {paragraphsOf(drill.description).map(({ lead, rest }, index) => (
            <Text key={index} selectable>
              <Text style={{ fontFamily: fonts.bold }}>{lead}</Text>
              {rest}
            </Text>
          ))}
        </Card>
      ) : null}
    </>
  );
}
