import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useAppForm } from "@/hooks/useAppForm";
import { deleteAccountForm } from "@/lib/sync/accountForms";
import { passwordFailure } from "@/lib/sync/passwordFailure";
import { goHome } from "@/navigation/actions";
import { deleteAccount } from "@/services/sync/account";
import { showToast } from "@/services/toast";
import { PasswordField } from "./PasswordField";

export function DeleteAccountForm(): ReactElement {
  const { t } = useTranslation();
  const { form, field, submit, saving } = useAppForm(deleteAccountForm, { password: "" });
  const remove = submit(async ({ password }) => {
    try {
      await deleteAccount(password);
      showToast(t("account.deleted"));
      goHome();
    } catch (error) {
      form.setError("password", passwordFailure(error));
    }
  });
  return (
    <>
      <Text color="secondary">{t("account.deleteHint")}</Text>
      <PasswordField label={t("account.password")} {...field("password")} />
      <Button variant="danger" label={t("account.delete")} busy={saving} onPress={remove} />
    </>
  );
}
