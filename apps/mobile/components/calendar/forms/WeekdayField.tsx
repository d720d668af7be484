import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { Field, type FieldFrame } from "@/components/ui/Field";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { FieldProps } from "@/hooks/useAppForm";
import { useFormat } from "@/hooks/useFormat";
import { makeStyles } from "@/hooks/useTheme";
import { weekdayName, weekdaysInOrder } from "@/services/calendar/eventTexts";

/** A narrower phone has no room for seven thumb-sized days side by side. */
const WIDTH_FOR_ONE_ROW = 388;

const useStyles = makeStyles(({ colors }) => ({
  day: { flexGrow: 1, alignItems: "center", justifyContent: "center", borderRadius: 14, backgroundColor: colors.inset },
  chosen: { backgroundColor: colors.accent },
  quarter: { flexGrow: 0, flexBasis: "23%" },
}));

interface WeekdayFieldProps extends FieldFrame, FieldProps<number[]> {
  /** Weekdays that are not on offer. */
  except?: number[];
}

export function WeekdayField({ value, onChange, except = [], ...frame }: WeekdayFieldProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  const offered = weekdaysInOrder(format).filter((weekday) => !except.includes(weekday));
  const isCramped = useWindowDimensions().width < WIDTH_FOR_ONE_ROW;
  return (
    <Field {...frame}>
      <Row role="group" aria-label={frame.label} gap={isCramped ? 6 : 1} wrap>
        {offered.map((weekday) => {
          const chosen = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={weekdayName(weekday, format, "weekday")}
              aria-checked={chosen}
              onPress={() => onChange(chosen ? value.filter((other) => other !== weekday) : [...value, weekday])}
              style={[styles.day, isCramped && styles.quarter, chosen && styles.chosen]}
            >
              <Text variant="label" color={chosen ? "onAccent" : "text"} maxFontSizeMultiplier={1.2}>
                {weekdayName(weekday, format, "weekdayShort")}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}
