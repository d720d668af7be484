import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { TONE_COLORS } from "@/components/ui/tones";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";

export function SyncStatusButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone, text } = useSyncSummary();
  return (
    <IconButton
      icon={icon}
      fill="card"
      color={TONE_COLORS[tone].ink}
      label={t("sync.statusButton", { status: text })}
      onPress={() => navigation.navigate("TeamSync")}
    />
  );
}
