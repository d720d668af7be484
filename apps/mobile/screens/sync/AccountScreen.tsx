import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccountDetails } from "@/components/sync/AccountDetails";
import { SignInForm } from "@/components/sync/SignInForm";
import { TeamsDownload } from "@/components/sync/TeamsDownload";
import { Screen } from "@/components/ui/Screen";
import { goBack, goHome } from "@/navigation/actions";
import type { ScreenProps } from "@/navigation/types";
import { accountScreenClosed } from "@/services/sync/requireAccount";
import { showToast } from "@/services/toast";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/sync";

/** Signs in and goes back to where the coach came from. For one who is signed in already, it manages the account. */
export function AccountScreen({ navigation }: ScreenProps<"Account">): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const hasSharedTeams = useAppSelector(({ sync }) => Object.keys(sync.status.teams).length > 0);
  const [isNewPhone] = useState(() => navigation.getState().routes.at(-2)?.name === "Onboarding");
  const [step, setStep] = useState<"details" | "form" | "download">(user ? "details" : "form");
  if (step === "details" && !user) setStep("form");
  useEffect(() => accountScreenClosed.emit, []);

  if (step === "details" && user) return <AccountDetails user={user} />;
  if (step === "download") {
    const finish = (): void => {
      if (!hasSharedTeams) showToast(t("account.noTeams"));
      goHome();
    };
    return (
      <Screen title={t("account.title")}>
        <TeamsDownload title={t("account.fetching")} onDone={finish} />
      </Screen>
    );
  }
  return (
    <SignInForm
      startAs={isNewPhone || hasSharedTeams ? "login" : "register"}
      onSignedIn={() => (isNewPhone ? setStep("download") : navigation.isFocused() && goBack())}
    />
  );
}
