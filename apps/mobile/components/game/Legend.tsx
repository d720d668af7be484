import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { Touchable } from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";

const DOUBLE_TAP_MS = 500;

/** A table-football figure on its rod. */
export function Legend({ onDoubleTap }: { onDoubleTap(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lastTap = useRef(0);
  const tap = (): void => {
    if (Date.now() - lastTap.current < DOUBLE_TAP_MS) onDoubleTap();
    lastTap.current = Date.now();
  };
  return (
    <Touchable
      aria-label={t("settings.about.legend")}
      onPress={tap}
      onAccessibilityTap={onDoubleTap}
      style={{ alignSelf: "center" }}
    >
      <Svg width={200} height={160} viewBox="0 0 100 80">
        <Rect y={29} width={100} height={4} rx={2} fill={colors.secondary} />
        <Circle cx={50} cy={12} r={8} fill={colors.text} />
        <Path d="M37 22H63L60 46H40Z" fill={colors.accent} />
        <Path d="M41 47H59L54 66H58V74H42V66H46Z" fill={colors.text} />
        <Circle cx={69} cy={69} r={5} fill={colors.accent} />
      </Svg>
    </Touchable>
  );
}
