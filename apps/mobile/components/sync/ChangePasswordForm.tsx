import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useAppForm } from "@/hooks/useAppForm";
import { changePasswordForm } from "@/lib/sync/accountForms";
import { passwordFailure } from "@/lib/sync/passwordFailure";
import { changePassword } from "@/services/sync/account";
import { showToast } from "@/services/toast";
import { PasswordField } from "./PasswordField";

export function ChangePasswordForm({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const { form, field, submit, saving } = useAppForm(changePasswordForm, { password: "", newPassword: "" });
  const save = submit(async (passwords) => {
    try {
      await changePassword(passwords);
      showToast(t("account.passwordChanged"));
      onDone();
    } catch (error) {
      form.setError("password", passwordFailure(error));
    }
  });
  return (
    <>
      <Text color="secondary">{t("account.changePasswordHint")}</Text>
      <PasswordField label={t("account.currentPassword")} {...field("password")} />
      <PasswordField label={t("account.newPassword")} isNew onSubmitEditing={save} {...field("newPassword")} />
      <Button label={t("common.save")} busy={saving} onPress={save} />
    </>
  );
}
