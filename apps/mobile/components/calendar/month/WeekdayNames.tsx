import { memo, type ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import { weekdayName, weekdaysInOrder } from "@/services/calendar/eventTexts";

export const WeekdayNames = memo(function WeekdayNames(): ReactElement {
  const format = useFormat();
  return (
    <Row aria-hidden gap={0} style={{ paddingTop: 10, paddingBottom: 6 }}>
      {weekdaysInOrder(format).map((weekday) => (
        <Text key={weekday} variant="eyebrow" color="secondary" center maxFontSizeMultiplier={1.2} style={{ flex: 1 }}>
          {weekdayName(weekday, format, "weekdayShort")}
        </Text>
      ))}
    </Row>
  );
});
