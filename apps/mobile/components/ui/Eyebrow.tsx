import type { ReactElement } from "react";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

/** The tracked capitals that head a card. */
export function Eyebrow({ label, icon, tint }: { label: string; icon?: IconName; tint?: string }): ReactElement {
  return (
    <Row gap={6} style={{ flexShrink: 1 }}>
      {icon && <Icon name={icon} size={14} color="accent" tint={tint} />}
      <Text variant="eyebrow" color="secondary">
        {label}
      </Text>
    </Row>
  );
}
