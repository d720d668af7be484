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
    <Card testID="prediction">
      <Row spread align="flex-start">
        <Stack gap={2} grow>
          <Text role="heading" aria-level={3} variant="cardTitle">
            {home} – {away}
          </Text>
          {time ? (
            <Text variant="small" color="secondary">
              {t("predictions.kickOff", { time: format.time(time) })}
            </Text>
          ) : null}
        </Stack>
        {forecast && (
          <Stack gap={0} center>
            <Text variant="stat" color="accent">
              {forecast.score.join(":")}
            </Text>
            <Text variant="small" color="secondary">
              {t("predictions.prediction")}
            </Text>
          </Stack>
        )}
      </Row>
      {forecast ? (
        <>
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
