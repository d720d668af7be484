import type { TeamRecords } from "@coach/domain";
import { eventsBetween, isFixture, type SeasonDraft, type SeasonPlan } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SeasonChart } from "@/components/calendar/season/SeasonChart";
import { Banner } from "@/components/ui/Banner";
import { SectionTitle } from "@/components/ui/SectionTitle";
import { joinFacts } from "@/services/calendar/eventTexts";

/** The season as the draft would leave it. */
export function PlanPreview({
  draft,
  plan,
  records,
}: {
  draft: SeasonDraft;
  plan: SeasonPlan;
  records: TeamRecords;
}): ReactElement {
  const { t } = useTranslation();
  const withIds = <Span,>(spans: Span[]): (Span & { id: string })[] =>
    spans.map((span, index) => ({ ...span, id: String(index) }));
  const summary = [
    t("calendar.trainings", { count: plan.trainings }),
    t("calendar.plan.periods", { count: plan.periods.length }),
  ];
  return (
    <>
      <SectionTitle title={t("calendar.plan.preview")} aside={joinFacts(summary)} />
      {plan.replaces > 0 && <Banner tone="warning" text={t("calendar.plan.replaces", { count: plan.replaces })} />}
      <SeasonChart
        season={draft}
        periods={withIds(plan.periods)}
        breaks={[...Object.values(records.break), ...withIds(draft.breaks)]}
        matches={eventsBetween(records, draft).filter(isFixture)}
      />
    </>
  );
}
