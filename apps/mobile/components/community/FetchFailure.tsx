import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";

interface FetchFailureProps {
  failure: string | undefined;
  /** A cached copy is on show instead. */
  cached: boolean;
  onRetry(): void;
}

export function FetchFailure({ failure, cached, onRetry }: FetchFailureProps): ReactElement | null {
  const { t } = useTranslation();
  if (!failure) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      text={cached ? t("community.cached") : failure}
      action={{ label: t("common.tryAgain"), onPress: onRetry }}
    />
  );
}
