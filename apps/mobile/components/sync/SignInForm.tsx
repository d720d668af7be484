import { codeOf } from "@coach/sync";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { Segmented } from "@/components/ui/Segmented";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { signInForms } from "@/lib/sync/accountForms";
import { type SignInMode, signIn } from "@/services/sync/account";
import { messageOf } from "@/services/sync/apiClient";
import { useAppSelector } from "@/store/hooks";
import { selectServer } from "@/store/slices/sync";
import { PasswordDestination } from "./PasswordDestination";
import { PasswordField } from "./PasswordField";
import { ServerRow } from "./ServerRow";

export function SignInForm({ startAs, onSignedIn }: { startAs: SignInMode; onSignedIn(): void }): ReactElement {
  const { t } = useTranslation();
  const server = useAppSelector(selectServer);
  const [mode, setMode] = useState(startAs);
  const [failure, setFailure] = useState<string>();
  const { form, field, submit, saving } = useAppForm(signInForms[mode], { name: "", email: "", password: "" });
  const labels = { register: t("account.register"), login: t("account.signIn") };

  const send = submit(async ({ name, ...credentials }) => {
    setFailure(undefined);
    try {
      await signIn(mode, mode === "register" && name ? { ...credentials, name } : credentials);
      onSignedIn();
    } catch (error) {
      if (codeOf(error) === "email_taken") form.setError("email", { message: "account.errors.email_taken" });
      else setFailure(messageOf(error));
    }
  });

  const footer = (
    <>
      {failure && <Banner tone="danger" icon="alert-circle-outline" text={failure} />}
      <Button size="large" label={labels[mode]} busy={saving} onPress={send} />
    </>
  );
  return (
    <Screen title={t("account.title")} footer={footer}>
      <Text color="secondary">{t("account.why")}</Text>
      <Card>
        <Segmented
          label={t("account.title")}
          options={(["register", "login"] as const).map((value) => ({ value, label: labels[value] }))}
          value={mode}
          onChange={(next) => {
            form.clearErrors();
            setFailure(undefined);
            setMode(next);
          }}
        />
        {mode === "register" && (
          <TextField label={t("account.name")} hint={t("account.nameHint")} autoComplete="name" {...field("name")} />
        )}
        <TextField
          label={t("account.email")}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...field("email")}
        />
        {server && <PasswordDestination server={server} />}
        <PasswordField
          label={t("account.password")}
          isNew={mode === "register"}
          onSubmitEditing={send}
          {...field("password")}
        />
        {mode === "login" && (
          <Text variant="small" color="secondary">
            {t("account.forgot")}
          </Text>
        )}
      </Card>
      <Card list>
        <ServerRow />
      </Card>
    </Screen>
  );
}
