import type { ReactElement } from "react";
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
      wrap
      role={tone === "danger" ? "alert" : undefined}
      style={{
        backgroundColor: colors[fill],
        borderRadius: 20,
        paddingHorizontal: 14,
        rowGap: 0,
        justifyContent: "flex-end",
      }}
    >
      {/* The action moves beneath a text that it would squeeze. */}
      <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: 12 }}>
        <Icon name={icon} color={ink} />
        <Text variant="label" color={ink}>
          {text}
        </Text>
      </Row>
      {action && (
        <Touchable onPress={() => action.onPress()} style={{ justifyContent: "center", maxWidth: "100%" }}>
          <Text variant="label" color={ink} style={{ textDecorationLine: "underline" }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}
