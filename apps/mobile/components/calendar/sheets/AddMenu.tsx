import { type Day, EVENT_TYPES, type EventType } from "@coach/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { navigationRef } from "@/navigation/actions";

const ICONS: Record<EventType, IconName> = {
  training: "stopwatch-outline",
  match: "football-outline",
  tournament: "trophy-outline",
  other: "calendar-outline",
};

/** What can be added, starting on the chosen day. */
export function AddMenu({ day, onClose }: { day: Day; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const closing = (open: () => void) => (): void => {
    onClose();
    open();
  };
  const eventButton = (type: EventType): ReactElement => (
    <Button
      key={type}
      grow
      size="large"
      variant="soft"
      icon={ICONS[type]}
      label={t(`common.eventType.${type}`)}
      onPress={closing(() => navigationRef.navigate("EventForm", { type, day }))}
    />
  );
  return (
    <>
      <Stack gap={0}>
        <ListRow
          icon="sparkles-outline"
          title={t("calendar.plan.title")}
          subtitle={t("calendar.plan.hint")}
          onPress={closing(() => navigationRef.navigate("PlanSeason"))}
        />
        <ListRow
          icon="locate"
          title={t("calendar.focus.title")}
          onPress={closing(() => navigationRef.navigate("FocusForm", { start: day }))}
        />
        <ListRow
          icon="pause"
          title={t("calendar.break.title")}
          onPress={closing(() => navigationRef.navigate("BreakForm", { start: day }))}
        />
        <ListRow
          icon="download-outline"
          title={t("calendar.tools.import")}
          onPress={closing(() => navigationRef.navigate("Import", { as: "schedule" }))}
        />
      </Stack>
      <Row>{EVENT_TYPES.slice(2).map(eventButton)}</Row>
      <Row>{EVENT_TYPES.slice(0, 2).map(eventButton)}</Row>
    </>
  );
}
