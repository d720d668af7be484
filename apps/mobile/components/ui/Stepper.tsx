import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Field, type FieldFrame } from "./Field";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

interface StepperProps extends FieldFrame {
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
  describe?(value: number): string;
}

export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  describe = String,
  ...frame
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...frame}>
      <Row gap={4}>
        <IconButton
          icon="remove"
          label={t("common.less", { name: frame.label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="cardTitle" center aria-live="polite" style={{ flexGrow: 1, minWidth: 40 }}>
          {describe(value)}
        </Text>
        <IconButton
          icon="add"
          label={t("common.more", { name: frame.label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Field>
  );
}
