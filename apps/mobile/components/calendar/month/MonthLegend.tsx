import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LegendEntry } from "@/components/calendar/LegendEntry";
import { Mark, type MarkKind } from "@/components/calendar/Mark";
import { Row } from "@/components/ui/Row";

export const MonthLegend = memo(function MonthLegend(): ReactElement {
  const { t } = useTranslation();
  const entries: [MarkKind, string][] = [
    ["training", t("common.eventType.training")],
    ["home", t("common.homeAway.home")],
    ["away", t("common.homeAway.away")],
    ["cancelled", t("calendar.event.cancelled")],
  ];
  return (
    <Row aria-hidden wrap gap={0} style={{ justifyContent: "center", columnGap: 14, padding: 6 }}>
      {entries.map(([kind, label]) => (
        <LegendEntry key={kind} label={label}>
          <Mark kind={kind} />
        </LegendEntry>
      ))}
    </Row>
  );
});
