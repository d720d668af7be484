import type { User } from "@coach/domain/api";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { confirm } from "@/services/dialog";
import { signOut } from "@/services/sync/account";
import { useAppSelector } from "@/store/hooks";
import { ChangePasswordForm } from "./ChangePasswordForm";
import { DeleteAccountForm } from "./DeleteAccountForm";
import { Initials } from "./Initials";
import { ServerRow } from "./ServerRow";

export function AccountDetails({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"password" | "delete">();
  const close = (): void => setSheet(undefined);
  const count = useAppSelector(({ sync }) =>
    Object.values(sync.status.teams).reduce((sum, { unsentEdits }) => sum + unsentEdits, 0),
  );

  async function askToSignOut(): Promise<void> {
    const message = count > 0 ? t("account.signOutWaiting", { count }) : t("account.signOutQuestion");
    if (await confirm({ title: t("account.signOut"), message, confirmLabel: t("account.signOut") })) await signOut();
  }

  return (
    <Screen title={t("account.title")}>
      <Card list>
        <ListRow leading={<Initials name={user.name} strong />} title={user.name} subtitle={user.email} />
        <ServerRow />
      </Card>
      <Card list>
        <ListRow icon="key-outline" title={t("account.changePassword")} onPress={() => setSheet("password")} />
        <ListRow icon="log-out-outline" title={t("account.signOut")} onPress={askToSignOut} />
        <ListRow icon="trash-outline" title={t("account.delete")} destructive onPress={() => setSheet("delete")} />
      </Card>
      <Sheet title={t("account.changePassword")} open={sheet === "password"} onClose={close}>
        <ChangePasswordForm onDone={close} />
      </Sheet>
      <Sheet title={t("account.delete")} open={sheet === "delete"} onClose={close}>
        <DeleteAccountForm />
      </Sheet>
    </Screen>
  );
}
