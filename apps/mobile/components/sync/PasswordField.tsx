import { LIMITS } from "@coach/domain/api";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/ui/TextField";

/** `isNew` lets the password manager suggest one. */
export function PasswordField({
  isNew,
  ...props
}: ComponentProps<typeof TextField> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      hint={isNew ? t("account.passwordHint", { length: LIMITS.minPasswordLength }) : undefined}
      {...props}
    />
  );
}
