import type { ReactElement } from "react";
import { fonts, layout } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { textScale } from "@/services/textScale";
import { Field } from "./Field";
import type { MomentFieldProps } from "./MomentField";

/** The browser reports a half-typed or impossible date as empty. This value lets the form refuse it. */
const UNREADABLE = "unreadable";

export function MomentField({
  mode,
  value,
  onChange,
  optional,
  suggestion: _,
  ...frame
}: MomentFieldProps): ReactElement {
  const { colors, dark } = useTheme();
  const report = ({ target }: { target: HTMLInputElement }): void => {
    const typed = target.validity.badInput ? UNREADABLE : target.value;
    if (typed !== (value ?? "")) onChange(typed);
  };
  return (
    <Field {...frame}>
      <input
        type={mode}
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        aria-required={!optional}
        max={mode === "date" ? "9999-12-31" : undefined}
        value={value === UNREADABLE ? "" : (value ?? "")}
        onChange={report}
        onBlur={report}
        style={{
          boxSizing: "border-box",
          width: "100%",
          minWidth: 0,
          height: 50,
          padding: "0 10px 0 14px",
          border: 0,
          borderRadius: layout.innerRadius,
          background: colors.inset,
          color: colors.text,
          colorScheme: dark ? "dark" : "light",
          font: `${16 * Math.min(textScale, 1.3)}px ${fonts.regular}`,
        }}
      />
    </Field>
  );
}
