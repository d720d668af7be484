import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { navigationRef } from "@/navigation/actions";

/** Greets a calendar with neither a series nor a focus period ahead, so each new season too. */
export const PlanInvitation = memo(function PlanInvitation(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="cardTitle">{t("calendar.empty.title")}</Text>
      <Text variant="small" color="secondary">
        {t("calendar.empty.message")}
      </Text>
      <Button icon="sparkles" label={t("calendar.plan.title")} onPress={() => navigationRef.navigate("PlanSeason")} />
    </Card>
  );
});
