import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Segmented } from "@/components/ui/Segmented";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { layout } from "@/constants/theme";
import type { Proof } from "@/hooks/studio/useProof";
import { useTheme } from "@/hooks/useTheme";

const FORMATS = [
  { value: "post", ratio: "4:5", icon: "tablet-portrait-outline" },
  { value: "square", ratio: "1:1", icon: "square-outline" },
  { value: "story", ratio: "9:16", icon: "phone-portrait-outline" },
] as const;

export const RAIL_WIDTH = 52;

/** As a `rail` it stands beside the preview, where a short screen has no room for it beneath. */
export function FormatPicker({
  proof: { graphic, chooseFormat },
  rail,
}: {
  proof: Proof;
  rail?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t("studio.format");
  const options = FORMATS.map((format) => ({ ...format, label: t(`studio.formats.${format.value}`) }));
  if (!rail) return <Segmented label={label} options={options} value={graphic.format} onChange={chooseFormat} />;
  return (
    <View role="radiogroup" aria-label={label} style={{ width: RAIL_WIDTH, gap: 4 }}>
      {options.map(({ value, ratio, icon, label: name }) => {
        const selected = value === graphic.format;
        const ink = selected ? "accent" : "secondary";
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={selected}
            onPress={() => chooseFormat(value)}
            style={{
              alignItems: "center",
              paddingVertical: 6,
              borderRadius: layout.innerRadius,
              backgroundColor: selected ? colors.accentSoft : undefined,
            }}
          >
            <Icon name={icon} size={18} color={ink} />
            <Text variant="badge" color={ink} maxFontSizeMultiplier={1.2}>
              {ratio}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
