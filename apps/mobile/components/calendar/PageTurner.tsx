import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { layout } from "@/constants/theme";
import type { CalendarView } from "@/hooks/calendar/useCalendarPosition";
import { useTheme } from "@/hooks/useTheme";

interface PageTurnerProps {
  view: CalendarView;
  onTurn(steps: number): void;
  /** Missing for someone who may only look. */
  onAdd?(): void;
}

export const PageTurner = memo(function PageTurner({ view, onTurn, onAdd }: PageTurnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Row gap={0} style={{ borderRadius: layout.pill, backgroundColor: colors.card }}>
        <IconButton icon="chevron-back" fill="none" label={t(`calendar.previous.${view}`)} onPress={() => onTurn(-1)} />
        <IconButton icon="chevron-forward" fill="none" label={t(`calendar.next.${view}`)} onPress={() => onTurn(1)} />
      </Row>
      {onAdd && <IconButton icon="add" fill="accent" label={t("calendar.add")} onPress={onAdd} />}
    </>
  );
});
