import type { ReactElement } from "react";
import { Field } from "@/components/ui/Field";
import { Segmented } from "@/components/ui/Segmented";
import type { FieldProps } from "@/hooks/useAppForm";
import { RATINGS } from "./RatingDots";

const OPTIONS = RATINGS.map((value) => ({ value, label: String(value) }));

export function RatingField({ label, value, onChange }: FieldProps<number> & { label: string }): ReactElement {
  return (
    <Field label={label}>
      <Segmented label={label} options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
