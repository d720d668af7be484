import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row } from "@/components/ui/Row";
import { useTheme } from "@/hooks/useTheme";
import { sharedStyle } from "@/lib/sharedStyle";

export const RATINGS = [1, 2, 3, 4, 5];

const dot = sharedStyle((size: number, borderColor: string, backgroundColor?: string) => ({
  width: size,
  height: size,
  borderRadius: size,
  borderWidth: 1,
  borderColor,
  backgroundColor,
}));

export function RatingDots({ value, size = 8 }: { value: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row role="img" accessible aria-label={`${t("squad.skill")} ${t("squad.rating", { value })}`} gap={size / 2.5}>
      {RATINGS.map((step) => (
        <View
          key={step}
          style={step <= value ? dot(size, colors.accent, colors.accent) : dot(size, colors.secondary)}
        />
      ))}
    </Row>
  );
}
