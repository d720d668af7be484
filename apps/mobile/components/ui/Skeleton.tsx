import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** Holds the place of a card that is still loading. */
export function Skeleton({ height = 96 }: { height?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={t("common.loading")}
      style={{ height, borderRadius: layout.radius, backgroundColor: colors.inset }}
    />
  );
}
