import type { ReactElement } from "react";
import { Row } from "./Row";
import { Text } from "./Text";

export function SectionTitle({ title, aside }: { title: string; aside?: string }): ReactElement {
  return (
    <Row spread style={{ marginTop: 8 }}>
      <Text role="heading" aria-level={2} variant="cardTitle">
        {title}
      </Text>
      {aside ? (
        <Text variant="small" color="secondary">
          {aside}
        </Text>
      ) : null}
    </Row>
  );
}
