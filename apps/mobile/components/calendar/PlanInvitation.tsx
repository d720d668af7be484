import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { navigationRef } from "@/navigation/actions";

/** Greets a calendar with neither a series nor a focus period ahead, so each new season too. */
export const PlanInvitation = memo(function PlanInvitation(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="accent"
      icon="sparkles"
      text={t("calendar.invitation")}
      action={{ label: t("calendar.plan.title"), onPress: () => navigationRef.navigate("PlanSeason") }}
    />
  );
});
