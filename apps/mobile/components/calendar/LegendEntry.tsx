import type { ReactElement, ReactNode } from "react";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";

export function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap={5}>
      {children}
      <Text variant="small" color="secondary" style={{ fontSize: 12 }}>
        {label}
      </Text>
    </Row>
  );
}
