import type { ReactElement } from "react";
import { layout } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";
import { TONE_COLORS, type ToneName } from "./tones";

export function Pill({
  label,
  tone = "neutral",
  icon,
}: {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = TONE_COLORS[tone];
  return (
    <Row
      gap={4}
      style={{ backgroundColor: colors[fill], borderRadius: layout.pill, paddingHorizontal: 10, paddingVertical: 4 }}
    >
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="badge" color={ink}>
        {label}
      </Text>
    </Row>
  );
}
