import type { CalendarEvent } from "@coach/domain/calendar";
import type { ReactElement } from "react";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import { overlapText } from "@/services/calendar/eventTexts";

export function OverlapNote({ others }: { others: CalendarEvent[] }): ReactElement | null {
  const format = useFormat();
  if (others.length === 0) return null;
  return (
    <Row gap={6}>
      <Icon name="warning-outline" size={15} color="warning" />
      <Text variant="small" color="warning">
        {overlapText(others, format)}
      </Text>
    </Row>
  );
}
