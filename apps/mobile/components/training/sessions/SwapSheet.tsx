import {
  groupByExercise,
  moveDrill,
  type SessionRequest,
  swapChoices,
  swapDrill,
  type TimedDrill,
} from "@coach/domain/training";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DrillRow } from "@/components/training/drills/DrillRow";
import { Button } from "@/components/ui/Button";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { DrillLibrary } from "@/hooks/training/useDrillLibrary";
import { factsText } from "@/services/training/drillWords";

const PAGE = 12;

interface SwapSheetProps {
  library: DrillLibrary;
  request: SessionRequest;
  parts: TimedDrill[];
  place: number;
  onClose(changed?: TimedDrill[]): void;
}

export function SwapSheet({ library, request, parts, place, onClose }: SwapSheetProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  const choices = useMemo(() => {
    // Different exercises come before any one's progressions.
    const groups = groupByExercise(swapChoices(library.all, parts, place, request));
    return [...groups.map(({ lead }) => lead), ...groups.flatMap(({ progressions }) => progressions)];
  }, [library, parts, place, request]);
  const moveBy = (steps: number) => (): void => onClose(moveDrill(parts, place, place + steps));

  return (
    <Sheet open title={parts[place]?.drill.title ?? ""} onClose={() => onClose()}>
      <Row>
        <Button
          grow
          variant="neutral"
          icon="arrow-up"
          label={t("sessions.generator.earlier")}
          disabled={place === 0}
          onPress={moveBy(-1)}
        />
        <Button
          grow
          variant="neutral"
          icon="arrow-down"
          label={t("sessions.generator.later")}
          disabled={place === parts.length - 1}
          onPress={moveBy(1)}
        />
      </Row>
      <Eyebrow label={t("sessions.generator.swapFor")} />
      {choices.length === 0 && <Text color="secondary">{t("sessions.generator.noSwap")}</Text>}
      <View>
        {choices.slice(0, shown).map((drill) => (
          <DrillRow
            key={drill.id}
            drill={drill}
            details={[factsText(t, drill), drill.source !== "builtin" && t(`drills.source.${drill.source}`)]}
            onPress={() => onClose(swapDrill(parts, place, drill, request.durationMin))}
          />
        ))}
      </View>
      {choices.length > shown && (
        <Button variant="soft" label={t("sessions.generator.showMore")} onPress={() => setShown(shown + PAGE)} />
      )}
    </Sheet>
  );
}
