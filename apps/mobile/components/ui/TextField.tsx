import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ReactElement, Ref } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { enlargeText } from "@/lib/enlargeText";
import { Field, type FieldFrame, useInputStyles } from "./Field";

const LARGEST_TEXT = 1.6;

interface TextFieldProps extends FieldFrame, Omit<TextInputProps, "onChange" | "onChangeText"> {
  onChange(text: string): void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  hideLabel,
  grow,
  onChange,
  value,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useInputStyles();
  // On a phone, a sheet rises above the keyboard only for its own kind of input.
  const inSheet = useBottomSheetInternal(true) !== null && Platform.OS !== "web";
  const Input = inSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return (
    <Field {...{ label, error, hint, hideLabel, grow }}>
      <Input
        aria-label={label}
        value={value ?? ""}
        onChangeText={onChange}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={enlargeText(
          [styles.input, props.multiline && { minHeight: 104, paddingVertical: 12, textAlignVertical: "top" }, style],
          LARGEST_TEXT,
        )}
        {...props}
      />
    </Field>
  );
}
