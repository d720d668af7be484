import type { ReactElement, ReactNode } from "react";
import { fonts, layout } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import { Stack } from "./Stack";
import { Text } from "./Text";

export interface FieldFrame {
  label: string;
  error?: string;
  hint?: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  grow?: boolean;
}

export const useInputStyles = makeStyles(({ colors }) => ({
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: layout.innerRadius,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
}));

/** The label above an input, and its error or hint beneath. */
export function Field({
  label,
  error,
  hint,
  hideLabel,
  grow,
  children,
}: FieldFrame & { children: ReactNode }): ReactElement {
  return (
    <Stack gap={6} grow={grow}>
      {!hideLabel && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
