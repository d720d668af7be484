import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { Chip } from "./Chip";
import { Field, type FieldFrame } from "./Field";
import type { IconName } from "./Icon";
import { Row } from "./Row";

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value> extends FieldFrame {
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** One line that scrolls, in place of wrapping. */
  scroll?: boolean;
}

export function ChipGroup<Value>({ options, value, onChange, scroll, ...frame }: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <Row role="radiogroup" aria-label={frame.label} gap={6} wrap={!scroll}>
      {options.map((option) => (
        <Chip
          key={JSON.stringify(option.value) ?? ""}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return (
    <Field {...frame}>
      {scroll ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}
