import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Stepper } from "@/components/ui/Stepper";
import type { FieldProps } from "@/hooks/useAppForm";

interface RangeSteppersProps {
  labels: [from: string, to: string];
  from: FieldProps<number>;
  to: FieldProps<number>;
  min: number;
  max: number;
  describe?(value: number): string;
}

/** Each end pushes the other along, so the range cannot turn over. */
export function RangeSteppers({ labels, from, to, ...limits }: RangeSteppersProps): ReactElement {
  const set = (least: number, most: number): void => {
    from.onChange(least);
    to.onChange(most);
  };
  return (
    <Row gap={14} align="flex-start">
      <Stepper
        grow
        label={labels[0]}
        value={from.value}
        onChange={(value) => set(value, Math.max(value, to.value))}
        {...limits}
      />
      <Stepper
        grow
        label={labels[1]}
        value={to.value}
        onChange={(value) => set(Math.min(value, from.value), value)}
        {...limits}
      />
    </Row>
  );
}
