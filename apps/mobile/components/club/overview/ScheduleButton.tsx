import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";

export function ScheduleButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      size="large"
      icon="image-outline"
      label={t("club.schedule")}
      onPress={() => navigation.navigate("Graphic", { type: "schedule", scope: "club" })}
    />
  );
}
