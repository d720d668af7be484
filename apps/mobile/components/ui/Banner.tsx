import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { TONE_COLORS, type ToneName } from "./tones";

interface BannerProps {
  text: string;
  tone?: ToneName;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({
  text,
  tone = "neutral",
  icon = "information-circle-outline",
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = TONE_COLORS[tone];
  return (
    <Row
      role={tone === "danger" ? "alert" : undefined}
      style={{ backgroundColor: colors[fill], borderRadius: 20, paddingHorizontal: 14 }}
    >
      <Icon name={icon} color={ink} />
      <View style={{ flex: 1, paddingVertical: 12 }}>
        <Text variant="label" color={ink}>
          {text}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={{ justifyContent: "center", maxWidth: "40%" }}>
          <Text variant="label" color={ink} center style={{ textDecorationLine: "underline" }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}
