import type { Chances } from "@coach/domain/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";

export function OutcomeChances({ chances }: { chances: Chances }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // The draw takes the rounding, so that the three make 100.
  const draw = Math.max(0, 100 - Math.round(chances.home * 100) - Math.round(chances.away * 100)) / 100;
  const shown = { ...chances, draw };
  return (
    <Row align="flex-start">
      {(["home", "draw", "away"] as const).map((outcome) => (
        <Stack key={outcome} gap={2} grow>
          <ProgressBar share={shown[outcome]} />
          <Text variant="label">{format.percent(shown[outcome])}</Text>
          <Text variant="small" color="secondary">
            {t(`predictions.outcomes.${outcome}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
