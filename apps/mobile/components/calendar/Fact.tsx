import type { ReactElement } from "react";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";

/** An icon with a word and its value, such as "Meet 13:45". */
export function Fact({ icon, label, value }: { icon: IconName; label?: string; value: string }): ReactElement {
  return (
    <Row gap={5} style={{ flexShrink: 1 }}>
      <Icon name={icon} size={15} color="secondary" />
      {label ? (
        <Text variant="small" color="secondary">
          {label}
        </Text>
      ) : null}
      <Text variant="label">{value}</Text>
    </Row>
  );
}
