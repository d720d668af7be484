import { predictionsSchema } from "@coach/domain/api";
import { Fragment, type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { LoadNotice } from "@/components/online/LoadNotice";
import { PredictionCard } from "@/components/online/PredictionCard";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Eyebrow } from "@/components/ui/Eyebrow";
import { Screen } from "@/components/ui/Screen";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { Text } from "@/components/ui/Text";
import { useSavedReply } from "@/hooks/online/useSavedReply";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useFormat";
import { createSavedReply } from "@/services/online/savedReply";

const savedPredictions = createSavedReply("online.predictions", predictionsSchema);

export function PredictionsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const request = useMemo(() => ({ path: "/predictions", query: { day: today } }), [today]);
  const loaded = useSavedReply(savedPredictions, request);
  const { day, fixtures = [], credit } = loaded.copy?.reply ?? {};
  const when = day === today ? "today" : day && day > today ? "next" : "past";
  return (
    <Screen title={t("predictions.title")}>
      <Banner text={`${t("predictions.forFun")} ${t("predictions.ageNote")}`} />
      <LoadNotice {...loaded} />
      {loaded.copy && !day && (
        <Card>
          <EmptyState
            icon="football-outline"
            title={t("predictions.empty.title")}
            message={t("predictions.empty.message")}
          />
        </Card>
      )}
      {day ? (
        <>
          <SectionTitle title={t(`predictions.${when}`, { day: format.day(day, "long") })} />
          {fixtures.map((fixture, index) => (
            <Fragment key={`${fixture.competition} ${fixture.home} ${fixture.away}`}>
              {fixture.competition !== fixtures[index - 1]?.competition && <Eyebrow label={fixture.competition} />}
              <PredictionCard fixture={fixture} />
            </Fragment>
          ))}
          <Text variant="small" color="secondary">
            {t("predictions.method", { credit })}
          </Text>
        </>
      ) : null}
    </Screen>
  );
}
