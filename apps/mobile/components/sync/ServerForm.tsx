import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { serverForm } from "@/lib/sync/accountForms";
import { changeServer } from "@/services/sync/account";
import { BUILT_IN_SERVER } from "@/services/sync/session";

export function ServerForm({ server, onDone }: { server: string | undefined; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const { form, field, submit, saving, values } = useAppForm(serverForm, { address: server ?? "" });
  const save = submit(({ address }) =>
    changeServer(address).then(onDone, () => form.setError("address", { message: "account.server.unreachable" })),
  );
  return (
    <>
      <TextField
        label={t("account.server.address")}
        hint={t("account.server.hint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
        {...field("address")}
      />
      {BUILT_IN_SERVER && values.address !== BUILT_IN_SERVER && (
        <Button
          variant="neutral"
          label={t("account.server.useDefault")}
          onPress={() => field("address").onChange(BUILT_IN_SERVER ?? "")}
        />
      )}
      <Button label={t("common.save")} busy={saving} onPress={save} />
    </>
  );
}
