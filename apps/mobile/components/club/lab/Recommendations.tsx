import { type Position, type PositionFigures, type Recommendation, recommendations } from "@coach/domain/lab";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/club/Note";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { useFormat } from "@/hooks/useFormat";
import { useCanEdit, useTeam } from "@/hooks/useTeam";

interface RecommendationsProps {
  positions: PositionFigures[];
  onScout(position: Position): void;
}

export function Recommendations({ positions, onScout }: RecommendationsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { playersASide } = useTeam();
  const canEdit = useCanEdit();
  const placed = positions.some(({ players }) => players > 0);
  const advice = placed ? recommendations(positions, playersASide) : [];

  function explain({ reason, value, wanted }: Recommendation): string {
    const describe = reason === "attendance" ? format.percent : format.number;
    return t(`lab.reason.${reason}`, { value: describe(value), wanted: describe(wanted) });
  }

  return (
    <>
      <SectionTitle title={t("lab.scouting")} />
      {advice.length === 0 ? (
        <Note text={t(placed ? "lab.noWeakness" : "lab.noPositions")} />
      ) : (
        <Card list testID="recommendations">
          {[...new Set(advice.map(({ position }) => position))].map((position) => {
            const name = t(`common.position.${position}`);
            const reasons = advice.filter((item) => item.position === position).map(explain);
            const scout = (
              <IconButton
                icon="person-add-outline"
                label={t("lab.transfers.addFor", { position: name })}
                onPress={() => onScout(position)}
              />
            );
            return <ListRow key={position} title={name} subtitle={reasons.join("\n")} trailing={canEdit && scout} />;
          })}
        </Card>
      )}
    </>
  );
}
