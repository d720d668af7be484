import type { Prediction } from "@coach/domain/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import { headToHeadText } from "@/lib/online/headToHeadText";
import { OutcomeChances } from "./OutcomeChances";

export function PredictionCard({ fixture }: { fixture: Prediction }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { home, away, time, forecast } = fixture;
  return (
    <Card testID="prediction" style={{ gap: 16 }}>
      <Stack gap={2}>
        <Text role="heading" aria-level={3} variant="cardTitle">
          {`${home} –\n${away}`}
        </Text>
        {time ? (
          <Text variant="small" color="secondary">
            {t("predictions.kickOff", { time: format.time(time) })}
          </Text>
        ) : null}
      </Stack>
      {forecast ? (
        <>
          <Row spread>
            <Eyebrow icon="football-outline" label={t("predictions.prediction")} />
            <Text variant="stat" color="accent">
              {forecast.score.join(":")}
            </Text>
          </Row>
          <OutcomeChances chances={forecast.chances} />
          <Stack gap={2}>
            <Eyebrow icon="bulb-outline" label={t("predictions.tip")} />
            <Text>
              {t(`predictions.tips.${forecast.tip.kind}`, { home, away })} ({format.percent(forecast.tip.chance)})
            </Text>
          </Stack>
        </>
      ) : (
        <Text color="secondary">{t("predictions.tooFewResults")}</Text>
      )}
      <Stack gap={2}>
        <Eyebrow icon="time-outline" label={t("predictions.fact")} />
        <Text>{headToHeadText(fixture, format)}</Text>
      </Stack>
    </Card>
  );
}
