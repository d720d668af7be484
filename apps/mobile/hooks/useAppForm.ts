import { zodResolver } from "@hookform/resolvers/zod";
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  type PathValue,
  type UseFormReturn,
  useForm,
  useWatch,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import type { TextKey } from "@/lib/i18n";
import { showToast } from "@/services/toast";

export interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface AppForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  values: Input;
  /** Spread onto any input of the kit. */
  field<Name extends Path<Input>>(name: Name): FieldProps<PathValue<Input, Name>>;
  submit(onValid: (values: Output) => Promise<unknown>): () => Promise<void>;
  dirty: boolean;
  saving: boolean;
}

/** A form whose schema names its errors by translation key, as in `.min(1, "common.errors.required")`. */
export function useAppForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaults: Input,
): AppForm<Input, Output> {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaults as DefaultValues<Input>,
  });
  const values = useWatch({ control: form.control }) as Input;
  const { isDirty, isSubmitted, isSubmitting } = form.formState;

  return {
    form,
    values,
    field: (name) => {
      const key = form.getFieldState(name, form.formState).error?.message as TextKey | undefined;
      return {
        value: get(values, name),
        onChange: (value) => {
          form.setValue(name, value, { shouldDirty: true });
          // One field can mend another's error, as a start does an end's.
          if (isSubmitted) void form.trigger();
        },
        error: key && t(key, { defaultValue: t("common.errors.invalid") }),
      };
    },
    // The field at fault may be scrolled out of sight.
    submit: (onValid) => async () =>
      void (await form.handleSubmit(onValid, () => showToast(t("common.errors.checkFields")))()),
    dirty: isDirty,
    saving: isSubmitting,
  };
}
