import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { type DrillLibrary, useDrillLibrary } from "@/hooks/training/useDrillLibrary";

interface WithDrillsProps {
  children(library: DrillLibrary): ReactNode;
  /** For a whole screen that waits: its title meanwhile. */
  screenTitle?: string;
}

/** Shows its children once the drill library has loaded. */
export function WithDrills({ children, screenTitle }: WithDrillsProps): ReactNode {
  const { t } = useTranslation();
  const { library, retry } = useDrillLibrary();
  if (library) return children(library);
  const waiting = retry ? (
    <Banner tone="warning" text={t("drills.loadFailed")} action={{ label: t("common.tryAgain"), onPress: retry }} />
  ) : (
    <Skeleton />
  );
  return screenTitle ? <Screen title={screenTitle}>{waiting}</Screen> : waiting;
}
