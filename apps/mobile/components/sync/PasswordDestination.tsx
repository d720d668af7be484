import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/Banner";
import { Text } from "@/components/ui/Text";
import { hostOf, sendsInClear } from "@/lib/sync/addresses";

/** Stands right above the password, so that it is in sight on a small phone too. */
export function PasswordDestination({ server }: { server: string }): ReactElement {
  const { t } = useTranslation();
  const host = { server: hostOf(server) };
  if (sendsInClear(server))
    return <Banner tone="warning" icon="lock-open-outline" text={t("account.unencrypted", host)} />;
  return (
    <Text variant="small" color="secondary">
      {t("account.goesTo", host)}
    </Text>
  );
}
