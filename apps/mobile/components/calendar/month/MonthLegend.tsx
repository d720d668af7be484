import { daysOf, monthGridOf } from "@coach/domain/calendar";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LegendEntry } from "@/components/calendar/LegendEntry";
import { Mark, type MarkKind, markOfEvent } from "@/components/calendar/Mark";
import type { CalendarViewProps } from "@/components/calendar/viewProps";
import { Row } from "@/components/ui/Row";
import { agendaOf } from "@/hooks/calendar/useAgenda";
import { useFormat } from "@/hooks/useFormat";

type MonthContent = Pick<CalendarViewProps, "records" | "day" | "type">;

/** The usual marks, and the rarer ones where the day's month has them. */
export const MonthLegend = memo(function MonthLegend({ records, day, type }: MonthContent): ReactElement {
  const { t } = useTranslation();
  const grid = monthGridOf(day, useFormat().firstWeekday);
  const days = daysOf(grid).map(agendaOf(records, grid.start, grid.end, type));
  const drawn = new Set(days.flatMap(({ events }) => events.map(markOfEvent)));
  if (days.some(({ birthdays }) => birthdays.length > 0)) drawn.add("birthday");
  const rare: [MarkKind, string][] = [
    ["match", t("common.eventType.match")],
    ["tournament", t("common.eventType.tournament")],
    ["other", t("common.eventType.other")],
    ["birthday", t("calendar.birthday")],
  ];
  const entries: [MarkKind, string][] = [
    ["training", t("common.eventType.training")],
    ["home", t("common.homeAway.home")],
    ["away", t("common.homeAway.away")],
    ["cancelled", t("calendar.event.cancelled")],
    ...rare.filter(([kind]) => drawn.has(kind)),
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
