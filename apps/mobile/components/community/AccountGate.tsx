import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { requireAccount } from "@/services/sync/requireAccount";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/sync";

/** Shows its children to a coach who is signed in. */
export function AccountGate({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  if (useAppSelector(selectUser)) return children;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState
        icon="people-outline"
        title={t("community.signedOut.title")}
        message={t("community.signedOut.message")}
        action={{ label: t("community.signedOut.action"), onPress: () => void requireAccount() }}
      />
    </ScrollView>
  );
}
