import { create } from "qrcode";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { themes } from "@/constants/theme";

const QUIET_ZONE = 3;
// Dark on light in either theme, since many cameras read nothing else.
const { card: paper, text: ink } = themes.light.colors;

function drawModules(text: string): { path: string; side: number } {
  const { size, data } = create(text, { errorCorrectionLevel: "L" }).modules;
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z` : "",
  );
  return { path: squares.join(""), side: size + 2 * QUIET_ZONE };
}

export function QrCode({ text, size }: { text: string; size: number }): ReactElement {
  const { t } = useTranslation();
  const { path, side } = useMemo(() => drawModules(text), [text]);
  return (
    <View accessible role="img" aria-label={t("sync.invite.qr")}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={2.5} fill={paper} />
        <Path d={path} fill={ink} />
      </Svg>
    </View>
  );
}
