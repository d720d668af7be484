import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/Text";
import { useCanEdit } from "@/hooks/useTeam";

/** A view-only member is sent no sessions, so their trained minutes differ from the staff's. */
export function WholeTrainingsNote(): ReactElement | null {
  const { t } = useTranslation();
  if (useCanEdit()) return null;
  return (
    <Text variant="small" color="secondary">
      {t("calendar.season.wholeTrainings")}
    </Text>
  );
}
