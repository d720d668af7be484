import type { Day } from "@coach/domain";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Segmented } from "@/components/ui/Segmented";
import { Stack } from "@/components/ui/Stack";
import { CALENDAR_VIEWS, type CalendarView } from "@/hooks/calendar/useCalendarPosition";
import { useToday } from "@/hooks/useClock";
import { useLargeText } from "@/hooks/useLargeText";

interface ViewBarProps {
  view: CalendarView;
  onView(view: CalendarView): void;
  onDay(day: Day): void;
  onTools(): void;
}

export const ViewBar = memo(function ViewBar({ view, onView, onDay, onTools }: ViewBarProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isLarge = useLargeText();
  const options = CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }));
  return (
    <Row gap={6} wrap={isLarge}>
      <Stack grow={!isLarge} style={isLarge && { width: "100%" }}>
        <Segmented label={t("calendar.view")} options={options} value={view} onChange={onView} />
      </Stack>
      <Chip label={t("calendar.today")} onPress={() => onDay(today)} />
      <IconButton icon="ellipsis-horizontal" label={t("calendar.tools.title")} onPress={onTools} />
    </Row>
  );
});
