import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { useCommunity } from "@/hooks/community/useCommunity";
import { useServerAction } from "@/hooks/sync/useServerAction";
import { showHiddenAuthors } from "@/services/community/requests";

export function HiddenAuthors(): ReactElement | null {
  const { t } = useTranslation();
  const { run } = useServerAction();
  const count = useCommunity().shelf?.hiddenAuthors;
  if (!count) return null;
  return (
    <Banner
      icon="eye-off-outline"
      text={t("community.hiddenAuthors", { count })}
      action={{ label: t("community.showAgain"), onPress: () => void run(showHiddenAuthors) }}
    />
  );
}
