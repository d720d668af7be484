import type { Day, EventType } from "@coach/domain";
import { weekOf } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TypeFilter } from "@/components/calendar/TypeFilter";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Stack } from "@/components/ui/Stack";
import { useFormat } from "@/hooks/useFormat";
import { useCanEdit, useRecords, useTeam } from "@/hooks/useTeam";
import { navigationRef } from "@/navigation/actions";
import { spanText } from "@/services/calendar/eventTexts";
import { weekText } from "@/services/calendar/weekText";
import { shareText } from "@/services/files";

interface ToolsMenuProps {
  day: Day;
  type?: EventType;
  onFilter(type: EventType | undefined): void;
  onJump(): void;
  onClose(): void;
}

export function ToolsMenu({ day, type, onFilter, onJump, onClose }: ToolsMenuProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const records = useRecords();
  const canEdit = useCanEdit();
  const week = weekOf(day, format.firstWeekday);
  const entry = (icon: IconName, title: string, act: () => void, subtitle?: string): ReactElement => {
    const closeAndAct = (): void => {
      onClose();
      act();
    };
    return <ListRow icon={icon} title={title} subtitle={subtitle} onPress={closeAndAct} />;
  };
  const shareWeek = (): void => void shareText(weekText(team, records, week, format));
  const filter = (next: EventType | undefined): void => {
    onFilter(next);
    onClose();
  };
  return (
    <>
      <TypeFilter type={type} onChange={filter} />
      <Stack gap={0}>
        {entry("search", t("calendar.search.title"), () => navigationRef.navigate("EventSearch"))}
        <ListRow icon="calendar-number-outline" title={t("calendar.jump.title")} onPress={onJump} />
        {entry("chatbubbles-outline", t("calendar.tools.shareWeek"), shareWeek, spanText(week, format))}
        {canEdit &&
          entry("download-outline", t("calendar.tools.import"), () =>
            navigationRef.navigate("Import", { as: "schedule" }),
          )}
        {entry("share-outline", t("calendar.tools.export"), () => navigationRef.navigate("Export"))}
        {entry("notifications-outline", t("calendar.tools.settings"), () => navigationRef.navigate("Settings"))}
      </Stack>
    </>
  );
}
