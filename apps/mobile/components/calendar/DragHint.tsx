import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/Text";
import { useCanEdit } from "@/hooks/useTeam";

export const DragHint = memo(function DragHint({ view }: { view: "month" | "week" }): ReactElement | null {
  const { t } = useTranslation();
  if (!useCanEdit()) return null;
  return (
    <Text variant="small" color="secondary" center style={{ paddingHorizontal: 12, paddingTop: 4 }}>
      {t(`calendar.dragHint.${view}`)}
    </Text>
  );
});
